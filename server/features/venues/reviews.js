import { VENUE_ASPECTS } from '@hopward/common/schemas/venue';
import { paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { authorOf } from '../accounts/users.js';
import { checkPhotos } from '../media/photos.js';
import { lockVenues } from './facts.js';

const REVIEW = `r.id, r.venue_id, r.user_id, ${VENUE_ASPECTS}, r.text, r.photo_urls, r.created_at, ${authorOf('r.user_id')} as author`;

/** Writes the user's one review of a venue, and the venue's new averages with it. */
export async function saveVenueReview({ db, clock }, venueId, userId, review) {
  await checkPhotos(db, { photoUrls: review.photoUrls });
  return db.transaction(async (tx) => {
    // Reviews that queued behind a long import would take every connection.
    await tx.run("set local lock_timeout = '1500ms'");
    await lockVenues(tx);
    const saved = await tx.one(
      `insert into venue_reviews as r (venue_id, user_id, created_at, text, photo_urls, ${VENUE_ASPECTS})
       select id, $2, $3, $4, $5, $6, $7, $8, $9, $10 from venues where id = $1 and not retired
       on conflict (venue_id, user_id) do update set (text, photo_urls, ${VENUE_ASPECTS}) = ($4, $5, $6, $7, $8, $9, $10)
       returning ${REVIEW}`,
      [venueId, userId, clock.now(), review.text, review.photoUrls, ...VENUE_ASPECTS.map((aspect) => review[aspect])],
    );
    await tx.run(
      `update venues set (${VENUE_ASPECTS.map((aspect) => `avg_${aspect}`)}, score, review_count) = (
         select ${VENUE_ASPECTS.map((aspect) => `avg(${aspect})`)}, avg(${VENUE_ASPECTS.join(' + ')}) / 5, count(*)
         from venue_reviews where venue_id = $1)
       where id = $1`,
      [found(saved).venueId],
    );
    return saved;
  });
}

export const reviewsOfVenue = (db, venueId, page) =>
  paginate(db, { sql: `select ${REVIEW} from venue_reviews r where venue_id = $1`, values: [venueId] }, page);

export const ownVenueReview = async (db, venueId, userId) =>
  (await db.one(`select ${REVIEW} from venue_reviews r where venue_id = $1 and user_id = $2`, [venueId, userId])) ??
  null;

export const venueReviewsBy = (db, userId, page) =>
  paginate(
    db,
    {
      sql: `select ${REVIEW}, v.name as subject
            from venue_reviews r join venues v on v.id = r.venue_id where user_id = $1`,
      values: [userId],
    },
    page,
  );
