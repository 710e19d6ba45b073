import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, paged, single } from '../../api';
import { KEPT, refresh } from '../../queryClient';
import { savedVenue } from './saved';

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

/** A venue's query. Until the server answers, its data is what a search already told the phone. */
export function useVenue(id) {
  const query = useQuery(venueQuery(id));
  const known = useMemo(() => savedVenue(Number(id)), [id]);
  return { ...query, data: query.data ?? known };
}

export async function reviewVenue(id, review) {
  await api.post(`/venues/${id}/reviews`, review);
  refresh(['venues'], ['me']);
}
