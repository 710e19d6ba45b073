import { BEER_ASPECTS, beerReview } from '@hopward/common/schemas/beer';
import { ReviewEditor } from '../../components/reviews/ReviewEditor';
import { beerQuery, reviewBeer } from './queries';

export const BeerReviewScreen = ({ route: { params } }) => (
  <ReviewEditor
    subjectQuery={beerQuery(params.id)}
    aspects={BEER_ASPECTS}
    schema={beerReview}
    save={(review) => reviewBeer(params.id, review)}
  />
);
