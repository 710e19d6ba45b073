import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Loaded, Page, Screen, Text } from '../../components/ui';
import { fullAddress } from '../../lib/venueWords';
import { useVenue } from './queries';

/** For a taxi driver to read from the front seat, so in Chinese whatever the app's language. */
export function DriverScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('venue.showDriver')}>
      <Loaded query={useVenue(route.params.id)}>
        {(venue) => (
          <Page>
            {venue.address === undefined && <Banner icon="cloud-offline-outline" text={t('venue.addressNotSaved')} />}
            <Card style={styles.card}>
              <Text tone="amberText" style={styles.request}>
                {t('venue.takeMe', { lng: 'zh' })}
              </Text>
              <Text style={styles.name}>{venue.name}</Text>
              <Text style={styles.address}>{fullAddress(venue, '\n')}</Text>
              {venue.phone && (
                <Text type="heading" tone="soft">
                  {venue.phone}
                </Text>
              )}
            </Card>
            <Text tone="soft" centred>
              {t('venue.driverHint')}
            </Text>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 20 },
  request: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  name: { fontSize: 50, lineHeight: 64, fontWeight: '700' },
  address: { fontSize: 36, lineHeight: 50, fontWeight: '600' },
});
