import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tally, times } from './support/caller.js';
import { addProduct, ADDRESS, shopper } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { operator } = api;
const servers = [api, await api.addServer()];
const stockOf = async ({ id }) => (await operator.ok.get(`/admin/products/${id}`)).stock;

test('sixty tries at once for ten units, over two servers, sell ten', async () => {
  const product = await addProduct(operator);
  const buyers = await Promise.all(times(60, () => shopper(api)));
  assert.deepEqual(await tally(buyers.map((buyer, i) => buyer.order(product, 1, { server: servers[i % 2] }))), {
    201: 10,
    409: 50,
  });
  assert.equal(await stockOf(product), 0);
});

test('the limit per user holds when raced and when split over lines, and a cancelled order frees it', async () => {
  const product = await addProduct(operator, { limitPerUser: 2 });
  const buyer = await shopper(api);
  const split = await buyer.post('/orders', {
    items: times(3, () => ({ productId: product.id, qty: 1 })),
    addressId: buyer.addressId,
  });
  assert.equal(split.body.error.code, 'limit_per_user');
  assert.deepEqual(await tally(times(10, (i) => buyer.order(product, 1, { server: servers[i % 2] }))), {
    201: 2,
    409: 8,
  });
  await buyer.ok.post(`/orders/${(await buyer.ok.get('/orders')).items[0].id}/cancel`);
  assert.equal((await buyer.order(product)).status, 201);
});

test('a repeated key makes one order, priced by the server, and a different order cannot reuse it', async () => {
  const product = await addProduct(operator);
  const buyer = await shopper(api);
  const replies = await Promise.all(times(6, (i) => buyer.order(product, 2, { server: servers[i % 2], key: 'tap' })));
  assert.deepEqual(
    [new Set(replies.map(({ body }) => body.id)).size, replies[0].body.totalFen, await stockOf(product)],
    [1, 7700, 8],
  );
  assert.equal((await buyer.order(product, 3, { key: 'tap' })).status, 409);
});

test('redeeming takes points and stock together, and cancelling gives both back once', async () => {
  const product = await addProduct(operator, { store: 'points', pointsCost: 50 });
  const buyer = await shopper(api, { points: 70 });
  const standing = async () => [(await buyer.ok.get('/me')).points, await stockOf(product)];
  const atOldPrice = { items: [{ productId: product.id }], addressId: buyer.addressId, totalPoints: 5 };
  assert.equal((await buyer.post('/orders', atOldPrice)).body.error.code, 'price_changed');
  assert.deepEqual(await tally(times(4, () => buyer.order(product))), { 201: 1, 409: 3 });
  assert.deepEqual(await standing(), [20, 9]);
  const [{ id, status }] = (await buyer.ok.get('/orders')).items;
  await Promise.all(times(4, () => buyer.ok.post(`/orders/${id}/cancel`)));
  assert.deepEqual([status, ...(await standing())], ['paid', 70, 10]);
});

test("an operator's edit never overwrites a sale made meanwhile", async () => {
  const product = await addProduct(operator);
  await (await shopper(api)).order(product, 3);
  const edit = (change) => operator.put(`/admin/products/${product.id}`, { ...product, ...change });
  assert.equal((await edit({ title: 'Renamed' })).body.stock, 7);
  assert.equal((await edit({ stockChange: 5 })).body.stock, 12);
  assert.equal((await edit({ stockChange: -13 })).status, 422);
});

test('each refusal says why and leaves the cart as it was; revoking membership takes those goods out', async () => {
  const [plain, rare, prize] = await Promise.all(
    [{}, { store: 'members' }, { store: 'points', pointsCost: 5 }].map((facts) => addProduct(operator, facts)),
  );
  const [member, stranger] = [await shopper(api, { isMember: true }), await shopper(api)];
  for (const { id } of [plain, rare]) await member.ok.put(`/cart/${id}`, { qty: 1 });
  const inCart = async () => (await member.ok.get('/cart')).items.map(({ id }) => id);
  const refusal = async (lines, addressId = member.addressId) =>
    (await member.post('/orders', { items: lines.map(([{ id }, qty]) => ({ productId: id, qty })), addressId })).body
      .error;

  assert.equal(
    (
      await refusal([
        [plain, 1],
        [rare, 11],
      ])
    ).message,
    'Only 10 left of Dubbel',
  );
  assert.match(
    (
      await refusal([
        [plain, 1],
        [prize, 1],
      ])
    ).fields.items,
    /money or in points/,
  );
  assert.equal((await refusal([[plain, 1]], stranger.addressId)).code, 'no_such_address');
  assert.deepEqual([await inCart(), await stockOf(plain)], [[plain.id, rare.id], 10]);

  await operator.ok.patch(`/admin/users/${member.id}`, { isMember: false });
  assert.deepEqual(await inCart(), [plain.id]);
  assert.deepEqual(
    await tally([
      member.order(rare),
      member.put(`/cart/${rare.id}`, {}),
      member.get(`/products/${rare.id}`),
      member.get('/products?store=members'),
    ]),
    { 403: 4 },
  );
  await member.order(plain);
  assert.deepEqual(await inCart(), []);
});

test('one address is always the default, and an order keeps its own copy', async () => {
  const buyer = await shopper(api);
  const { body: order } = await buyer.order(await addProduct(operator));
  const defaults = async () =>
    (await buyer.ok.get('/addresses')).items.filter(({ isDefault }) => isDefault).map(({ id }) => id);
  const office = await buyer.ok.post('/addresses', { ...ADDRESS, line: 'Office', isDefault: true });
  assert.deepEqual(await defaults(), [office.id]);
  await buyer.ok.delete(`/addresses/${office.id}`);
  assert.deepEqual(await defaults(), [buyer.addressId]);
  await buyer.ok.delete(`/addresses/${buyer.addressId}`);
  assert.deepEqual((await buyer.ok.get(`/orders/${order.id}`)).address, { ...ADDRESS, phone: '+8613800138000' });
});
