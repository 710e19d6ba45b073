import { addBeer, addTasting, beerScores, shopper } from '@hopward/server/test/support/records.js';
import { expect, fillIn, press, test } from './support/test.js';

test('acceptance 11: a selected applicant who has not reviewed by the deadline has lapsed', async ({
  api,
  app,
  desk,
}) => {
  const tasting = await addTasting(api);
  await app.open('/shop', { as: await shopper(api, { nickname: 'Mei' }) });
  await app.tap(/^Tastings/);
  await app.tap(/^Winter stout/);
  await app.tap('Apply');
  await app.field('Why you?').fill('I like stout');
  await expect(app.radio(/云麦路/)).toBeChecked();
  await app.tap('Send application');
  await expect(app.text('Applied')).toBeVisible();

  await desk.goto(`/console/tastings/${tasting.id}`);
  await desk.getByLabel('Mei').check();
  await press(desk, 'Confirm the winners');
  await expect(desk.getByRole('cell', { name: 'Selected' })).toBeVisible();
  await app.open('/my-tastings');
  await expect(app.text('Selected')).toBeVisible();

  await api.moveClock(tasting.reviewDeadline);
  await app.page.reload();
  await expect(app.text('Lapsed')).toBeVisible();
});

test('an operator sets up a tasting, and its winner sees the free delivery and reviews the beer', async ({
  api,
  app,
  desk,
}) => {
  const beer = await addBeer(api.operator);
  await desk.goto('/console/tastings/new');
  await fillIn(desk, {
    Title: 'Spring',
    Slots: '1',
    'Applications open': '2020-01-01T10:00',
    'Applications close': '2098-01-01T10:00',
    'Review deadline': '2099-01-01T10:00',
    Beer: 'ferry',
  });
  await press(desk, 'Night Ferry, Slow Boat');
  await press(desk, 'Save');
  await expect(desk.getByRole('cell', { name: '2098-01-01 10:00' })).toBeVisible();

  const winner = await shopper(api);
  const [{ id }] = (await winner.ok.get('/tastings')).items;
  await winner.ok.post(`/beers/${beer.id}/reviews`, beerScores(3));
  await winner.ok.post(`/tastings/${id}/applications`, { addressId: winner.addressId });
  await api.operator.ok.post(`/admin/tastings/${id}/winners`, { userIds: [winner.id] });
  await app.open(`/tastings/${id}`, { as: winner });
  await app.tap('Your delivery');
  await expect(app.text('Free')).toHaveCount(2);
  await app.tap('Back');
  await app.tap('Write the tasting review');
  await app.tap('Save');
  await expect(app.text('Reviewed')).toBeVisible();
});
