import { randomUUID } from 'node:crypto';
import { paginate } from '../../lib/paging.js';
import { found, invalid, notFound } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { authorOf, lockUser } from '../accounts/users.js';
import { checkPhotos } from '../media/photos.js';
import { notBlockedBy } from '../people/blocks.js';

const POST = `p.id, p.user_id, topic, title, photo_urls, meetup_at, meetup_place, capacity, joined_count, likes, comment_count,
  status, p.created_at, ${authorOf('p.user_id')} as author`;

// A hidden post still shows to its author, who is told why.
const VISIBLE = `(status = 'visible' or p.user_id = $1) and ${notBlockedBy('$1', 'p.user_id')}`;

export const feed = (db, userId, { topic, author, ...page }) =>
  paginate(
    db,
    {
      sql: `select ${POST}, left(body, 200) as excerpt from posts p
            where ${VISIBLE} and ($2::text is null or topic = $2) and ($3::uuid is null or user_id = $3)`,
      values: [userId, topic, author],
    },
    page,
  );

export const readPost = async (db, id, userId) =>
  found(
    await db.one(
      `select ${POST}, body, recipe, array(select user_id from meetup_places where post_id = p.id) as joined_ids,
         exists (select from post_likes where post_id = $2 and user_id = $1) as liked
       from posts p where id = $2 and ${VISIBLE}`,
      [userId, id],
    ),
  );

/** Runs `work(tx, post)` with the post locked, so that it cannot be deleted or filled meanwhile. */
export const withPost = (db, id, userId, work) =>
  db.transaction(async (tx) =>
    work(
      tx,
      found(
        await tx.one(
          `select id, user_id, topic, title, meetup_at from posts p where id = $2 and ${VISIBLE} for no key update`,
          [userId, id],
        ),
      ),
    ),
  );

export const createPost = ({ db, clock }, userId, { id = randomUUID(), ...post }) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const createdAt = clock.now();
    if (post.meetupAt <= createdAt)
      throw invalid({ meetupAt: { en: 'Choose a time in the future', zh: '请选择将来的时间' } });
    await checkPhotos(tx, { photoUrls: post.photoUrls });
    const earlier = await tx.one('select user_id from posts where id = $1', [id]);
    if (earlier?.userId === userId) return readPost(tx, id, userId);
    if (earlier) throw notFound();
    await saveRow(tx, 'posts', null, { ...post, id, userId, createdAt });
    if (post.topic === 'meetup') await tx.run('insert into meetup_places values ($1, $2)', [id, userId]);
    return readPost(tx, id, userId);
  });

export const deletePost = async (db, id, userId) =>
  found(await db.run('delete from posts where id = $1 and user_id = $2', [id, userId]));

export const likePost = (db, id, userId, liked) =>
  withPost(db, id, userId, async (tx) => {
    await tx.run(
      liked
        ? 'insert into post_likes values ($1, $2) on conflict do nothing'
        : 'delete from post_likes where post_id = $1 and user_id = $2',
      [id, userId],
    );
    return readPost(tx, id, userId);
  });
