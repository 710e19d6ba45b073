import { packPins } from '@hopward/common/pins';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf } from '../../api';
import { useFreshOnReturn } from '../../hooks/useFreshOnReturn';
import { useOnline } from '../../hooks/useOnline';
import { nearbyQuery, pinsQuery } from '../venues/queries';
import { lastAnswer, matching, searchSaved } from '../venues/saved';
import { paramsOf } from './search';

/** The venues that match the search, as a list and as pins. `trouble` is false, 'offline' or 'failed'. */
export function useNearby(search, now, inView) {
  const params = useMemo(() => paramsOf(search), [search]);
  const refetchInterval = params.open === 'now' && inView && 60_000;
  const list = useInfiniteQuery({ ...nearbyQuery(params), refetchInterval });
  const pins = useQuery({ ...pinsQuery(params), refetchInterval });
  useFreshOnReturn(pins);

  const failed = (list.isError && !list.isFetchNextPageError) || pins.isError;
  const trouble = useOnline() ? failed && 'failed' : 'offline';
  const { data: packed, dataUpdatedAt } = (pins.data ? pins : lastAnswer('pins', params.beer)) ?? {};

  const results = useMemo(() => {
    if (trouble) {
      const venues = searchSaved(params, now);
      return { venues, packed: packPins(venues) };
    }
    return {
      venues: list.data ? itemsOf(list.data) : matching(itemsOf(lastAnswer('list', params.beer)?.data), params, now),
      packed,
    };
  }, [list.data, packed, trouble, params, now]);

  const total = trouble ? results.venues.length : list.data?.pages[0].total;
  return {
    ...results,
    list,
    trouble,
    total,
    pinsVersion: JSON.stringify([dataUpdatedAt, trouble && [params, now]]),
    pinsSettled: Boolean(pins.data || trouble),
    retry: () => Promise.all([list.refetch(), pins.refetch()]),
  };
}
