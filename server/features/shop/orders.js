import { totalOf } from '@hopward/common/money';
import { addMinutes } from 'date-fns/addMinutes';
import { paginate } from '../../lib/paging.js';
import { found, invalid, Refusal } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { sha256 } from '../accounts/hashes.js';
import { authorOf, lockUser } from '../accounts/users.js';
import { postPoints } from '../points/ledger.js';
import { copyOfAddress } from './addresses.js';
import { buyableLines } from './buying.js';
import { takeFromCart } from './cart.js';

const MINUTES_TO_PAY = 15;

const ORDER = `o.id, number, user_id, total_fen, total_points, address_id, address, status, payment_ref, pay_by, tasting_id, o.created_at,
  (select json_agg(json_build_object('productId', product_id, 'title', title, 'qty', qty, 'unitPriceFen', unit_price_fen, 'unitPoints', unit_points))
   from order_items where order_id = o.id) as items`;

export function checkPaymentsOn({ payments }) {
  if (!payments) throw new Refusal(403, 'payments_off', 'Paying with money is not available yet', '暂未开通在线支付');
}

export const readOrder = async (db, id, userId) =>
  found(await db.one(`select ${ORDER} from orders o where id = $1 and user_id = $2`, [id, userId]));

export const ordersOf = (db, userId, page) =>
  paginate(db, { sql: `select ${ORDER} from orders o where user_id = $1`, values: [userId] }, page);

/** The orders with this status or, when `q` is given, the one with that number. */
export function searchOrders(db, { q, status, ...page }) {
  const [where, value] = q
    ? ['number = $1', /^\D*(\d{1,15})$/.exec(q.normalize('NFKC'))?.[1]]
    : ['status = $1', status];
  return paginate(
    db,
    { sql: `select ${ORDER}, ${authorOf('o.user_id')} as buyer from orders o where ${where}`, values: [value] },
    page,
  );
}

/** Stores an order of `{ id, title, qty, priceFen, pointsCost }` lines, and gives its id. One that costs no money is paid. */
export async function insertOrder(tx, order, lines) {
  const [totalFen, totalPoints] = [totalOf(lines, 'priceFen'), totalOf(lines, 'pointsCost')];
  const due =
    totalFen > 0
      ? { status: 'pending_payment', payBy: addMinutes(order.createdAt, MINUTES_TO_PAY) }
      : { status: 'paid' };
  const id = await saveRow(tx, 'orders', null, { ...order, ...due, totalFen, totalPoints });
  await tx.run(
    `with line as (select * from json_to_recordset($2) as given (id uuid, title text, qty integer, "priceFen" integer, "pointsCost" integer)),
       taken as (update products p set stock = stock - qty from line where p.id = line.id)
     insert into order_items select $1, id, title, qty, coalesce("priceFen", 0), coalesce("pointsCost", 0) from line`,
    [id, JSON.stringify(lines)],
  );
  if (totalPoints > 0)
    await postPoints(tx, {
      userId: order.userId,
      delta: -totalPoints,
      reason: 'redeem',
      refId: id,
      at: order.createdAt,
    });
  return id;
}

/** Takes the stock, and any points, in one transaction. The same `idempotencyKey` again gives the same order. */
export const placeOrder = (parts, userId, { items, addressId, totalPoints, idempotencyKey }) =>
  parts.db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const requestHash = sha256(JSON.stringify([items, addressId]));
    const earlier =
      idempotencyKey &&
      (await tx.one('select id, request_hash from orders where user_id = $1 and idempotency_key = $2', [
        userId,
        idempotencyKey,
      ]));
    if (earlier?.requestHash === requestHash) return readOrder(tx, earlier.id, userId);
    if (earlier)
      throw new Refusal(
        409,
        'already_ordered',
        'This order was already placed. See My orders.',
        '该订单已提交，请在“我的订单”中查看',
      );

    const address = await copyOfAddress(tx, addressId, userId);
    const lines = await buyableLines(tx, user, items);
    if (totalPoints !== null && totalPoints !== totalOf(lines, 'pointsCost'))
      throw new Refusal(
        409,
        'price_changed',
        'The price has changed. Check it and try again.',
        '价格有变动，请确认后重试',
      );
    const forMoney = lines.filter(({ priceFen }) => priceFen).map(({ id }) => id);
    if (forMoney.length > 0) {
      if (forMoney.length < lines.length)
        throw invalid({
          items: { en: 'An order is paid in money or in points, not both', zh: '积分商品需要单独下单' },
        });
      checkPaymentsOn(parts);
      await takeFromCart(tx, userId, forMoney);
    }
    const id = await insertOrder(
      tx,
      { userId, addressId, address, idempotencyKey, requestHash, createdAt: parts.clock.now() },
      lines,
    );
    return readOrder(tx, id, userId);
  });
