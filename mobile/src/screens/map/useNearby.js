import { metresBetween } from '@hopward/common/distance';
import { chinaMinute, isOpenAt } from '@hopward/common/hours/schedule';
import { packPins, unpackPins } from '@hopward/common/pins';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf } from '../../api';
import { useOnline } from '../../hooks/useOnline';
import { lastAnswer, nearbyQuery, pinsQuery } from '../venues/queries';
import { paramsOf } from './search';

const nearestFirst = (venues, origin) =>
  venues
    .map((venue) => ({ ...venue, distanceM: metresBetween(origin, venue) }))
    .sort((a, b) => a.distanceM - b.distanceM || a.id - b.id);

/**
 * The venues that match the search, as a list and as pins. Until the server answers, the last results stand in, measured
 * from the new origin. When it cannot answer, the phone also filters them itself. `at` is the time that Open refers to.
 */
export function useNearby(search, at, inView) {
  const { origin, types, open } = search;
  const params = paramsOf(search);
  const refetchInterval = open === 'now' && inView && 60_000;
  const list = useInfiniteQuery({ ...nearbyQuery(params), refetchInterval });
  const pins = useQuery({ ...pinsQuery(params), refetchInterval });

  const failed = (list.isError && !list.isFetchNextPageError) || pins.isError;
  const trouble = useOnline() ? failed && 'failed' : 'offline';
  const listed = list.data ?? lastAnswer('list', params.beer)?.data;
  const { data: packed, dataUpdatedAt } = (pins.data ? pins : lastAnswer('pins', params.beer)) ?? {};
  const minute = trouble && open ? chinaMinute(at) : null;

  const results = useMemo(() => {
    const items = itemsOf(listed);
    if (!trouble) return { venues: list.data ? items : nearestFirst(items, origin), packed };
    const known = new Map([...(packed ? unpackPins(packed) : []), ...items].map((venue) => [venue.id, venue]));
    const matching = [...known.values()].filter(
      ({ type, hours }) => (types.length === 0 || types.includes(type)) && (minute === null || isOpenAt(hours, minute)),
    );
    return { venues: nearestFirst(matching, origin), packed: packPins(matching) };
  }, [list.data, listed, packed, trouble, origin, types, minute]);

  return {
    ...results,
    list,
    trouble,
    total: trouble ? undefined : list.data?.pages[0].total,
    pinsVersion: `${dataUpdatedAt} ${trouble && [types, minute, results.venues.length]}`,
    pinsSettled: Boolean(pins.data || trouble),
    retry: () => Promise.all([list.refetch(), pins.refetch()]),
  };
}
