import { addBeer, addProduct, shopper } from '@hopward/server/test/support/records.js';
import { expect, expectAccessible, fillIn, press, test } from './support/test.js';

const stockOf = async (api, { id }) => (await api.guest.ok.get(`/products/${id}`)).stock;

test('acceptance 7: with 20 points, redeeming for 50 shows "Not enough points" and changes nothing', async ({
  api,
  app,
  desk,
}) => {
  const product = await addProduct(api.operator, { store: 'points', pointsCost: 50 });
  const buyer = await shopper(api, { points: 20 });
  const standing = async () => [(await buyer.ok.get('/me')).points, await stockOf(api, product)];
  await app.open('/shop', { as: buyer });
  await app.tab('Points mall').click();
  await app.tap(/^Dubbel/);
  await app.tap('Redeem');
  await expect(app.toast).toContainText('Not enough points');
  expect(await standing()).toEqual([20, 10]);

  await desk.goto(`/console/people/${buyer.id}`);
  await fillIn(desk, { Change: '35' });
  await press(desk, 'Adjust points');
  await expect(desk.getByRole('heading', { name: '55 points' })).toBeVisible();
  await app.tap('Redeem');
  await expect(app.radio(/云麦路/)).toBeChecked();
  await app.tap('Pay 50 points');
  await expect(app.heading('Preparing to ship')).toBeVisible();
  expect(await standing()).toEqual([5, 9]);
  await app.tap('Cancel order');
  await app.confirm('Cancel order');
  await expect.poll(standing).toEqual([55, 10]);
});

test('acceptance 8: an order left unpaid for 15 minutes is cancelled, and its stock restored', async ({ api, app }) => {
  const product = await addProduct(api.operator);
  const buyer = await shopper(api);
  const { body: order } = await buyer.order(product, 3);
  await app.open(`/orders/${order.id}`, { as: buyer });
  await expect(app.text(/^1[45]:\d\d left to pay/)).toBeVisible();
  await api.moveClock(Date.parse(order.createdAt) + 14 * 60_000);
  expect(await stockOf(api, product)).toBe(7);
  await api.moveClock(Date.parse(order.createdAt) + 15 * 60_000);
  expect(await stockOf(api, product)).toBe(10);
  await expect(app.heading('Cancelled')).toBeVisible();
});

test('acceptance 9: a non-member sees a locked notice in the Members store, and no buy button', async ({
  api,
  app,
  desk,
}) => {
  await addProduct(api.operator, { store: 'members' });
  const user = await api.signIn();
  await app.open('/shop', { as: user });
  await app.tab('Members store').click();
  await expect(app.text('For members only')).toBeVisible();
  await expect(app.button(/Dubbel|Add to cart|Buy/)).toHaveCount(0);

  await desk.goto(`/console/people/${user.id}`);
  await press(desk, 'Grant membership');
  await expect(desk.getByRole('button', { name: 'Revoke membership' })).toBeVisible();
  await app.tab('Import store').click();
  await app.tab('Members store').click();
  await expect(app.button(/^Dubbel/)).toBeVisible();
});

test('from a new product, through Buy, the cart, a new address and a declined payment, to delivery', async ({
  api,
  app,
  desk,
}) => {
  const beer = await addBeer(api.operator);
  await desk.goto('/console/products/new');
  await desk.getByLabel('Store').selectOption('import');
  await fillIn(desk, { Title: 'Dubbel', 'Price (¥)': '38.5', Stock: '5', Beer: 'night' });
  await press(desk, 'Night Ferry, Slow Boat');
  await press(desk, 'Save');
  await expect(desk.getByRole('cell', { name: '¥38.50' })).toBeVisible();

  await app.open(`/beers/${beer.id}`, { as: await api.signIn() });
  await app.tap('Buy');
  await app.tap('Add to cart');
  await app.tap('Cart, 1 in it');
  await app.tap('One more Dubbel');
  await app.tap('Checkout · ¥77');
  await app.tap('New address');
  await app.field('Recipient').fill('李梅');
  await app.field('Phone number').fill('138');
  await app.field(/^Province/).fill('上海市');
  await app.field(/^Street/).fill('云麦路1号');
  await app.tap('Save');
  await expect(app.text('Not a valid phone number')).toBeVisible();
  await app.field('Phone number').fill('138 0013 8000');
  await app.tap('Save');
  await expect(app.radio(/云麦路1号/)).toBeChecked();
  await expectAccessible(app.page);

  api.payments.declining = true;
  await app.tap('Pay ¥77');
  await expect(app.toast).toContainText('declined');
  await expect(app.heading('Awaiting payment')).toBeVisible();
  api.payments.declining = false;
  await app.tap('Pay ¥77');
  await expect(app.heading('Preparing to ship')).toBeVisible();

  await desk.goto('/console/orders');
  await expect(desk.getByRole('row', { name: /2 × Dubbel.*云麦路1号/ })).toBeVisible();
  await press(desk, 'Ship');
  await expect(desk.getByText('No orders here.')).toBeVisible();
  await press(desk, 'Shipped');
  await press(desk, 'Mark delivered');
  await expect(desk.getByText('Marked as delivered')).toBeVisible();
  await app.page.reload();
  await expect(app.heading('Delivered')).toBeVisible();
});

test('paying again after a lost reply makes one order and one charge', async ({ api, app }) => {
  const buyer = await shopper(api);
  await buyer.ok.put(`/cart/${(await addProduct(api.operator)).id}`, { qty: 2 });
  await app.open('/checkout', { as: buyer });
  await expect(app.radio(/云麦路/)).toBeChecked();
  await app.page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Pay ¥77');
  await expect(app.toast).toContainText("Couldn't reach Hopward");
  await app.tap('Pay ¥77');
  await expect(app.heading('Preparing to ship')).toBeVisible();
  expect([(await buyer.ok.get('/orders')).items.length, api.outbox.map(({ text }) => text)]).toEqual([
    1,
    ['Charged 7700 fen'],
  ]);
});
