import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MAPS_APPS } from '@hopward/common/handoff';
import { PALETTES } from '@hopward/common/palette';
import { importStreets } from '@hopward/server/features/streets/streets.js';
import sharp from 'sharp';
import { npx, PHONE_BUILD } from './support/builds.js';
import { STANDING } from './support/phone.js';
import { venueAt } from './support/street.js';
import { expect, test } from './support/test.js';

test('the iOS and Android bundles are exported with nothing from dev/ in them', () => {
  const { fileMetadata } = JSON.parse(readFileSync(join(PHONE_BUILD, 'metadata.json')));
  for (const platform of ['ios', 'android']) {
    const path = join(PHONE_BUILD, fileMetadata[platform].bundle);
    expect(statSync(path).size).toBeGreaterThan(1e6);
    expect(readFileSync(path, 'latin1').match(/hopward\.test|dev\.switches/)).toBeNull();
  }
});

test('the phone’s copy of the map draws streets and pins from file://', async ({ api, newPage }) => {
  const { id } = await venueAt(api, 200, 0, { name: 'Cask' });
  const lake = {
    properties: { natural: 'water' },
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [121.4, 31.2],
          [121.5, 31.2],
          [121.5, 31.25],
          [121.4, 31.25],
          [121.4, 31.2],
        ],
      ],
    },
  };
  await importStreets(api.db, Buffer.from(JSON.stringify({ features: [lake] })), {
    name: 'Lake',
    credit: '<i>Ours</i>',
    datum: 'wgs84',
  });
  const props = {
    scheme: 'light',
    language: 'en',
    words: {
      map: 'Map',
      you: 'You',
      types: { bar: 'Bar' },
      states: { unknown: 'hours unknown' },
      units: { m: 'm', km: 'km' },
    },
    apiUrl: api.url,
    streets: (await api.guest.ok.get('/streets')).items,
    origin: STANDING,
    radius: 5,
    at: Date.now(),
    frame: { key: 1, shows: 'nearest', settled: true },
    padding: { top: 80, bottom: 180 },
    pinsVersion: 1,
  };
  const answers = { loadPins: await api.guest.ok.get(`/venues/pins?${new URLSearchParams(STANDING)}`) };

  const page = await newPage();
  await page.addInitScript(
    ([initialProps, results]) => {
      window.calls = [];
      window.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
        postMessage(message) {
          const { type, data } = JSON.parse(message);
          if (type !== '$$native_action') return;
          window.calls.push([data.actionId, ...data.args]);
          const detail = { type: '$$native_action_result', data: { ...data, result: results[data.actionId] } };
          setTimeout(() => dispatchEvent(new CustomEvent('$$dom_event', { detail })));
        },
      };
    },
    [{ props, names: ['loadPins', 'recallCamera', 'onMove', 'onPick', 'onStatus'] }, answers],
  );
  const folder = join(PHONE_BUILD, 'www.bundle');
  await page.goto(
    pathToFileURL(
      join(
        folder,
        readdirSync(folder).find((name) => name.endsWith('.html')),
      ),
    ).href,
  );

  await page.getByRole('button', { name: 'Cask, Bar, hours unknown' }).click();
  await expect.poll(() => page.evaluate(() => window.calls)).toContainEqual(['onPick', [id]]);
  await expect(page.getByText('<i>Ours</i>')).toBeVisible();
  async function cornerColour() {
    const pixel = await sharp(await page.screenshot({ clip: { x: 5, y: 5, width: 1, height: 1 } }))
      .removeAlpha()
      .raw()
      .toBuffer();
    return `#${pixel.toString('hex').toUpperCase()}`;
  }
  await expect.poll(cornerColour).toBe(PALETTES.light.map.water);
});

test('the native config declares each maps app, and asks for no more than the app uses', async () => {
  const { ios, android } = JSON.parse(await npx('expo config mobile --type introspect --json'))._internal.modResults;
  const { manifest } = android.manifest;
  const probed = (platform) =>
    expect.arrayContaining(Object.values(MAPS_APPS).flatMap(({ probe }) => probe?.[platform]?.split(':')[0] ?? []));

  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(probed('ios'));
  expect(manifest.queries.flatMap(({ intent }) => intent).map(({ data }) => data[0].$['android:scheme'])).toEqual(
    probed('android'),
  );
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hopward');

  const reasons = Object.keys(ios.infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
  expect(reasons.map((key) => key.slice(2, -16)).sort()).toEqual([
    'Camera',
    'Contacts',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
