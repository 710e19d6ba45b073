import { Component } from 'react';
import { Notice, Screen } from '../components/ui';
import { i18n } from '../i18n';

/** Keeps a fault in one screen from closing the app. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { title: i18n.t('kit.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen title={i18n.t('kit.appName')}>
        <Notice icon="alert-circle-outline" title={i18n.t('kit.wentWrong')} action={retry} />
      </Screen>
    );
  }
}
