import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, Card, Column, Icon, Mark, Row, Text } from '../../components/ui';
import { useColours } from '../../theme';
import { radiusOf, useSearch } from './search';

/** Where the search is, how much it found, and whether that is up to date. */
export function Summary({ nearby: { total, trouble, retry }, onPickCity }) {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const search = useSearch();
  const { origin } = search;
  const place = origin.kind === 'city' ? origin[i18n.language] : t(`map.place.${origin.kind}`);
  const loading = total === undefined;
  const found = trouble ? t('map.saved', { count: total }) : t('map.found', { count: total, radius: radiusOf(search) });
  const line = loading ? t('map.searching') : found;

  return (
    <>
      <Card
        floats
        label={`${place}. ${line}. ${t('map.pickCity')}`}
        onPress={onPickCity}
        style={{ paddingVertical: 7 }}
      >
        <Row gap={10}>
          <Mark side={30} />
          <Column gap={0} fill>
            <Text type="figure" lines={1}>
              {place}
            </Text>
            <Text type="note" tone="soft" accessibilityLiveRegion="polite">
              {line}
            </Text>
          </Column>
          {loading ? (
            <ActivityIndicator aria-hidden color={colours.amber} />
          ) : (
            <Icon name="chevron-down" size={18} tone="soft" />
          )}
        </Row>
      </Card>
      {trouble === 'offline' && (
        <Banner icon="cloud-offline-outline" text={t(total > 0 ? 'map.offline' : 'kit.offline')} />
      )}
      {trouble === 'failed' && (
        <Banner icon="alert-circle-outline" text={t('map.failed')} action={{ title: t('kit.retry'), onPress: retry }} />
      )}
    </>
  );
}
