import { useTranslation } from 'react-i18next';
import {
  askFirst,
  ChoiceField,
  Choices,
  Menu,
  MenuRow,
  openSheet,
  Page,
  Screen,
  SwitchRow,
  toast,
} from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import { useWrite } from '../../hooks/useWrite';
import { usePreferences } from '../../state/preferences';
import { useUserId } from '../../state/session';
import { availableMapsApps } from '../venues/handoff';
import { changeAccount, deleteAccount, signOut, useCapabilities, useMe } from './queries';

function MapsAppRow() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const mapsApp = usePreferences((preferences) => preferences.mapsApp);

  const titleOf = (app) => t(`venue.mapsApps.${app}`);

  async function ask() {
    const apps = ['ask', ...(await availableMapsApps(links))];
    openSheet(
      t('account.mapsApp'),
      <Choices
        options={apps}
        titleOf={titleOf}
        value={mapsApp}
        onChange={(app) => usePreferences.setState({ mapsApp: app })}
      />,
    );
  }
  return <MenuRow icon="navigate-outline" title={t('account.mapsApp')} detail={titleOf(mapsApp)} onPress={ask} />;
}

function AccountMenu() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const offered = useCapabilities();
  const [setNotifications] = useWrite((notifications) => changeAccount({ notifications }));
  const [remove] = useWrite(() => deleteAccount().then(() => toast(t('account.deleted'))));
  const askDelete = () =>
    askFirst({ title: t('account.deleteTitle'), body: t('account.deleteBody'), action: t('account.delete') }, remove);
  const askSignOut = () =>
    askFirst(
      { title: t('account.signOutTitle'), body: t('account.signOutBody'), action: t('account.signOut') },
      signOut,
    );
  return (
    <Menu>
      {offered.notifications && me && (
        <SwitchRow
          icon="notifications-outline"
          title={t('account.notifications')}
          value={me.notifications}
          onChange={setNotifications}
        />
      )}
      <MenuRow icon="log-out-outline" title={t('account.signOut')} onPress={askSignOut} />
      <MenuRow icon="trash-outline" tone="danger" title={t('account.delete')} onPress={askDelete} />
    </Menu>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const choice = (name, words) => ({
    label: t(`${words}.title`),
    titleOf: (option) => t(`${words}.${option}`),
    value: preferences[name],
    onChange: (value) => usePreferences.setState({ [name]: value }),
  });
  return (
    <Screen title={t('account.settings')}>
      <Page>
        <ChoiceField options={['system', 'zh', 'en']} {...choice('language', 'account.language')} />
        <ChoiceField options={['system', 'light', 'dark']} {...choice('appearance', 'account.appearance')} />
        <Menu>
          <MapsAppRow />
        </Menu>
        {useUserId() && <AccountMenu />}
      </Page>
    </Screen>
  );
}
