import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '../../api';
import { useFreshOnReturn } from '../../hooks/useFreshOnReturn';
import { useGuestGate } from '../../hooks/useWrite';
import { MARGIN, RADIUS, themed } from '../../theme';
import { Card, Column, Row } from './Layout';
import { Notice } from './Notice';

function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={10} accessible role="progressbar" aria-label={t('kit.loading')}>
      {[1, 0.75, 0.5, 0.25].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap={12}>
            <View style={styles.picture} />
            <Column fill>
              <View style={[styles.line, { width: '70%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

export function SignInNotice() {
  const { t } = useTranslation();
  const action = { title: t('account.signIn'), onPress: useGuestGate() };
  return <Notice icon="person-outline" title={t('account.guestTitle')} body={t('account.guestBody')} action={action} />;
}

/** What shows for a query that has no answer: loading, offline, gone, for the signed-in only, or failed. */
export function Unanswered({ query }) {
  const { t } = useTranslation();
  const { error, fetchStatus } = query;
  if (fetchStatus === 'paused')
    return <Notice icon="cloud-offline-outline" title={t('kit.offline')} body={t('kit.offlineBody')} />;
  if (!error || fetchStatus === 'fetching') return <Skeleton />;
  if (error.status === 401) return <SignInNotice />;
  if (error.status === 404) return <Notice icon="help-outline" title={t('kit.gone')} body={t('kit.goneBody')} />;
  const retry = { title: t('kit.retry'), onPress: query.refetch };
  return <Notice icon="alert-circle-outline" title={t('kit.failed')} body={messageOf(error)} action={retry} />;
}

/** Gives a query's answer to `children`, or shows why there is none. */
export function Loaded({ query, children }) {
  const styles = useStyles();
  useFreshOnReturn(query);
  if (query.data !== undefined && query.error?.status !== 404) return children(query.data);
  return (
    <View style={styles.margins}>
      <Unanswered query={query} />
    </View>
  );
}

const useStyles = themed((colours) => ({
  margins: { paddingHorizontal: MARGIN },
  picture: { width: 56, height: 56, borderRadius: RADIUS.small, backgroundColor: colours.well },
  line: { height: 13, borderRadius: RADIUS.small, backgroundColor: colours.well },
}));
