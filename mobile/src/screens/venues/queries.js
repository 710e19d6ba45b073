import { unpackPins } from '@hopward/common/pins';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, itemsOf, paged, single } from '../../api';
import { KEPT, queryClient, refresh } from '../../queryClient';

export const nearbyQuery = (params) => ({ ...paged(['venues', 'list', params], '/venues', params), ...KEPT });

export const pinsQuery = (params) => ({
  ...single(['venues', 'pins', params], '/venues/pins', params),
  ...KEPT,
  structuralSharing: false,
});

export const streetsQuery = { ...single(['streets'], '/streets'), ...KEPT };

export const venueQuery = (id) => ({ ...single(['venues', Number(id)], `/venues/${id}`), ...KEPT });

export const venueReviewsQuery = (id) => ({
  ...paged(['venues', Number(id), 'reviews'], `/venues/${id}/reviews`),
  ...KEPT,
});

const answers = (kind) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['venues', kind], predicate: ({ state }) => Boolean(state.data) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

/** The newest `list` or `pins` on the phone, among the searches for the same beer or for none. */
export const lastAnswer = (kind, beer) => answers(kind).find(({ queryKey }) => queryKey[2].beer === beer)?.state;

function amongResults(id) {
  for (const [kind, venuesOf] of [
    ['list', itemsOf],
    ['pins', unpackPins],
  ]) {
    for (const { state } of answers(kind)) {
      const venue = venuesOf(state.data).find((each) => each.id === id);
      if (venue) return { ...venue, distanceM: undefined };
    }
  }
}

/** A venue's query. Until the server answers, its data is what a search already told the phone. */
export function useVenue(id) {
  const query = useQuery(venueQuery(id));
  const known = useMemo(() => amongResults(Number(id)), [id]);
  return { ...query, data: query.data ?? known };
}

export async function reviewVenue(id, review) {
  await api.post(`/venues/${id}/reviews`, review);
  refresh(['venues'], ['me']);
}
