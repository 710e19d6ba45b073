import { venueReview } from '@hopward/common/schemas/venue';
import { reportTap, tapsAt } from '../features/beers/taps.js';
import { ownVenueReview, reviewsOfVenue, saveVenueReview, venueReviewsBy } from '../features/venues/reviews.js';
import { readVenue } from '../features/venues/venues.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter, withNoReply } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

export function venueRoutes(parts) {
  const { db } = parts;
  const router = createRouter();

  router.get('/venues/:venueId', async (req, res) => {
    const venue = await readVenue(db, req.params.venueId);
    const myReview = req.user ? await ownVenueReview(db, venue.id, req.user.id) : null;
    res.json({ ...venue, taps: await tapsAt(db, venue.id), myReview });
  });

  router.put(
    '/venues/:venueId/taps/:beerId',
    signedIn,
    withNoReply(async (req) => {
      const venue = await readVenue(db, req.params.venueId);
      await reportTap(parts, venue.id, req.params.beerId, req.user.id);
    }),
  );

  router.get('/venues/:venueId/reviews', async (req, res) => {
    const venue = await readVenue(db, req.params.venueId);
    res.json(await reviewsOfVenue(db, venue.id, valid(pageQuery, req.query)));
  });

  router.post('/venues/:venueId/reviews', signedIn, async (req, res) => {
    res.json(await saveVenueReview(parts, req.params.venueId, req.user.id, valid(venueReview, req.body)));
  });

  router.get('/me/venue-reviews', signedIn, async (req, res) => {
    res.json(await venueReviewsBy(db, req.user.id, valid(pageQuery, req.query)));
  });

  return router;
}
