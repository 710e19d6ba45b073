import { randomInt } from 'node:crypto';
import { chinaDay } from '@hopward/common/chinaTime';
import { found } from '../../lib/refusal.js';
import { checkPhotos } from '../media/photos.js';
import { phoneHash } from './hashes.js';

const newNickname = (language) => `${language === 'zh' ? '酒友' : 'Hophead '}${randomInt(1000, 10_000)}`;

/** SQL for the `{ id, nickname, avatarUrl, deleted }` that stands beside whatever a user wrote. */
export const authorOf = (userIdColumn) =>
  `(select json_build_object('id', id, 'nickname', nickname, 'avatarUrl', avatar_url, 'deleted', deleted)
    from users writer where writer.id = ${userIdColumn})`;

/** Makes one user's writes take turns. A transaction takes this lock before any other row's, so two cannot deadlock. */
export const lockUser = async (tx, userId) =>
  found(await tx.one('select id, is_member from users where id = $1 and not deleted for no key update', [userId]));

/** For the rare transactions that touch many people's rows in no set order, so that they run one at a time. */
export const takeTurnAcrossUsers = (tx) => tx.run("select pg_advisory_xact_lock(hashtext('across users'))");

export async function findOrCreateUser({ db, clock, settings }, { email, phone }, language = 'en') {
  const column = email ? 'email' : 'phone_hash';
  const { id } = await db.one(
    `insert into users (${column}, nickname, language, created_at) values ($1, $2, $3, $4)
     on conflict (${column}) do update set language = $3 returning id`,
    [email ?? phoneHash(settings, phone), newNickname(language), language, clock.now()],
  );
  return id;
}

export const makeOperator = (db, email) =>
  db.run(
    `insert into users (email, nickname, is_operator) values ($1, $2, true)
     on conflict (email) do update set is_operator = true`,
    [email, newNickname('en')],
  );

/** The account as its owner sees it. A streak that missed yesterday reads 0. */
export const readAccount = ({ db, clock }, userId) =>
  db.one(
    `select id, nickname, avatar_url, email, is_member, is_operator, profile_complete, notifications, language, points,
       case when last_checkin_date >= $2::date - 1 then streak else 0 end as streak,
       last_checkin_date, coalesce(last_checkin_date = $2::date, false) as checked_in_today, created_at
     from users where id = $1`,
    [userId, chinaDay(clock.now())],
  );

export async function changeAccount({ db }, userId, { nickname, avatarUrl, notifications, language }) {
  await checkPhotos(db, { avatarUrl });
  await db.run(
    `update users set
       nickname = coalesce($2, nickname), profile_complete = profile_complete or $2 is not null,
       avatar_url = case when $3 then $4 else avatar_url end,
       notifications = coalesce($5, notifications), language = coalesce($6, language)
     where id = $1 and not deleted`,
    [userId, nickname, avatarUrl !== undefined, avatarUrl, notifications, language],
  );
}
