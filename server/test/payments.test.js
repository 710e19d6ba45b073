import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { assertBooksBalance } from './support/books.js';
import { times } from './support/caller.js';
import { addProduct, shopper } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor({ settings: { LOG_LEVEL: 'silent' } });
const { operator, clock, payments, db } = api;
const { charge } = payments;

const wait = (minutes) => api.moveClock(addMinutes(clock.now(), minutes));
const moneyMoved = (id) =>
  api.outbox
    .filter(({ to }) => to === id)
    .map(({ text }) => text)
    .reverse();

async function unpaidOrder() {
  const buyer = await shopper(api);
  const { id } = (await buyer.order(await addProduct(operator))).body;
  return {
    id,
    buyer,
    pay: () => buyer.post(`/orders/${id}/pay`),
    status: async () => (await buyer.ok.get(`/orders/${id}`)).status,
  };
}

test('a declined payment can be tried again, and many taps make one charge', async () => {
  const { id, pay, status } = await unpaidOrder();
  payments.declining = true;
  assert.equal((await pay()).body.error.code, 'payment_declined');
  payments.declining = false;
  await Promise.all(times(8, pay));
  assert.deepEqual(
    [await status(), (await pay()).status, moneyMoved(id)],
    ['paid', 200, ['Declined 3850 fen', 'Charged 3850 fen']],
  );
});

test('a payment confirmed after the order expired leaves it cancelled, and is refunded', async (context) => {
  const { id, pay, status } = await unpaidOrder();
  context.mock.method(payments, 'charge').mock.mockImplementationOnce(async (request) => {
    clock.moveTo(addMinutes(clock.now(), 15));
    assert.equal(await status(), 'cancelled');
    return charge.call(payments, request);
  });
  assert.equal((await pay()).body.error.code, 'order_cancelled');
  assert.deepEqual(moneyMoved(id), ['Charged 3850 fen', 'Refunded 3850 fen']);
  await assertBooksBalance(db, 10);
});

test('a charge whose answer was lost, and a refund that failed, are finished later', async (context) => {
  const { id, pay, status } = await unpaidOrder();
  context.mock
    .method(payments, 'charge')
    .mock.mockImplementationOnce((request) =>
      charge.call(payments, request).then(() => Promise.reject(new Error('Timed out'))),
    );
  assert.equal((await pay()).body.error.code, 'payment_pending');
  await wait(1);
  assert.equal(await status(), 'paid');

  context.mock.method(payments, 'refund').mock.mockImplementationOnce(() => Promise.reject(new Error('Down')));
  await operator.ok.patch(`/admin/orders/${id}`, { status: 'refunded' });
  await wait(1);
  assert.deepEqual(moneyMoved(id), ['Charged 3850 fen', 'Refunded 3850 fen']);
});

test('whatever is ordered, paid, cancelled, refunded or left to expire, stock, points and money add up', async () => {
  const step = fc.record({
    act: fc.constantFrom('order', 'order', 'pay', 'pay', 'decline', 'cancel', 'refund', 'wait'),
    n: fc.nat(999),
  });
  const property = fc.asyncProperty(
    fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), { minLength: 10, maxLength: 16 }),
    async (rounds) => {
      const buyers = await Promise.all(times(3, () => shopper(api, { points: 120 })));
      const products = await Promise.all(
        [{}, { limitPerUser: 3 }, { store: 'points', pointsCost: 25 }].map((facts) => addProduct(operator, facts)),
      );
      const orders = [];

      async function take({ act, n }) {
        const order = orders[n % orders.length];
        if (act === 'wait') return api.guest.post('/dev/clock', { now: addMinutes(clock.now(), n % 17) });
        if (act === 'order' || !order) {
          const buyer = buyers[n % 3];
          const reply = await buyer.order(products[(n >> 2) % 3], 1 + ((n >> 4) % 3));
          if (reply.status === 201) orders.push({ buyer, id: reply.body.id });
          return reply;
        }
        if (act === 'refund') return operator.patch(`/admin/orders/${order.id}`, { status: 'refunded' });
        payments.declining = act === 'decline';
        return order.buyer.post(`/orders/${order.id}/${act === 'cancel' ? 'cancel' : 'pay'}`);
      }

      // The steps of a round race each other.
      for (const round of rounds) {
        for (const { status } of await Promise.all(round.map(take)))
          assert.ok(status < 300 || status === 409, `Answered ${status}`);
        await assertBooksBalance(db, 10);
      }
      await wait(20);
      for (const { buyer, id } of orders) {
        const { status, totalFen } = await buyer.ok.get(`/orders/${id}`);
        const kept = moneyMoved(id)
          .map((text) => text.split(' '))
          .reduce((sum, [verb, fen]) => sum + fen * { Charged: 1, Refunded: -1, Declined: 0 }[verb], 0);
        assert.equal(kept, status === 'paid' ? totalFen : 0);
      }
    },
  );
  await fc.assert(property, { seed: 2310, numRuns: 12, unbiased: true, endOnFailure: true });
});

test('an order goes from paid to shipped to delivered, and no other way', async () => {
  payments.declining = false;
  const { id, buyer, pay } = await unpaidOrder();
  const move = async (status) => (await operator.patch(`/admin/orders/${id}`, { status })).status;
  assert.deepEqual([await move('paid'), await move('shipped')], [422, 409]);
  await pay();
  assert.deepEqual([await move('delivered'), await move('shipped')], [409, 200]);
  assert.match(api.outbox.find(({ to }) => to === buyer.id).text, /^Your order has shipped/);
  assert.deepEqual([(await buyer.post(`/orders/${id}/cancel`)).status, await move('delivered')], [409, 200]);
});
