import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween, roundDistance, walkMinutes } from '../src/distance.js';
import { cases } from './cases.js';

for (const { about, from, to, distanceM } of cases('distance')) {
  test(about, () => assert.equal(Math.round(metresBetween(from, to)), distanceM));
}

test('a distance is rounded before its unit is chosen', () => {
  const written = [4, 994, 998, 1049, 99_960].map(roundDistance).map(({ value, unit }) => `${value} ${unit}`);
  assert.deepEqual(written, ['0 m', '990 m', '1.0 km', '1.0 km', '100 km']);
});

test('a walk is estimated up to 2 km', () => {
  assert.deepEqual([0, 800, 2000, 2001].map(walkMinutes), [1, 13, 33, null]);
});
