import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { metresBetween, offsetBy } from '@hopward/common/distance';
import { parseHours } from '@hopward/common/hours/parse';
import { stateAt } from '@hopward/common/hours/schedule';
import { unpackPins } from '@hopward/common/pins';
import { VENUE_TYPES } from '@hopward/common/schemas/venue';
import fc from 'fast-check';
import { cases } from '../../common/test/cases.js';
import { addVenues } from '../features/venues/facts.js';
import { everyItem } from './support/caller.js';
import { addVenue, SQUARE, venueScores } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { guest, operator, db } = api;
const around = (query) => `/venues?${new URLSearchParams({ ...SQUARE, ...query })}`;
const ids = (venues) => venues.map(({ id }) => id);

beforeEach(() => db.run('truncate venues cascade'));

for (const { about, from, to, distanceM, within5km } of cases('distance')) {
  test(`the default radius: ${about}`, async () => {
    await addVenue(operator, to);
    assert.equal((await guest.ok.get(around(from))).total, within5km ? 1 : 0);
    const radius = Math.max(0.001, metresBetween(from, to) / 1000);
    assert.equal((await guest.ok.get(around({ ...from, radius }))).items[0].distanceM, distanceM);
  });
}

test('the list and the pins agree with a scan of every venue, whatever the filters and page size', async () => {
  const metres = fc.integer({ min: -30_000, max: 30_000 });
  const spot = fc.tuple(metres, metres).map((offset) => offsetBy(SQUARE, ...offset));
  const venue = fc.record({
    // A third of the venues share one door, so pages must break ties.
    position: fc.oneof(spot, spot, fc.constant(offsetBy(SQUARE, 300, 400))),
    type: fc.constantFrom(...VENUE_TYPES),
    hours: fc
      .constantFrom('', '24/7', 'Fr,Sa 18:00-04:00', '11:00-22:00; 2027-03-04 off', 'Tu-Su 17:00-01:00')
      .map(parseHours),
  });
  const sample = fc.sample(venue, { seed: 2310, numRuns: 400, unbiased: true });
  await addVenues(
    db,
    sample.map(({ position, ...rest }) => ({ name: '麦 "&" 🍺', city: '上海', ...position, ...rest })),
  );
  const all = await db.rows('select * from venues');

  const search = fc.record({
    centre: spot,
    radius: fc.integer({ min: 1, max: 50 }),
    type: fc.subarray(VENUE_TYPES),
    open: fc.option(fc.date({ min: new Date('2027-03-01'), max: new Date('2027-03-08'), noInvalidDate: true }), {
      freq: 2,
    }),
    limit: fc.integer({ min: 7, max: 200 }),
  });
  const property = fc.asyncProperty(search, async ({ centre, radius, type, open, limit }) => {
    const expected = all
      .map((each) => ({ ...each, metres: metresBetween(centre, each) }))
      .filter((each) => each.metres <= radius * 1000 && (type.length === 0 || type.includes(each.type)))
      .filter((each) => !open || stateAt(each.hours, open).state === 'open')
      .sort((a, b) => a.metres - b.metres || a.id - b.id);
    const path = around({ ...centre, radius, type, open: open?.toISOString() ?? '', limit });

    assert.deepEqual(
      (await everyItem(guest, path)).map(({ id, name, hours, distanceM }) => [id, name, hours, distanceM]),
      expected.map((each) => [each.id, each.name, each.hours, Math.round(each.metres)]),
    );
    assert.equal((await guest.ok.get(path)).total, expected.length);
    const pins = unpackPins(await guest.ok.get(path.replace('?', '/pins?')));
    assert.deepEqual(ids(pins).sort(), ids(expected).sort());
  });
  await fc.assert(property, { seed: 2310, numRuns: 60, unbiased: true });
});

test("open=now follows the server's clock, and unknown hours never pass", async () => {
  const late = await addVenue(operator, { hours: 'Fr 18:00-02:00' });
  await addVenue(operator);
  await api.moveClock('2027-03-06T01:00:00+08:00');
  assert.deepEqual(ids((await guest.ok.get(around({ open: 'now' }))).items), [late.id]);
  assert.equal((await guest.ok.get(`${around()}&open=2027-03-06T02:00:00+08:00`)).total, 0);
});

test('a committed change shows in the very next request, on another server', async () => {
  const other = guest.on(await api.addServer());
  const nearest = async () => (await other.ok.get(around())).items[0];
  const { id } = await addVenue(operator);
  assert.equal((await nearest()).id, id);

  await operator.ok.post(`/venues/${id}/reviews`, venueScores(4));
  assert.equal((await nearest()).score, 4);
  await db.run('update venues set lat = $1', [offsetBy(SQUARE, 0, 700).lat]);
  assert.equal((await nearest()).distanceM, 700);

  await operator.ok.patch(`/admin/venues/${id}`, { retired: true });
  assert.equal(await nearest(), undefined);
  assert.equal((await other.get(`/venues/${id}`)).status, 404);
  await operator.ok.patch(`/admin/venues/${id}`, { retired: false });
  assert.equal((await nearest()).id, id);

  await db.run('delete from venue_reviews; delete from venues');
  assert.equal(await nearest(), undefined);
});

test('a bad query gets 422 with the field named, in the language asked for', async () => {
  const bad = {
    lat: 91,
    lng: 'east',
    radius: 51,
    type: 'bar,cafe',
    open: 'tonight',
    limit: 201,
    cursor: 'x',
    beer: '1',
  };
  for (const [field, value] of Object.entries(bad)) {
    const { status, body } = await guest.get(around({ [field]: value }));
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, [field]]);
  }
  const { body } = await guest.get('/venues?lng=121&lat=', undefined, { 'Accept-Language': 'zh-CN' });
  assert.deepEqual(body.error.fields, { lat: '此项必填' });
});
