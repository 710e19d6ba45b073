import { Refusal } from '../../lib/refusal.js';

/** SQL for whether the user in this parameter has not blocked the author in this column. */
export const notBlockedBy = (user, author) =>
  `${author} <> all (array(select blocked_id from blocks where blocker_id = ${user}))`;

/** Refuses when either of the two has blocked the other. */
export async function checkNotBlocked(db, a, b) {
  if (await db.one('select from blocks where (blocker_id, blocked_id) in (($1, $2), ($2, $1))', [a, b])) {
    throw new Refusal(403, 'blocked', "You can't contact this person", '无法联系对方');
  }
}
