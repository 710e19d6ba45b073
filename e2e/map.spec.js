import { offsetBy } from '@hopward/common/distance';
import { addVenues } from '@hopward/server/features/venues/facts.js';
import { times } from '@hopward/server/test/support/caller.js';
import { addVenue } from '@hopward/server/test/support/records.js';
import { STANDING } from './support/phone.js';
import { FRIDAY_2310, pinOf, rowsOf, venueAt } from './support/street.js';
import { expect, expectAccessible, setClocks, test } from './support/test.js';

test('acceptance 6: without location, the city picker appears and the picked city’s venues show', async ({
  api,
  app,
}) => {
  await addVenue(api.operator, { name: '远郊酒馆', city: '成都', lat: 30.55, lng: 104.0633 });
  await app.open('/', { location: 'denied' });
  await expect(app.heading('Pick a city')).toBeVisible();
  await expectAccessible(app.page);
  await app.field(/^City/).fill('cheng du');
  await app.tap(/^Chengdu/);
  await expect(pinOf(app, /^远郊酒馆/)).toBeInViewport();

  await app.page.reload();
  await app.tap('List');
  await expect(rowsOf(app)).toContainText(['12.2 km from Chengdu centre']);
});

test('the age gate comes first, then the reason, and a fix that never comes ends in the city picker', async ({
  app,
}) => {
  await app.page.clock.install();
  await app.open('/', { fresh: true, location: 'hang' });
  await app.tap('No, not yet');
  await expect(app.text(/for adults only/)).toBeVisible();
  await app.tap('Back');
  await expectAccessible(app.page);
  await app.tap("Yes, I'm 18 or older");
  await expectAccessible(app.page);
  await app.tap('Use my location');
  await expect(app.button('Finding you…')).toBeVisible();
  await app.page.clock.fastForward(8000);
  await expect(app.text("Couldn't get your position just now.")).toBeVisible();
});

test('at 23:10 the list says who is still pouring, filters, and keeps up with the clock', async ({ api, app }) => {
  await venueAt(api, 100, 0, { name: 'Shut', type: 'shop', hours: 'Mo-Su 10:00-22:00' });
  await venueAt(api, 0, 200, { name: 'Soon', hours: 'Mo-Su 17:00-23:40' });
  await venueAt(api, -300, 0, { name: '麦浪', nameEn: 'Late', hours: 'Fr 18:00-02:00' });
  await venueAt(api, 0, -998, { name: 'Far', hours: 'Mo-Su 17:00-23:20' });
  await venueAt(api, 2500, 0, { name: 'Always', type: 'shop', hours: '24/7' });
  await venueAt(api, 3000, 0, { name: 'Unknown' });
  await setClocks(api, app, FRIDAY_2310);
  await app.open();
  await app.tap('List');
  await expect(rowsOf(app)).toContainText([
    'Closed · opens Sat 10:00',
    'Closes in 30 min',
    'Open · until 02:00',
    'Closes before you arrive',
    'Open 24 hours',
    'Hours unknown',
  ]);
  await expect(rowsOf(app).nth(2)).toHaveAccessibleName('麦浪, Late, Bar, 300 m, ~5 min walk, Open · until 02:00');
  await expectAccessible(app.page);

  await app.checkbox('Open now').click();
  await expect(app.text('4 places within 5 km')).toBeVisible();
  await app.checkbox('Bar').click();
  await expect(rowsOf(app)).toHaveText([/Soon/, /麦浪/, /Far/]);

  await app.tap('Later');
  await app.radio('01:00').click();
  await expect(rowsOf(app)).toHaveText([/麦浪/]);
  await setClocks(api, app, '2027-01-02T01:30:00+08:00');
  await expect(rowsOf(app)).toHaveText([/Closes in 30 min/]);

  await app.page.reload();
  await expect(app.checkbox('Bar')).toBeChecked();
});

test('in Chinese, the opening lines read as listings print them', async ({ api, newPhone }) => {
  await venueAt(api, 100, 0, { hours: 'Fr 18:00-02:00' });
  await venueAt(api, 200, 0, { hours: '23:30-05:00' });
  const app = await newPhone({ locale: 'zh-CN', colorScheme: 'dark' });
  await setClocks(api, app, FRIDAY_2310);
  await app.open();
  await app.tap('列表');
  await expect(rowsOf(app)).toContainText(['营业中 · 至次日 02:00', '休息中 · 23:30 营业']);
  await expectAccessible(app.page);
});

test('an empty result names the filter that emptied it, and one tap helps', async ({ api, app }) => {
  await venueAt(api, 100, 0, { name: 'Shut', hours: '10:00-11:00' });
  await venueAt(api, 12_000, 0, { name: 'Outpost', hours: '24/7' });
  await setClocks(api, app, FRIDAY_2310);
  await app.open();
  await app.checkbox('Open now').click();
  await expect(app.text('Nothing open within 5 km')).toBeVisible();
  await app.tap('Widen to 20 km');
  await expect(pinOf(app, 'Outpost, Bar, open')).toBeInViewport();
  await app.checkbox('Beer shop').click();
  await expect(app.text('No beer shop within 20 km')).toBeVisible();
  await app.tap('Show every type');
  await expect(app.text('1 place within 20 km')).toBeVisible();
});

