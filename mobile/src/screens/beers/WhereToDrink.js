import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../../components/ui';
import { VenueRow } from '../../components/venues/VenueRow';
import { searchBeer, useSearch } from '../map/search';
import { servingQuery } from './queries';

export function WhereToDrink({ beer: { id, name } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useSearch((search) => search.origin);
  const { data } = useQuery(servingQuery(id, { lat: origin?.lat, lng: origin?.lng }));
  if (!data) return null;

  function showOnMap() {
    searchBeer({ id, name });
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <Section title={t('beer.whereToDrink')}>
      {data.items.map((venue) => (
        <VenueRow key={venue.id} venue={venue} />
      ))}
      {data.total > 0 ? (
        <Button kind="secondary" icon="map-outline" title={t('beer.onTheMap')} onPress={showOnMap} />
      ) : (
        <Text tone="soft">{t('beer.nowhere')}</Text>
      )}
    </Section>
  );
}
