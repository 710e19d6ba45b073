import { randomUUID } from 'node:crypto';
import { paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { authorOf } from '../accounts/users.js';
import { notify } from '../notifications/notify.js';
import { checkNotBlocked, notBlockedBy } from '../people/blocks.js';
import { readPost, withPost } from './posts.js';

const COMMENT = `c.*, ${authorOf('c.user_id')} as author`;

export async function commentsOn(db, postId, userId, page) {
  await readPost(db, postId, userId);
  const sql = `select ${COMMENT} from comments c where post_id = $2 and ${notBlockedBy('$1', 'c.user_id')}`;
  return paginate(db, { sql, values: [userId, postId], direction: 'asc' }, page);
}

export async function addComment(parts, postId, user, { id = randomUUID(), text }) {
  const { comment, tell } = await withPost(parts.db, postId, user.id, async (tx, post) => {
    await checkNotBlocked(tx, post.userId, user.id);
    const isNew = await tx.run('insert into comments values ($1, $2, $3, $4, $5) on conflict do nothing', [
      id,
      postId,
      user.id,
      text,
      parts.clock.now(),
    ]);
    return {
      comment: found(await tx.one(`select ${COMMENT} from comments c where id = $1 and user_id = $2`, [id, user.id])),
      tell: isNew && post.userId !== user.id && post.userId,
    };
  });
  if (tell)
    await notify(parts, tell, {
      en: [`${user.nickname} commented`, text],
      zh: [`${user.nickname} 评论了你的帖子`, text],
    });
  return comment;
}

export const deleteComment = async (db, id, userId) =>
  found(await db.run('delete from comments where id = $1 and user_id = $2', [id, userId]));
