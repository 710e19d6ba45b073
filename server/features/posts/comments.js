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

export async function addComment(parts, postId, user, text) {
  const [post, comment] = await withPost(parts.db, postId, user.id, async (tx, locked) => {
    await checkNotBlocked(tx, locked.userId, user.id);
    const values = [postId, user.id, text, parts.clock.now()];
    return [
      locked,
      await tx.one(
        `insert into comments as c (post_id, user_id, text, created_at) values ($1, $2, $3, $4) returning ${COMMENT}`,
        values,
      ),
    ];
  });
  if (post.userId !== user.id)
    await notify(parts, post.userId, {
      en: [`${user.nickname} commented`, text],
      zh: [`${user.nickname} 评论了你的帖子`, text],
    });
  return comment;
}

export const deleteComment = async (db, id, userId) =>
  found(await db.run('delete from comments where id = $1 and user_id = $2', [id, userId]));
