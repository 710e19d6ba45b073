import { paginate } from '../../lib/paging.js';
import { onBreach, Refusal } from '../../lib/refusal.js';

/** Adds a ledger entry. The database moves the balance with it, and refuses to take it below 0. */
export const postPoints = (db, { userId, delta, reason, refId = null, at }) =>
  db
    .run('insert into points_entries (user_id, delta, reason, ref_id, created_at) values ($1, $2, $3, $4, $5)', [
      userId,
      delta,
      reason,
      refId,
      at,
    ])
    .catch(onBreach('points_never_negative', new Refusal(409, 'not_enough_points', 'Not enough points', '积分不足')));

export const ledgerOf = (db, userId, page) =>
  paginate(
    db,
    {
      sql: 'select id, user_id, delta, reason, ref_id, created_at from points_entries where user_id = $1',
      values: [userId],
      keys: { id: 'bigint' },
    },
    page,
  );
