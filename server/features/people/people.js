import { chinaDay } from '@hopward/common/chinaTime';
import { paginate } from '../../lib/paging.js';
import { found, Refusal } from '../../lib/refusal.js';
import { keyedHash } from '../accounts/hashes.js';
import { checkNotBlocked } from './blocks.js';

const CONTACTS_PER_DAY = 10_000;

/** A user `u` as the user in $1 sees them. */
const PERSON = `u.id, u.nickname, u.avatar_url,
  (select count(*) > 0 from follows where follower_id = $1 and followee_id = u.id) as following,
  (select count(*) > 0 from blocks where blocker_id = $1 and blocked_id = u.id) as blocked`;

export const CIRCLES = {
  following: 'follows link join users u on u.id = followee_id where follower_id = $1',
  followers: 'follows link join users u on u.id = follower_id where followee_id = $1',
  blocked: 'blocks link join users u on u.id = blocked_id where blocker_id = $1',
};

export const readPerson = async (db, id, userId) =>
  found(
    await db.one(
      `select ${PERSON}, (select count(*) from follows where followee_id = u.id) as follower_count,
         (select count(*) from follows where follower_id = u.id) as following_count
       from users u where id = $2 and not deleted`,
      [userId, id],
    ),
  );

export const peopleIn = (db, userId, { circle, ...page }) =>
  paginate(db, { sql: `select ${PERSON}, link.created_at from ${CIRCLES[circle]}`, values: [userId] }, page);

export async function checkSomeoneElse(db, id, userId) {
  if (id === userId) throw new Refusal(403, 'yourself', "You can't do that to yourself", '不能对自己进行此操作');
  found(await db.one('select from users where id = $1 and not deleted', [id]));
}

export async function follow({ db, clock }, id, userId, on) {
  await checkSomeoneElse(db, id, userId);
  if (on) {
    await checkNotBlocked(db, id, userId);
    await db.run('insert into follows values ($1, $2, $3) on conflict do nothing', [userId, id, clock.now()]);
  } else {
    await db.run('delete from follows where follower_id = $1 and followee_id = $2', [userId, id]);
  }
  return readPerson(db, id, userId);
}

export async function block({ db, clock }, id, userId, on) {
  await checkSomeoneElse(db, id, userId);
  if (on) {
    await db.run(
      `with unfollowed as (delete from follows where (follower_id, followee_id) in (($1, $2), ($2, $1))),
         withdrawn as (delete from meetup_places m using posts p where p.id = post_id and m.user_id = $1 and p.user_id = $2 and meetup_at > $3)
       insert into blocks values ($1, $2, $3) on conflict do nothing`,
      [userId, id, clock.now()],
    );
  } else {
    await db.run('delete from blocks where blocker_id = $1 and blocked_id = $2', [userId, id]);
  }
  return readPerson(db, id, userId);
}

/** The people whose numbers have these SHA-256 hashes. Only a count of the hashes is kept, to stop anyone trying them all. */
export async function matchContacts({ db, clock, settings }, userId, hashes) {
  const allowed = await db.run(
    `insert into contact_allowances as a values ($1, $2, $3)
     on conflict (user_id) do update set day = $2, used = $3 + case when a.day = $2 then a.used else 0 end
     where a.day <> $2 or a.used + $3 <= $4`,
    // Each request costs at least a hundred, which also bounds probing numbers one by one.
    [userId, chinaDay(clock.now()), Math.max(100, hashes.length), CONTACTS_PER_DAY],
  );
  if (!allowed)
    throw new Refusal(429, 'contacts_limit', "That's all the contact matching for today", '今天的通讯录匹配次数已用完');
  return db.rows(
    `select ${PERSON} from users u where phone_hash = any($2) and id <> $1
     and not exists (select from blocks where blocker_id = u.id and blocked_id = $1) order by nickname`,
    [userId, hashes.map((hash) => keyedHash(settings, hash))],
  );
}
