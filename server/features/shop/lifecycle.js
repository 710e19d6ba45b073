// What can happen to an order once it is placed, payment aside.
import { found, Refusal } from '../../lib/refusal.js';
import { notify } from '../notifications/notify.js';
import { postPoints } from '../points/ledger.js';

const COMES_FROM = { shipped: ['paid'], delivered: ['shipped'], refunded: ['paid', 'shipped', 'delivered'] };
export const OPERATOR_MOVES = Object.keys(COMES_FROM);

const STATUS_WORDS = {
  pending_payment: ['has not been paid', '尚未付款'],
  paid: ['has not been shipped', '尚未发货'],
  shipped: ['has already been shipped', '已发货'],
  delivered: ['has already been delivered', '已送达'],
  cancelled: ['has been cancelled', '已取消'],
  refunded: ['has been refunded', '已退款'],
};

export const isUndone = ({ status }) => status === 'cancelled' || status === 'refunded';

export const wrongStatus = ({ status }) =>
  new Refusal(409, `order_${status}`, `This order ${STATUS_WORDS[status][0]}`, `订单${STATUS_WORDS[status][1]}`);

/** Runs `work(tx, order)` with the buyer and then the order locked. With a `userId`, only on that user's order. */
export const withOrder = (db, { id, userId }, work) =>
  db.transaction(async (tx) => {
    await tx.run('select from users where id = (select user_id from orders where id = $1) for no key update', [id]);
    return work(
      tx,
      found(
        await tx.one('select * from orders where id = $1 and user_id = coalesce($2, user_id) for no key update', [
          id,
          userId,
        ]),
      ),
    );
  });

const setStatus = (tx, id, status) => tx.run('update orders set status = $2 where id = $1', [id, status]);

/** Cancels or refunds: points go back, money is marked to go back, and goods that never left return to stock. */
export async function undoOrder(tx, order, status, at) {
  const { id, userId, totalPoints } = order;
  await setStatus(tx, id, status);
  await tx.run("update payments set status = 'refunding' where order_id = $1 and status = 'confirmed'", [id]);
  if (totalPoints > 0) await postPoints(tx, { userId, delta: totalPoints, reason: 'refund', refId: id, at });
  if (order.status === 'pending_payment' || order.status === 'paid') {
    await tx.run(
      'select from products where id in (select product_id from order_items where order_id = $1) order by id for no key update',
      [id],
    );
    await tx.run(
      'update products p set stock = stock + qty from order_items where order_id = $1 and p.id = product_id',
      [id],
    );
  }
}

/** A buyer can cancel until the order is shipped. */
export const cancelOrder = ({ db, clock }, id, userId) =>
  withOrder(db, { id, userId }, async (tx, order) => {
    if (isUndone(order)) return;
    if (order.tastingId)
      throw new Refusal(409, 'tasting_order', "A tasting's delivery cannot be cancelled", '试饮订单不能取消');
    if (order.status !== 'pending_payment' && order.status !== 'paid') throw wrongStatus(order);
    await undoOrder(tx, order, order.paymentRef ? 'refunded' : 'cancelled', clock.now());
  });

/** Cancels the orders whose time to pay has run out: all of them, or one user's. */
export async function cancelUnpaidOrders({ db, clock }, userId) {
  const now = clock.now();
  const due = await db.rows(
    "select id from orders where status = 'pending_payment' and pay_by <= $1 and user_id = coalesce($2, user_id)",
    [now, userId],
  );
  for (const { id } of due) {
    await withOrder(
      db,
      { id },
      (tx, order) => order.status === 'pending_payment' && undoOrder(tx, order, 'cancelled', now),
    );
  }
}

/** An operator ships, delivers or refunds. Gives the buyer's id. */
export async function moveOrder(parts, id, status) {
  const { userId, number } = await withOrder(parts.db, { id }, async (tx, order) => {
    if (!COMES_FROM[status].includes(order.status)) throw wrongStatus(order);
    await (status === 'refunded' ? undoOrder(tx, order, status, parts.clock.now()) : setStatus(tx, id, status));
    return order;
  });
  if (status === 'shipped')
    await notify(parts, userId, {
      en: ['Your order has shipped', `Order ${number} is on its way.`],
      zh: ['订单已发货', `订单 ${number} 正在配送。`],
    });
  return userId;
}
