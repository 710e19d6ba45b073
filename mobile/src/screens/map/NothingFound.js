import { MAX_RADIUS_KM } from '@hopward/common/schemas/venue';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Card, Notice, Text } from '../../components/ui';
import { clockOf } from './Filters';
import { chooseRadius, paramsOf, RADII_KM, useSearch } from './search';

const CLEARED = { open: { open: null }, type: { types: [] }, beer: { beer: null } };

/** Finds which filter emptied the search (`cause`), and the least change that fills it: `{ drop, radius }`. */
async function diagnose(params) {
  const active = Object.keys(CLEARED).filter((filter) => params[filter]);
  const trials = [[], ...active.map((filter) => [filter]), ...(active.length > 1 ? [active] : [])];
  const outcomes = await Promise.all(
    trials.map(async (drop) => {
      const without = Object.fromEntries(drop.map((filter) => [filter, undefined]));
      const { items } = await api.get('/venues', {
        params: { ...params, ...without, radius: MAX_RADIUS_KM, limit: 1 },
      });
      // The distance is rounded, so a venue that reads exactly 5000 m may lie just outside 5 km.
      const radius =
        items[0] && (RADII_KM.find((km) => km >= params.radius && km * 1000 > items[0].distanceM) ?? MAX_RADIUS_KM);
      return { drop, radius };
    }),
  );
  const cause = outcomes.find(({ radius }) => radius === params.radius)?.drop[0] ?? 'radius';
  return { cause, remedy: outcomes.find(({ radius }) => radius) ?? null };
}

export function NothingFound({ floats, onPickCity }) {
  const { t } = useTranslation();
  const search = useSearch();
  const params = paramsOf(search);
  const { data } = useQuery({ queryKey: ['venues', 'diagnosis', params], queryFn: () => diagnose(params) });
  const { cause = 'radius', remedy } = data ?? {};

  const title = t(`map.nothing.${cause === 'open' && search.open !== 'now' ? 'later' : cause}`, {
    radius: remedy === null ? MAX_RADIUS_KM : params.radius,
    types: search.types.map((type) => t(`venue.types.${type}`).toLowerCase()).join(t('map.or')),
    beer: search.beer?.name,
    time: clockOf(search.open),
  });

  function apply() {
    remedy.drop.forEach((filter) => useSearch.setState(CLEARED[filter]));
    if (remedy.radius !== params.radius) chooseRadius(remedy.radius);
  }
  const action = remedy
    ? {
        title: t(`map.remedy.${remedy.drop.length > 1 ? 'all' : (remedy.drop[0] ?? 'radius')}`, remedy),
        onPress: apply,
      }
    : data && { title: t('map.pickCity'), onPress: onPickCity };

  if (!floats) return <Notice icon="beer-outline" title={title} action={action} />;
  return (
    <Card floats>
      <Text type="strong" centred>
        {title}
      </Text>
      {action && <Button {...action} />}
    </Card>
  );
}
