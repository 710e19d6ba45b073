import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toWgs84 } from '../src/datum.js';
import { metresBetween } from '../src/distance.js';
import { handoffUrl, MAPS_APPS } from '../src/handoff.js';
import { cases } from './cases.js';

const near = ([lat, lng], expected) =>
  assert.ok(metresBetween({ lat: +lat, lng: +lng }, expected) <= 2, `${lat},${lng}`);

for (const { about, name, city, wgs84, handedOff, datum, bd09 } of cases('handoff')) {
  test(about, () => {
    function query(app) {
      const url = handoffUrl(app, { name, city, ...wgs84 }, { platform: 'android', metresFromUser: 500 });
      assert.doesNotMatch(url, /[ +#|]/);
      return Object.fromEntries(new URL(url).searchParams);
    }
    const { amap, baidu, tencent, apple, google, browser } = Object.fromEntries(
      Object.keys(MAPS_APPS).map((app) => [app, query(app)]),
    );

    near([amap.dlat, amap.dlon], handedOff);
    assert.deepEqual([amap.dname, amap.dev], [name, datum === 'wgs84' ? '1' : '0']);

    const [, label, position] = /^name:([^,|:()]+)\|latlng:(.+)$/.exec(baidu.destination);
    near(position.split(','), handedOff);
    assert.deepEqual([label.normalize('NFKC'), baidu.coord_type], [name, datum]);

    assert.equal(tencent.to, name);
    for (const pair of [tencent.tocoord, apple.daddr, google.destination]) near(pair.split(','), handedOff);

    const [lng, lat, ...rest] =
      datum === 'wgs84' ? [...browser.position.split(','), browser.name] : browser.to.split(',');
    near([lat, lng], handedOff);
    assert.deepEqual(
      rest.map((part) => part.normalize('NFKC')),
      [name],
    );

    for (const [given, position] of Object.entries({ gcj02: handedOff, bd09: bd09 ?? wgs84 })) {
      near(Object.values(toWgs84({ city, ...position }, given)), wgs84);
    }
  });
}

test('a walk up to 2 km from the user, and public transport otherwise', () => {
  const venue = { name: 'Cask', city: '上海', lat: 31.23, lng: 121.47 };
  const modes = (metresFromUser) =>
    Object.keys(MAPS_APPS).map(
      (app) =>
        /[?&](?:t|mode|type|dirflg|travelmode)=(\w+)/.exec(
          handoffUrl(app, venue, { platform: 'ios', metresFromUser }),
        )[1],
    );
  assert.deepEqual(modes(2000), ['2', 'walking', 'walk', 'w', 'walking', 'walk']);
  assert.deepEqual(modes(2001), ['1', 'transit', 'bus', 'r', 'transit', 'bus']);
  assert.deepEqual(modes(undefined), modes(2001));
});
