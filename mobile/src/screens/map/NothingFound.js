import { MAX_RADIUS_KM } from '@hopward/common/schemas/venue';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Card, Notice, Text } from '../../components/ui';
import { searchSaved } from '../venues/saved';
import { clockOf } from './Filters';
import { chooseRadius, paramsOf, RADII_KM, useSearch } from './search';

const CLEARED = { open: { open: null }, type: { types: [] }, beer: { beer: null } };

const activeIn = (params) => Object.keys(CLEARED).filter((filter) => params[filter]);

async function nearestTo(params, trouble) {
  const answer = trouble ? null : await api.get('/venues', { params: { ...params, limit: 1 } }).catch(() => null);
  return (answer?.items ?? searchSaved(params, Date.now()))[0];
}

/** Finds which filter emptied the search (`cause`), and the least change that fills it: `{ drop, radius }`. */
async function diagnose(params, trouble) {
  const active = activeIn(params);
  const trials = [[], ...active.map((filter) => [filter]), ...(active.length > 1 ? [active] : [])];
  const outcomes = await Promise.all(
    trials.map(async (drop) => {
      const without = Object.fromEntries(drop.map((filter) => [filter, undefined]));
      const nearest = await nearestTo({ ...params, ...without, radius: MAX_RADIUS_KM }, trouble);
      // The distance is rounded, so a venue that reads exactly 5000 m may lie just outside 5 km.
      return {
        drop,
        radius:
          nearest && (RADII_KM.find((km) => km >= params.radius && km * 1000 > nearest.distanceM) ?? MAX_RADIUS_KM),
      };
    }),
  );
  const cause = outcomes.find(({ radius }) => radius === params.radius)?.drop[0] ?? (trouble ? 'saved' : 'radius');
  return { cause, remedy: outcomes.find(({ radius }) => radius) ?? null };
}

export function NothingFound({ floats, trouble, onPickCity }) {
  const { t } = useTranslation();
  const search = useSearch();
  const params = paramsOf(search);
  const { data } = useQuery({
    queryKey: ['venues', 'diagnosis', params, trouble],
    queryFn: () => diagnose(params, trouble),
    networkMode: 'always',
  });
  const { cause = activeIn(params)[0] ?? 'radius', remedy } = data ?? {};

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
