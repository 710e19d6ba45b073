// The provider is never called inside a transaction. What is owed is written down first, and whichever server gets to it
// carries it out, so neither a crash nor an outage loses a charge or a refund.
import { addMinutes } from 'date-fns/addMinutes';
import { vendorFault } from '../../lib/log.js';
import { Refusal } from '../../lib/refusal.js';
import { cancelUnpaidOrders, isUndone, withOrder, wrongStatus } from './lifecycle.js';
import { checkPaymentsOn } from './orders.js';

async function charge({ db, payments }, { id, orderId, amountFen }) {
  const { confirmed, ref } = await payments.charge({ key: id, orderId, amountFen });
  await withOrder(db, { id: orderId }, async (tx, order) => {
    const status = confirmed ? (order.status === 'pending_payment' ? 'confirmed' : 'refunding') : 'declined';
    const isNews = await tx.run(
      "update payments set status = $2, ref = $3, busy_until = default where id = $1 and status = 'charging'",
      [id, status, ref],
    );
    if (isNews && status === 'confirmed')
      await tx.run("update orders set status = 'paid', payment_ref = $2 where id = $1", [orderId, ref]);
  });
}

async function refund({ db, payments }, { id, ref, orderId, amountFen }) {
  await payments.refund({ ref, orderId, amountFen });
  await db.run("update payments set status = 'refunded' where id = $1", [id]);
}

/** Carries out the charges and refunds that nobody else is busy with: all of them, or one order's. */
export async function settlePayments(parts, orderId) {
  const { db, clock, log, payments } = parts;
  if (!payments) return;
  const claimed = await db.rows(
    `update payments set busy_until = $2
     where status in ('charging', 'refunding') and busy_until <= $1 and order_id = coalesce($3, order_id) returning *`,
    [clock.now(), addMinutes(clock.now(), 1), orderId],
  );
  for (const payment of claimed) {
    try {
      await (payment.status === 'charging' ? charge : refund)(parts, payment);
    } catch (err) {
      log.error(
        { ...vendorFault(err), orderId: payment.orderId },
        'A payment could not be settled, and will be tried again',
      );
      await db.run('update payments set busy_until = default where id = $1', [payment.id]);
      continue;
    }
    // A charge that was confirmed too late is now a refund.
    if (payment.status === 'charging') await settlePayments(parts, payment.orderId);
  }
}

/** Resolves once the order is paid, however often it is called, and otherwise says why it is not. */
export async function payOrder(parts, id, userId) {
  const { db } = parts;
  await cancelUnpaidOrders(parts, userId);
  await withOrder(db, { id, userId }, async (tx, order) => {
    if (order.status !== 'pending_payment') return;
    checkPaymentsOn(parts);
    await tx.run(
      "insert into payments (order_id, amount_fen, status) values ($1, $2, 'charging') on conflict do nothing",
      [id, order.totalFen],
    );
  });
  await settlePayments(parts, id);

  const order = await db.one(
    "select status, exists (select from payments where order_id = $1 and status = 'charging') as charging from orders where id = $1",
    [id],
  );
  if (isUndone(order)) throw wrongStatus(order);
  if (order.charging)
    throw new Refusal(
      409,
      'payment_pending',
      'The payment is not confirmed yet. Trying again will not charge you twice.',
      '支付结果确认中，重试不会重复扣款',
    );
  if (order.status === 'pending_payment')
    throw new Refusal(409, 'payment_declined', 'The payment was declined. You can try again.', '支付未成功，可以重试');
}
