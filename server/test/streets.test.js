import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runScript } from './support/commands.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();

const road = (
  name,
  coordinates = [
    [121.469, 31.232],
    [121.471, 31.233],
  ],
) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [
      { type: 'Feature', properties: { highway: 'primary', name }, geometry: { type: 'LineString', coordinates } },
    ],
  });

const bring = (name, file) =>
  runScript(api, 'importStreets', ['--datum', 'wgs84', '--name', name, '--credit', `By ${name}`], file);
const namesInTile = async () =>
  (await api.guest.ok.get('/streets/14/13720/6694.pbf')).toString().match(/[A-Z][a-z]+ Road/g);

test('neighbouring files share a tile, and a name imported again is replaced', async () => {
  await bring('East', road('Malt Road'));
  await bring('West', road('Yeast Road'));
  assert.deepEqual(await namesInTile(), ['Malt Road', 'Yeast Road']);
  await bring(
    'East',
    road('Far Road', [
      [116.39, 39.9],
      [116.4, 39.91],
    ]),
  );
  assert.deepEqual(await namesInTile(), ['Yeast Road']);
  assert.deepEqual(
    (await api.guest.ok.get('/streets')).items.map(({ credit }) => credit),
    ['By West', 'By East'],
  );
});

test('a tile with nothing in it is empty, for any origin', async () => {
  const { status, headers } = await api.guest.get('/streets/14/1/1.pbf');
  assert.deepEqual([status, headers.get('access-control-allow-origin')], [204, '*']);
});

test('a bad file is refused with its cause, and the streets stay', async () => {
  const causes = [
    ['{', /not UTF-8 JSON/],
    ['{"features":[]}', /Nothing in the file/],
    [
      road('A', [
        [31.2, 121.4],
        [31.3, 121.5],
      ]),
      /Feature 1.*swapped/,
    ],
  ];
  for (const [file, cause] of causes) {
    const { code, output } = await bring('West', file);
    assert.equal(code, 1);
    assert.match(output, cause);
  }
  assert.deepEqual(await namesInTile(), ['Yeast Road']);
});
