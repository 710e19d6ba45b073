import { ORDER_LIMITS } from '@hopward/common/schemas/shop';
import { Refusal } from '../../lib/refusal.js';
import { lockUser } from '../accounts/users.js';
import { buyableLines } from './buying.js';
import { PRODUCT } from './products.js';

export async function cartOf(db, userId) {
  const items = await db.rows(
    `select ${PRODUCT}, qty from cart_items join products p on p.id = product_id where user_id = $1 order by added_at`,
    [userId],
  );
  return { items, next: null };
}

/** The cart is for goods paid in money. Points are spent on one product at a time. */
export const putInCart = (db, userId, productId, qty) =>
  db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const { items } = await cartOf(tx, userId);
    const held = items.find(({ id }) => id === productId)?.qty ?? 0;
    if (held === 0 && items.length >= ORDER_LIMITS.lines)
      throw new Refusal(409, 'cart_full', 'The cart is full', '购物车已满');
    // Taking fewer always works, even when stock has fallen below that too.
    if (qty > held) {
      const [{ store }] = await buyableLines(tx, user, [{ productId, qty }]);
      if (store === 'points')
        throw new Refusal(409, 'redeem_instead', 'Redeem this with points instead', '请使用积分兑换');
    }
    await tx.run(
      'insert into cart_items values ($1, $2, $3) on conflict (user_id, product_id) do update set qty = $3',
      [userId, productId, qty],
    );
    return cartOf(tx, userId);
  });

export const takeFromCart = (db, userId, productIds) =>
  db.run('delete from cart_items where user_id = $1 and product_id = any($2)', [userId, productIds]);

export const setMembership = (db, userId, isMember) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.run('update users set is_member = $2 where id = $1', [userId, isMember]);
    if (!isMember)
      await tx.run(
        "delete from cart_items using products p where user_id = $1 and p.id = product_id and store = 'members'",
        [userId],
      );
  });
