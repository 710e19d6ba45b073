import { chinaDay, fromChinaLocal } from '@hopward/common/chinaTime';
import { Refusal } from '../../lib/refusal.js';
import { postPoints } from './ledger.js';

const CHECK_IN = { first: 5, most: 10 };
const REVIEW = { points: 10, perDay: 3 };

export const checkIn = ({ db, clock }, userId) =>
  db.transaction(async (tx) => {
    const at = clock.now();
    const today = chinaDay(at);
    const user = await tx.one(
      `update users set last_checkin_date = $2, streak = case when last_checkin_date = $2::date - 1 then streak + 1 else 1 end
       where id = $1 and not deleted and (last_checkin_date is null or last_checkin_date < $2) returning streak, points`,
      [userId, today],
    );
    if (!user) throw new Refusal(409, 'already_checked_in', 'Already checked in', '今天已经签到过了');
    const earned = Math.min(CHECK_IN.most, CHECK_IN.first + user.streak - 1);
    await postPoints(tx, { userId, delta: earned, reason: 'checkin', refId: today, at });
    return { earned, streak: user.streak, points: user.points + earned };
  });

/** Pays for a first review unless today's awards are used up, and gives the points paid. The user must be locked. */
export async function awardReview(tx, userId, beerId, at) {
  const { today } = await tx.one(
    "select count(*) as today from points_entries where user_id = $1 and reason = 'review' and created_at >= $2 and created_at < $2::timestamptz + interval '24 hours'",
    [userId, fromChinaLocal(`${chinaDay(at)}T00:00`)],
  );
  if (today >= REVIEW.perDay) return 0;
  await postPoints(tx, { userId, delta: REVIEW.points, reason: 'review', refId: beerId, at });
  return REVIEW.points;
}
