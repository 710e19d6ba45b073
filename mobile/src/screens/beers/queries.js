import { api, paged, single, turn } from '../../api';
import { KEPT, refresh } from '../../queryClient';

export const beersQuery = (params) => ({ ...paged(['beers', 'search', params], '/beers', params), ...KEPT });

export const stylesQuery = single(['beers', 'styles'], '/beers/styles');

export const beerQuery = (id) => ({ ...single(['beers', id], `/beers/${id}`), ...KEPT });

export const beerReviewsQuery = (id, sort) => ({
  ...paged(['beers', id, 'reviews', sort], `/beers/${id}/reviews`, { sort }),
  ...KEPT,
});

export const servingQuery = (id, position) => ({
  ...single(['beers', id, 'venues', position], `/beers/${id}/venues`, position),
  ...KEPT,
});

export const lookUpBarcode = (code) => api.get(`/barcodes/${code}`);

export async function reviewBeer(id, review) {
  const { pointsEarned } = await api.post(`/beers/${id}/reviews`, review);
  refresh(['beers'], ['me'], ['discover'], ['tastings']);
  return pointsEarned;
}

export async function likeReview({ id, beerId }, liked) {
  await turn(`/beer-reviews/${id}/like`, liked);
  refresh(['beers', beerId, 'reviews']);
}

export async function suggestBeer(suggestion) {
  const beer = await api.post('/beers', suggestion);
  refresh(['beers']);
  return beer;
}

export async function reportTap(venueId, beerId) {
  await api.put(`/venues/${venueId}/taps/${beerId}`);
  refresh(['venues'], ['beers', beerId]);
}