test('a cluster zooms, venues in one mall open as a list, and a pan can move the search', async ({ api, app }) => {
  for (const name of ['Floor 1', 'Floor 2']) await venueAt(api, 0, 300, { name });
  await venueAt(api, 100, 300, { name: 'Next door' });
  await venueAt(api, 0, -3000, { name: 'Across town' });
  await app.open();
  await expect(pinOf(app, /^Across town/)).toBeInViewport();
  await pinOf(app, '3 places').click();
  await pinOf(app, '2 places').click();
  await expect(app.button(/^Navigate to Floor/)).toHaveCount(2);
  await app.tap('Close');
  await expect(app.page.getByRole('dialog')).toBeHidden();

  const { mouse } = app.page;
  await mouse.move(30, 200);
  await mouse.down();
  await mouse.move(340, 560, { steps: 4 });
  await mouse.up();
  await app.tap('Search this area');
  await app.tap('List');
  await expect(rowsOf(app).first()).toContainText('from map centre');
});

test('every venue is on the map, and the list scrolls on and keeps its place', async ({ api, app }) => {
  await addVenues(
    api.db,
    times(60, (i) => ({
      name: `Bar ${i + 1}`,
      type: 'bar',
      city: '上海',
      lat: STANDING.lat + 0.02 + i * 1e-5,
      lng: STANDING.lng,
    })),
  );
  await app.open();
  await expect(pinOf(app, '60 places')).toBeVisible();
  await app.tap('List');
  const last = app.button(/^Bar 60,/);
  await expect(async () => {
    await app.page.getByTestId('venue-list').evaluate((list) => list.scrollBy(0, 9000));
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await last.click();
  await app.tap('Back');
  await app.tap('Map');
  await app.tap('List');
  await expect(last).toBeInViewport();
});

test('without WebGL the list shows, and says why', async ({ api, app }) => {
  await venueAt(api, 100, 0);
  await app.page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.open();
  await expect(app.text(/can't draw the map/)).toBeVisible();
  await expect(rowsOf(app)).toHaveCount(1);
});

test('a restart without a network still shows the last list, which filters, and Navigate works', async ({
  api,
  app,
}) => {
  await venueAt(api, 100, 0, { name: 'Shut', hours: '10:00-11:00' });
  await venueAt(api, 200, 0, { name: 'Late', hours: 'Fr 18:00-02:00', address: '云麦路1号' });
  await setClocks(api, app, FRIDAY_2310);
  await app.open();
  await expect(app.text('2 places within 5 km')).toBeVisible();
  // The newest answer on the phone is then an empty one.
  await app.checkbox('Beer shop').click();
  await app.tap('Show every type');
  await app.page.waitForFunction(() => localStorage['hopward.cache']?.includes('"type":"shop"'));
  await app.goOffline();
  await app.page.reload();

  await expect(app.text(/^You're offline/)).toBeVisible();
  await app.tap('List');
  await app.tap(/^Search radius/);
  await app.radio('2 km').click();
  await expect(rowsOf(app)).toHaveCount(2);
  await app.checkbox('Open now').click();
  await expect(rowsOf(app)).toHaveText([/Open · until 02:00/]);
  await rowsOf(app).click();
  await expect(app.text('上海 云麦路1号')).toBeVisible();
  await app.tap('Navigate');
  await app.tap('Amap');
  await expect(app.handedOff).toContainText('dname=Late');
});

test('when the server fails, the old results stay and can be fetched again', async ({ api, app }) => {
  await venueAt(api, 100, 0);
  await app.open();
  await expect(pinOf(app, /^麦浪/)).toBeVisible();
  await app.page.route(`${api.url}/**`, (route) => route.abort());
  await app.checkbox('Bar').click();
  await expect(app.text("Couldn't update the places.")).toBeVisible();
  await expect(pinOf(app, /^麦浪/)).toBeVisible();
  await app.goOnline();
  await app.tap('Try again');
  await expect(app.text('1 place within 5 km')).toBeVisible();
});

test('distances follow someone who keeps walking', async ({ api, newPhone }) => {
  await venueAt(api, 0, 900);
  const at = (north) => ({ latitude: offsetBy(STANDING, 0, north).lat, longitude: STANDING.lng });
  const app = await newPhone({ permissions: ['geolocation'], geolocation: at(0) });
  await app.page.clock.install();
  await app.open();
  await app.tap('List');
  await expect(rowsOf(app)).toContainText('900 m');
  await app.page.context().setGeolocation(at(700));
  await app.page.clock.fastForward(60_000);
  await expect(rowsOf(app)).toContainText('200 m');
});
