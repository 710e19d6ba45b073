import { found, Refusal } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { lockUser } from '../accounts/users.js';

const MOST_ADDRESSES = 20;

export const addressesOf = (db, userId) =>
  db.rows('select * from addresses where user_id = $1 order by is_default desc, created_at desc', [userId]);

export const readAddress = async (db, id, userId) =>
  found(await db.one('select * from addresses where id = $1 and user_id = $2', [id, userId]));

/** The part of an address that an order keeps. */
export async function copyOfAddress(db, id, userId) {
  const copy = await db.one('select name, phone, region, line from addresses where id = $1 and user_id = $2', [
    id,
    userId,
  ]);
  if (!copy) throw new Refusal(404, 'no_such_address', 'Choose one of your addresses', '请选择收货地址');
  return copy;
}

/** Makes this address the only default; or, given none, makes sure that some address is. */
async function settleDefault(tx, userId, id) {
  const chosen = id ?? (await addressesOf(tx, userId))[0]?.id;
  await tx.run('update addresses set is_default = false where user_id = $1 and id <> $2', [userId, chosen]);
  await tx.run('update addresses set is_default = true where id = $1', [chosen]);
}

export const saveAddress = (db, id, userId, { isDefault, ...address }) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const earlier = id && (await readAddress(tx, id, userId));
    if (!earlier && (await addressesOf(tx, userId)).length >= MOST_ADDRESSES) {
      throw new Refusal(
        409,
        'too_many_addresses',
        `You can keep up to ${MOST_ADDRESSES} addresses`,
        `最多保存 ${MOST_ADDRESSES} 个地址`,
      );
    }
    const saved = await saveRow(tx, 'addresses', id, { ...address, userId, isDefault: earlier?.isDefault ?? false });
    await settleDefault(tx, userId, isDefault ? saved : undefined);
    return readAddress(tx, saved, userId);
  });

export const deleteAddress = (db, id, userId) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    found(await tx.run('delete from addresses where id = $1 and user_id = $2', [id, userId]));
    await settleDefault(tx, userId);
  });
