import { addVenue } from '@hopward/server/test/support/records.js';
import { pinOf } from './support/street.js';
import { expect, expectAccessible, test } from './support/test.js';

const MALT = {
  name: 'Malt & Moon',
  address: '云麦路1号',
  phone: '021-0000 1234 / 0000 5678',
  lat: 31.232344,
  lng: 121.469163,
};
const [LAT, LNG, NAME] = ['31.230415', '121.473701', 'Malt%20%26%20Moon'];

const ON_ANDROID = {
  Amap: `amapuri://route/plan/?sourceApplication=hopward&dlat=${LAT}&dlon=${LNG}&dname=${NAME}&dev=0&t=2`,
  'Baidu Maps': `baidumap://map/direction?destination=name:${NAME}%7Clatlng:${LAT},${LNG}&coord_type=gcj02&mode=walking&src=andr.hopward.hopward`,
  'Tencent Maps': `qqmap://map/routeplan?type=walk&fromcoord=CurrentLocation&to=${NAME}&tocoord=${LAT},${LNG}&referer=hopward`,
  'Google Maps': `https://www.google.com/maps/dir/?api=1&destination=${LAT},${LNG}&travelmode=walking`,
  'Amap in the browser': `https://uri.amap.com/navigation?to=${LNG},${LAT},${NAME}&mode=walk&src=hopward&callnative=1`,
};

const ON_IOS = {
  ...ON_ANDROID,
  Amap: ON_ANDROID.Amap.replace('amapuri://route/plan/', 'iosamap://path'),
  'Baidu Maps': ON_ANDROID['Baidu Maps'].replace('andr.', 'ios.'),
  'Apple Maps': `https://maps.apple.com/?daddr=${LAT},${LNG}&dirflg=w`,
};

async function expectHandoffs(app, urls) {
  for (const [mapsApp, url] of Object.entries(urls)) {
    await app.tap('Navigate to Malt & Moon');
    await app.page.getByRole('switch').uncheck();
    await app.tap(mapsApp);
    await expect(app.handedOff).toHaveText(url);
    await expect(app.page.getByRole('dialog')).toBeHidden();
  }
}

test('from a pin to each maps app on Android', async ({ api, app }) => {
  await addVenue(api.operator, MALT);
  await app.open();
  await pinOf(app, /^Malt/).click();
  await expectAccessible(app.page);
  await expectHandoffs(app, ON_ANDROID);
});

test('from a row to each maps app on iOS, and then in one tap until Settings changes it', async ({ api, app }) => {
  await addVenue(api.operator, MALT);
  await app.open('/', { phone: 'ios' });
  await app.tap('List');
  await expectHandoffs(app, ON_IOS);

  await app.tap(/^Navigate to/);
  await app.tap('Baidu Maps');
  await app.page.reload();
  await pinOf(app, /^Malt/).click();
  await app.tap(/^Navigate to/);
  await expect(app.handedOff).toHaveText(ON_IOS['Baidu Maps']);

  await app.tab('Me').click();
  await app.tap('Settings');
  await app.tap(/^Maps app/);
  await app.radio('Apple Maps').click();
  await app.tap('Back');
  await app.tab('Map').click();
  await app.tap(/^Navigate to/);
  await expect(app.handedOff).toHaveText(ON_IOS['Apple Maps']);
});

test('a link opens a venue, which can be rung, copied and shown to a driver with no maps app', async ({
  api,
  newPhone,
}) => {
  const { id } = await addVenue(api.operator, { ...MALT, hours: '18:00-02:00' });
  const app = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  await app.open(`/venues/${id}`, { phone: 'bare' });
  await app.tap(/^Today/);
  await expect(app.text('18:00–02:00')).toHaveCount(7);
  await expectAccessible(app.page);
  await app.tap('Call');
  await expect(app.handedOff).toHaveText('tel:02100001234');
  await app.tap('Copy address');
  await expect(app.toast).toContainText('Address copied');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('上海 云麦路1号 Malt & Moon');

  await app.tap('Navigate');
  await expect(app.button(/Amap|Maps/)).toHaveText([/Amap in the browser/]);
  await app.button('Amap in the browser').hover();
  await expectAccessible(app.page);
  await app.tap('Show the driver');
  await expect(app.text('师傅，请带我去')).toBeVisible();
});
