import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { sha256 } from './hashes.js';

const SESSION_DAYS = 90;

export async function startSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.run('insert into sessions (token_hash, user_id, expires_at) values ($1, $2, $3)', [
    sha256(token),
    userId,
    addDays(clock.now(), SESSION_DAYS),
  ]);
  return token;
}

export const userOfToken = ({ db, clock }, token) =>
  db.one(
    `select u.id, u.nickname, u.is_member, u.is_operator
     from sessions s join users u on u.id = s.user_id
     where s.token_hash = $1 and s.expires_at > $2 and not u.deleted`,
    [sha256(token), clock.now()],
  );

export const endSession = ({ db }, token) => db.run('delete from sessions where token_hash = $1', [sha256(token)]);

export const forgetExpiredSessions = ({ db, clock }) =>
  db.run('delete from sessions where expires_at <= $1', [clock.now()]);
