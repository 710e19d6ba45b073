import { addBeer, beerScores } from '@hopward/server/test/support/records.js';
import { pinOf, venueAt } from './support/street.js';
import { expect, expectAccessible, fillIn, press, test } from './support/test.js';

test('acceptance 2: a check-in gives 5 points and a streak of 1, and a second tap is refused', async ({ api, app }) => {
  await app.open('/discover', { as: await api.signIn() });
  await expect(app.text('0 points')).toBeVisible();
  await app.tap('Check in');
  await expect(app.text('5 points')).toBeVisible();
  await expect(app.text('1-day streak')).toBeVisible();
  await app.tap('Check in');
  await expect(app.toast).toContainText('Already checked in');
  await app.tab('Me').click();
  await app.tap('Points');
  await expect(app.text('+5')).toBeVisible();
});

test('acceptance 3: scanning 6901234567892 opens its beer', async ({ api, app }) => {
  await addBeer(api.operator, { barcodes: ['6901234567892'] });
  await app.open('/discover');
  await app.tap('Scan a barcode');
  await app.tap('Hold up a catalogue beer');
  await expect(app.heading('Night Ferry')).toBeVisible();
});

test('acceptance 4: an unknown barcode becomes a pending beer that only its suggester sees', async ({
  api,
  app,
  desk,
}) => {
  await app.open('/scan', { as: await api.signIn() });
  await app.tap('Hold up a beer known elsewhere');
  await expect(app.field('Brewery')).toHaveValue('云岭酿造');
  await app.field('Name').fill(' ');
  await app.tap('Confirm suggestion');
  await expect(app.text('Required')).toBeVisible();
  await app.field('Name').fill('山雾小麦');
  await app.tap('Confirm suggestion');
  await expect(app.heading('山雾小麦')).toBeVisible();
  await expect(app.text(/^Pending/)).toBeVisible();

  const foundByOthers = async () => (await api.operator.ok.get('/beers?q=小麦')).items.length;
  expect(await foundByOthers()).toBe(0);
  await desk.goto('/console/suggestions');
  await press(desk, 'Approve');
  await expect.poll(foundByOthers).toBe(1);
});

test('acceptance 5: reviewing a beer again leaves one review, and the average follows', async ({ api, app }) => {
  const { id } = await addBeer(api.operator);
  const drinker = await api.signIn();
  await drinker.ok.post(`/beers/${id}/reviews`, beerScores(3));
  await app.open(`/beers/${id}`, { as: drinker });
  await app.tap('Review');
  await app.radio('Overall, 5 out of 5').click();
  await app.tap('Save');
  await expect(app.page.getByRole('img', { name: 'Overall, 5.0 out of 5' })).toBeVisible();
  await expect(app.text('1 review')).toBeVisible();
  await app.checkbox('Like, 0 so far').click();
  await expect(app.checkbox('Like, 1 so far')).toBeChecked();
  await expectAccessible(app.page);
});

test('without the camera a code is typed, and a wrong one is named', async ({ api, app }) => {
  await addBeer(api.operator, { barcodes: ['6901234567892'] });
  await app.open('/scan', { camera: 'denied' });
  await expect(app.text("Hopward can't use the camera")).toBeVisible();
  await app.field('Barcode number').fill('6901234567890');
  await app.tap('Look up');
  await expect(app.text('Not a valid barcode')).toBeVisible();
  await app.field('Barcode number').fill('6 901234 567892');
  await app.tap('Look up');
  await expect(app.heading('Night Ferry')).toBeVisible();
});

test('a beer is found, reported on tap, and followed to the map', async ({ api, app }) => {
  const { id } = await venueAt(api, 300, 0, { name: 'Cask' });
  await venueAt(api, -300, 0, { name: 'Dry' });
  await addBeer(api.operator, { name: '燕麦世涛', style: 'Stout', abv: 5 });
  await addBeer(api.operator, { name: '帝国世涛', style: 'Stout', abv: 11 });
  await app.open('/', { as: await api.signIn() });
  await expect(app.text('2 places within 5 km')).toBeVisible();
  await app.open(`/venues/${id}`);
  await app.tap('Report a beer');
  await app.field(/^Search/).fill('世涛');
  await app.tap('ABV');
  await app.radio('> 8%').click();
  await expect(app.button(/世涛/)).toHaveCount(1);
  await app.tap(/^帝国世涛/);
  await app.tap("It's on tap here");
  await app.tap(/Seen just now/);
  await expect(app.button(/^Cask, Bar, 300 m/)).toBeVisible();
  await app.tap('Show on the map');
  await expect(app.text('1 place within 50 km')).toBeVisible();
  await expect(pinOf(app, /^Cask/)).toBeVisible();
  await expect(app.page.locator('.maplibregl-ctrl-scale')).toHaveText(/^100\sm$/);
});

test('an operator imports beers and writes a daily pick, which stays readable offline after a restart', async ({
  app,
  desk,
}) => {
  await desk.goto('/console/beers/import');
  await desk
    .getByLabel('File')
    .setInputFiles({ name: 'beers.csv', mimeType: 'text/csv', buffer: Buffer.from('name,brewery\nDock Porter,Quay') });
  await press(desk, 'Check the file');
  await press(desk, 'Import');
  await expect(desk.getByText('Added 1')).toBeVisible();
  await desk.goto('/console/articles/new');
  await desk.getByLabel('Kind').selectOption('daily_pick');
  await fillIn(desk, { Title: 'By the water', Text: 'Brewed for dockers.', Beer: 'dock' });
  await press(desk, 'Dock Porter, Quay');
  await press(desk, 'Save');
  await expect(desk.getByRole('link', { name: 'By the water' })).toBeVisible();

  await app.open('/discover');
  for (const pass of ['online', 'offline']) {
    await app.tap(/By the water/);
    await app.tap(/^Dock Porter/);
    await expect(app.heading('Dock Porter'), pass).toBeVisible();
    await app.page.waitForFunction(() => localStorage['hopward.cache']?.includes('myReview'));
    await app.goOffline();
    await app.open('/discover');
  }
});
