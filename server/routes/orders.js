import { optional, text } from '@hopward/common/fields';
import { orderRequest } from '@hopward/common/schemas/shop';
import { cancelOrder, cancelUnpaidOrders } from '../features/shop/lifecycle.js';
import { ordersOf, placeOrder, readOrder } from '../features/shop/orders.js';
import { payOrder, settlePayments } from '../features/shop/payments.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const keyedRequest = orderRequest.extend({ idempotencyKey: optional(text({ max: 200 })) });

export function orderRoutes(parts) {
  const { db, clock } = parts;
  const router = createRouter().use('/orders', signedIn);

  // The phone counts down from `secondsToPay`, since its own clock may be wrong.
  const timed = (order) => ({
    ...order,
    secondsToPay: order.status === 'pending_payment' ? Math.ceil((order.payBy - clock.now()) / 1000) : null,
  });

  /** A handler that does `work(id, userId)` and answers with the order as it then stands. */
  const thenOrder = (work) => async (req, res) => {
    await work(req.params.id, req.user.id);
    res.json(timed(await readOrder(db, req.params.id, req.user.id)));
  };

  async function cancel(id, userId) {
    await cancelOrder(parts, id, userId);
    await settlePayments(parts, id);
  }

  router.get('/orders', async (req, res) => res.json(await ordersOf(db, req.user.id, valid(pageQuery, req.query))));

  router.post('/orders', async (req, res) => {
    const request = valid(keyedRequest, { ...req.body, idempotencyKey: req.get('Idempotency-Key') });
    res.status(201).json(timed(await placeOrder(parts, req.user.id, request)));
  });

  router.get(
    '/orders/:id',
    thenOrder((id, userId) => cancelUnpaidOrders(parts, userId)),
  );
  router.post(
    '/orders/:id/pay',
    thenOrder((id, userId) => payOrder(parts, id, userId)),
  );
  router.post('/orders/:id/cancel', thenOrder(cancel));

  return router;
}
