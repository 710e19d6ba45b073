import { findOrCreateUser } from '@hopward/server/features/accounts/users.js';
import { FRIENDS_PHONES, LOGINS } from '../logins.js';

const NICKNAMES = ['酒花阿杰', '小麦不加冰', 'Nora', '世涛老张', '弄堂酿酒师', 'Tom in Jing’an', '酸啤十一', '半品脱'];

/** Gives the ids of the test logins, by role, and of the made-up `people`. */
export async function addDemoPeople(parts) {
  async function add(recipient, nickname, role) {
    const id = await findOrCreateUser(parts, recipient);
    await parts.db.run(
      'update users set nickname = $2, is_member = $3, is_operator = $4, profile_complete = true where id = $1',
      [id, nickname, role === 'member', role === 'operator'],
    );
    return id;
  }

  const cast = { people: [] };
  for (const [role, email] of Object.entries(LOGINS)) cast[role] = await add({ email }, `Demo ${role}`, role);
  for (const [i, nickname] of NICKNAMES.entries()) {
    cast.people.push(
      await add(FRIENDS_PHONES[i] ? { phone: FRIENDS_PHONES[i] } : { email: `person${i}@hopward.test` }, nickname),
    );
  }
  return cast;
}
