import { VENUE_ASPECTS, venueReview } from '@hopward/common/schemas/venue';
import { ReviewEditor } from '../../components/reviews/ReviewEditor';
import { reviewVenue, venueQuery } from './queries';

export const VenueReviewScreen = ({ route: { params } }) => (
  <ReviewEditor
    subjectQuery={venueQuery(params.id)}
    aspects={VENUE_ASPECTS}
    schema={venueReview}
    save={(review) => reviewVenue(params.id, review)}
  />
);
