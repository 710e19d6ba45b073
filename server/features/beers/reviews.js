import { BEER_ASPECTS } from '@hopward/common/schemas/beer';
import { paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { authorOf, lockUser } from '../accounts/users.js';
import { checkPhotos } from '../media/photos.js';
import { awardReview } from '../points/earning.js';
import { fulfilTasting } from '../tastings/applications.js';
import { lockApprovedBeer } from './beers.js';

/** A review `r` as the user in $1 sees it. */
const REVIEW = `r.*, ${authorOf('r.user_id')} as author,
  (select count(*) > 0 from beer_review_likes where review_id = r.id and user_id = $1) as liked`;

const NEWEST = { created_at: 'timestamptz', id: 'uuid' };
export const REVIEW_ORDERS = { newest: NEWEST, liked: { likes: 'integer', ...NEWEST } };

export const ownBeerReview = async (db, beerId, userId) =>
  (await db.one(`select ${REVIEW} from beer_reviews r where user_id = $1 and beer_id = $2`, [userId, beerId])) ?? null;

/** Writes the user's one review of a beer, with the beer's new averages and any points that it earns. */
export async function saveBeerReview({ db, clock }, beerId, userId, review) {
  await checkPhotos(db, { photoUrls: review.photoUrls });
  return db.transaction(async (tx) => {
    const now = clock.now();
    await lockUser(tx, userId);
    await lockApprovedBeer(tx, beerId, userId);
    const earlier = await ownBeerReview(tx, beerId, userId);
    const tastingId = (await fulfilTasting(tx, userId, beerId, now)) ?? earlier?.tastingId;
    await saveRow(tx, 'beer_reviews', earlier?.id, {
      ...review,
      beerId,
      userId,
      tastingId,
      createdAt: earlier?.createdAt ?? now,
    });
    await tx.run(
      `update beers set (${BEER_ASPECTS.map((aspect) => `avg_${aspect}`)}, review_count) =
         (select ${BEER_ASPECTS.map((aspect) => `avg(${aspect})`)}, count(*) from beer_reviews where beer_id = $1)
       where id = $1`,
      [beerId],
    );
    const pointsEarned = earlier ? 0 : await awardReview(tx, userId, beerId, now);
    return { ...(await ownBeerReview(tx, beerId, userId)), pointsEarned };
  });
}

export const reviewsOfBeer = (db, beerId, userId, { sort, ...page }) =>
  paginate(
    db,
    {
      sql: `select ${REVIEW} from beer_reviews r where beer_id = $2`,
      values: [userId, beerId],
      keys: REVIEW_ORDERS[sort],
    },
    page,
  );

export const beerReviewsBy = (db, userId, page) =>
  paginate(
    db,
    {
      sql: `select ${REVIEW}, b.name as subject from beer_reviews r join beers b on b.id = beer_id where user_id = $1`,
      values: [userId],
    },
    page,
  );

export async function likeReview(db, reviewId, userId, liked) {
  await db.run(
    liked
      ? 'insert into beer_review_likes select id, $2 from beer_reviews where id = $1 on conflict do nothing'
      : 'delete from beer_review_likes where review_id = $1 and user_id = $2',
    [reviewId, userId],
  );
  return { liked, ...found(await db.one('select likes from beer_reviews where id = $1', [reviewId])) };
}
