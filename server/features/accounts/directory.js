// People, as an operator sees them.
import { toE164 } from '@hopward/common/phone';
import { containing, paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { phoneHash } from './hashes.js';

const USER = 'id, nickname, email, is_member, is_operator, points, created_at';

/** Finds by part of a nickname or e-mail, or by a whole phone number. */
export function searchUsers({ db, settings }, { q, ...page }) {
  const phone = q && toE164(q);
  const sql = `select ${USER} from users where not deleted and ($1::text is null or nickname ilike $1 or email ilike $1 or phone_hash = $2)`;
  return paginate(db, { sql, values: [containing(q), phone && phoneHash(settings, phone)] }, page);
}

export const readUser = async (db, id) =>
  found(await db.one(`select ${USER} from users where id = $1 and not deleted`, [id]));
