import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { offsetBy } from '@hopward/common/distance';
import { upload } from './support/caller.js';
import { addBeer, addVenue, beerScores, SQUARE } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, operator, signIn } = await serverFor();

test('posting again edits the review; likes count once and sort', async () => {
  const path = `/beers/${(await addBeer(operator)).id}`;
  const drinker = await signIn();
  const first = await drinker.ok.post(`${path}/reviews`, beerScores(3));
  const second = await operator.ok.post(`${path}/reviews`, beerScores(4));
  await drinker.ok.post(`${path}/reviews`, beerScores(5));
  const { reviewCount, avgOverall } = await guest.ok.get(path);
  assert.deepEqual([reviewCount, avgOverall], [2, 4.5]);

  await operator.ok.put(`/beer-reviews/${first.id}/like`);
  assert.deepEqual(await operator.ok.put(`/beer-reviews/${first.id}/like`), { liked: true, likes: 1 });
  const top = async (sort) => (await guest.ok.get(`${path}/reviews?sort=${sort}`)).items[0].id;
  assert.deepEqual([await top('newest'), await top('liked')], [second.id, first.id]);
  assert.deepEqual(await operator.ok.delete(`/beer-reviews/${first.id}/like`), { liked: false, likes: 0 });
});

test('a UPC-A and its EAN-13 are one code, and a wrong check digit is refused', async () => {
  const { id } = await addBeer(operator, { barcodes: ['0 36000-29145 2'] });
  for (const code of ['036000291452', '0036000291452', '０３６０００２９１４５２']) {
    assert.equal((await guest.ok.get(`/barcodes/${code}`)).beer.id, id);
  }
  assert.deepEqual((await guest.get('/barcodes/036000291453')).body.error.fields, { code: 'Not a valid barcode' });
  assert.deepEqual(await guest.ok.get('/barcodes/4006381333931'), {
    code: '4006381333931',
    beer: null,
    suggestion: null,
  });
});

test('a pending beer shows to nobody else until it is approved', async () => {
  const [mei, li] = [await signIn(), await signIn()];
  const barcode = '6971234500014';
  const { id, status } = await mei.ok.post('/beers', { barcode, name: 'Secret Saison', brewery: 'Shed' });
  const venue = await addVenue(operator);
  async function sightings(user) {
    const list = `/lists/${randomUUID()}`;
    await user.ok.put(list, { name: 'Mine' });
    return [
      (await user.ok.get('/beers?q=secret')).items.length === 1,
      (await user.get(`/beers/${id}`)).status === 200,
      (await user.ok.get(`/barcodes/${barcode}`)).beer?.id === id,
      (await user.put(`${list}/beers/${id}`)).status === 204,
    ];
  }
  assert.equal(status, 'pending');
  assert.deepEqual([await sightings(mei), await sightings(li)], [Array(4).fill(true), Array(4).fill(false)]);
  assert.equal((await mei.put(`/venues/${venue.id}/taps/${id}`)).status, 409);
  assert.equal((await mei.post(`/beers/${id}/reviews`, beerScores(5))).status, 409);

  const rival = await li.ok.post('/beers', { barcode, name: 'Same can', brewery: 'Shed' });
  await operator.ok.patch(`/admin/beers/${id}`, { status: 'active' });
  assert.deepEqual(await sightings(li), Array(4).fill(true));
  assert.match(
    (await operator.patch(`/admin/beers/${rival.id}`, { status: 'active' })).body.error.fields.barcodes,
    /Another beer/,
  );
  await operator.ok.patch(`/admin/beers/${rival.id}`, { status: 'rejected' });
  assert.equal((await li.get(`/beers/${rival.id}`)).status, 404);
});

test('a tap report shows on the venue, on the beer nearest first, and filters the map', async () => {
  const beer = await addBeer(operator);
  const near = await addVenue(operator, offsetBy(SQUARE, 100, 0));
  const far = await addVenue(operator, offsetBy(SQUARE, 900, 0));
  for (const { id } of [near, near, far]) await operator.ok.put(`/venues/${id}/taps/${beer.id}`);

  const ids = async (path) => (await guest.ok.get(path)).items.map(({ id }) => id);
  assert.deepEqual(await ids(`/beers/${beer.id}/venues?${new URLSearchParams(SQUARE)}`), [near.id, far.id]);
  assert.deepEqual(await ids(`/beers/${beer.id}/venues`), [far.id, near.id]);
  assert.deepEqual(await ids(`/venues?${new URLSearchParams({ ...SQUARE, beer: beer.id })}`), [near.id, far.id]);
  assert.deepEqual(
    (await guest.ok.get(`/venues/${near.id}`)).taps.map(({ id }) => id),
    [beer.id],
  );
});

test('a sheet of beers names its bad rows, and imports again without doubling or losing anything', async () => {
  const load = (content) =>
    operator.ok.post('/admin/beers/import', upload(content, 'beers.csv', { skipInvalid: true }));
  const sheet =
    '酒名;酒厂;ABV;IBU;条码\nDock Porter;Quay;5,5%;65.5;96385074\nToo Strong;Quay;99;;\nSmudged;Quay;5;;7\nCopycat;Quay;5;;96385074';
  const report = await load(sheet);
  assert.deepEqual(
    report.problems.map(({ line, cause }) => [line, cause]),
    [
      [3, 'Must be from 0 to 70'],
      [4, 'Not a valid barcode'],
      [5, 'This barcode belongs to Dock Porter'],
    ],
  );
  assert.deepEqual([report.added, (await load(sheet)).unchanged], [1, 1]);

  assert.match((await load('name,brewery,abv\nMild,Quay,0.035')).problems[0].cause, /percentage cell/);

  const numeric = await load('name,brewery,barcode\nShort,Quay,12345678905.0\nRounded,Quay,6.90123E+12');
  assert.match(numeric.problems[0].cause, /saved 6.90123E\+12 in place of/);
  assert.equal((await guest.ok.get('/barcodes/012345678905')).beer.name, 'Short');

  assert.equal((await load('name,brewery,style\nDock Porter,QUAY,Porter')).updated, 1);
  const beer = await guest.ok.get(`/beers/${(await guest.ok.get('/barcodes/96385074')).beer.id}`);
  assert.deepEqual([beer.brewery, beer.style, beer.abv, beer.ibu], ['Quay', 'Porter', 5.5, 66]);
});

test('a plain 0 in a sheet is an unknown strength, and only a stated one is alcohol-free', async () => {
  const sheet = 'name,brewery,abv\nZero A,Nil,0.0\nZero B,Nil,0%\nZero C,Nil,无醇';
  const { notes } = await operator.ok.post('/admin/beers/import', upload(sheet, 'beers.csv'));
  assert.match(notes[0], /read as unknown: 1\./);
  assert.deepEqual(
    (await guest.ok.get('/beers?q=zero')).items.map(({ abv }) => abv),
    [null, 0, 0],
  );
});

test("importing again fills in a brewery's country, and a placeholder 0 does not wipe a known strength", async () => {
  const { id } = await addBeer(operator, { name: 'Known', brewery: 'Placeless', abv: 6 });
  const load = () =>
    operator.ok.post('/admin/beers/import', upload('name,brewery,abv,country\nKnown,Placeless,0,Belgium', 'beers.csv'));
  await load();
  const { abv, country } = await guest.ok.get(`/beers/${id}`);
  assert.deepEqual([abv, country], [6, 'Belgium']);
  assert.equal((await load()).unchanged, 1);
});
