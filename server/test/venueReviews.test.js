import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, times } from './support/caller.js';
import { addPhoto, addVenue, venueScores } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, operator, signIn } = await serverFor();

test('posting again edits the review, and each average follows', async () => {
  const path = `/venues/${(await addVenue(operator)).id}`;
  const drinker = await signIn();
  await operator.ok.post(`${path}/reviews`, venueScores(2));
  await drinker.ok.post(`${path}/reviews`, venueScores(1));
  const photoUrls = [await addPhoto(drinker)];
  await drinker.ok.post(`${path}/reviews`, { ...venueScores(4), range: 5, text: ' Thirty taps ', photoUrls });

  const venue = await drinker.ok.get(path);
  assert.deepEqual([venue.reviewCount, venue.avgService, venue.avgRange, venue.score], [2, 3, 3.5, 3.1]);
  assert.deepEqual([venue.myReview.text, venue.myReview.photoUrls], ['Thirty taps', photoUrls]);
  assert.equal((await drinker.ok.get('/me')).points, 0);
});

test('reviews sent at once are all counted, and page without gaps', async () => {
  const path = `/venues/${(await addVenue(operator)).id}`;
  const drinkers = await Promise.all(times(15, () => signIn()));
  await Promise.all(drinkers.map((drinker, i) => drinker.ok.post(`${path}/reviews`, venueScores((i % 5) + 1))));
  const { reviewCount, score } = await guest.ok.get(path);
  assert.deepEqual([reviewCount, score], [15, 3]);
  assert.equal(new Set((await everyItem(guest, `${path}/reviews?limit=4`)).map(({ author }) => author.id)).size, 15);
});

test('a bad review names its fields', async () => {
  const path = `/venues/${(await addVenue(operator)).id}/reviews`;
  const { body } = await operator.post(path, { ...venueScores(3), perks: 6, text: 'x'.repeat(1001) });
  assert.deepEqual(body.error.fields, { perks: 'Choose 1 to 5', text: 'At most 1000 characters' });
  assert.equal((await guest.post(path, venueScores(3))).status, 401);
  assert.equal((await operator.post('/venues/999999/reviews', venueScores(3))).status, 404);
});
