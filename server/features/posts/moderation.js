import { paginate } from '../../lib/paging.js';
import { found, Refusal } from '../../lib/refusal.js';
import { authorOf } from '../accounts/users.js';
import { withPost } from './posts.js';

const REPORTS_TO_HIDE = 3;

export const reportPost = (db, userId, { targetType, targetId, reason }) =>
  withPost(db, targetId, userId, async (tx, post) => {
    if (post.userId === userId)
      throw new Refusal(403, 'own_post', 'This is your own post. You can delete it.', '这是你自己的帖子，可以直接删除');
    const report = await tx.one(
      `insert into reports (target_type, target_id, user_id, reason) values ($1, $2, $3, $4)
       on conflict (target_id, user_id) do update set reason = $4 returning id, target_type, target_id, user_id, reason`,
      [targetType, targetId, userId, reason],
    );
    await tx.run(
      "update posts set status = 'hidden' where id = $1 and (select count(*) from reports where target_id = $1 and not settled) >= $2",
      [targetId, REPORTS_TO_HIDE],
    );
    return report;
  });

const WAITING = 'exists (select from reports where target_id = p.id and not settled)';

export const QUEUES = { waiting: WAITING, hidden: `status = 'hidden' and not ${WAITING}` };

export const reportedPosts = (db, { queue, ...page }) =>
  paginate(
    db,
    {
      sql: `select p.*, ${authorOf('p.user_id')} as author, ${WAITING} as waiting,
              array(select reason from reports where target_id = p.id) as reasons
            from posts p where ${QUEUES[queue]}`,
    },
    page,
  );

/** Restores a post or keeps it hidden, and settles its reports. */
export const judgePost = (db, id, status) =>
  db.transaction(async (tx) => {
    const post = found(await tx.one('update posts set status = $2 where id = $1 returning id, status', [id, status]));
    await tx.run('update reports set settled = true where target_id = $1', [id]);
    return post;
  });
