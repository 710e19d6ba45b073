import { undoOrder } from '../shop/lifecycle.js';
import { lockUser, takeTurnAcrossUsers } from './users.js';

/** What deleting an account does about each column that points to a user, in order. A test holds this to the schema. */
export const ON_DELETION = {
  'addresses.user_id': 'delete',
  'beer_lists.user_id': 'delete',
  'beer_review_likes.user_id': 'delete',
  'beer_terms.only_for': 'delete',
  'blocks.blocked_id': 'delete',
  'blocks.blocker_id': 'delete',
  'cart_items.user_id': 'delete',
  'chat_members.user_id': 'delete',
  'contact_allowances.user_id': 'delete',
  'follows.followee_id': 'delete',
  'follows.follower_id': 'delete',
  'meetup_places.user_id': 'delete',
  'messages.user_id': 'delete',
  'post_likes.user_id': 'delete',
  'sessions.user_id': 'delete',
  'tasting_applications.user_id': 'delete',

  'beers.suggested_by': 'detach',
  'media.user_id': 'detach',
  'venue_beers.reported_by': 'detach',

  // These go on pointing to the user's row, which no longer says who that was.
  'beer_reviews.user_id': 'keep',
  'chat_members.other_id': 'keep',
  'comments.user_id': 'keep',
  'orders.user_id': 'keep',
  'points_entries.user_id': 'keep',
  'posts.user_id': 'keep',
  'reports.user_id': 'keep',
  'venue_reviews.user_id': 'keep',
};

const columnsTo = (action) =>
  Object.keys(ON_DELETION)
    .filter((name) => ON_DELETION[name] === action)
    .map((name) => name.split('.'));

const PUBLISHED_PHOTOS = [
  ...['beer_reviews', 'venue_reviews', 'posts'].map(
    (table) => `select unnest(photo_urls) from ${table} where user_id = $1`,
  ),
  'select unnest(photo_urls) from venues',
  'select photo_url from beers',
  'select photo_url from products',
  'select cover_url from articles',
].join(' union all ');

export const deleteAccount = ({ db, clock }, userId) =>
  db.transaction(async (tx) => {
    const run = (sql) => tx.run(sql, [userId]);
    await takeTurnAcrossUsers(tx);
    await lockUser(tx, userId);
    for (const order of await tx.rows("select * from orders where user_id = $1 and status = 'pending_payment'", [
      userId,
    ])) {
      await undoOrder(tx, order, 'cancelled', clock.now());
    }
    await run("update orders set address = null where user_id = $1 and status not in ('paid', 'shipped')");
    await run('delete from beers where suggested_by = $1 and brewery_id is null');

    for (const [table, column] of columnsTo('delete')) await run(`delete from ${table} where ${column} = $1`);
    await run(
      `delete from media where user_id = $1 and not exists (select from (${PUBLISHED_PHOTOS}) photo (url) where url = '/media/' || media.id)`,
    );
    for (const [table, column] of columnsTo('detach'))
      await run(`update ${table} set ${column} = null where ${column} = $1`);

    await run(
      `update users set deleted = true, nickname = 'Deleted user', email = null, phone_hash = null, avatar_url = null,
         is_member = false, is_operator = false, streak = 0, last_checkin_date = null where id = $1`,
    );
  });
