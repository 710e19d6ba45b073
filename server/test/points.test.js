import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tally, times } from './support/caller.js';
import { addBeer, beerScores } from './support/records.js';
import { serverFor } from './support/suite.js';

const { operator, signIn, clock, db } = await serverFor();

test('check-ins earn 5 to 10 over a streak, by the day in China, and a missed day starts again', async () => {
  const drinker = await signIn();
  const earned = [];
  for (const time of ['01T23:59', '02T00:01', '03T12:00', '04T12:00', '05T12:00', '06T12:00', '07T12:00']) {
    clock.moveTo(`2026-03-${time}+08:00`);
    earned.push((await drinker.ok.post('/checkins')).earned);
  }
  assert.deepEqual(earned, [5, 6, 7, 8, 9, 10, 10]);

  clock.moveTo('2026-03-09T00:00+08:00');
  assert.equal((await drinker.ok.get('/me')).streak, 0);
  assert.deepEqual(await drinker.ok.post('/checkins'), { earned: 5, streak: 1, points: 60 });
});

test('requests sent at once earn one check-in and three review awards, and an edit earns nothing', async () => {
  clock.moveTo('2026-04-01T12:00+08:00');
  const drinker = await signIn();
  assert.deepEqual(await tally(times(10, () => drinker.post('/checkins'))), { 201: 1, 409: 9 });

  const beers = await Promise.all(times(6, (i) => addBeer(operator, { name: `Beer ${i}` })));
  const reviewAll = () =>
    Promise.all([...beers, ...beers].map(({ id }) => drinker.ok.post(`/beers/${id}/reviews`, beerScores(4))));
  await reviewAll();
  clock.moveTo('2026-04-02T12:00+08:00');
  await reviewAll();
  assert.deepEqual(
    (await drinker.ok.get('/me/points')).items.map(({ delta }) => delta),
    [10, 10, 10, 5],
  );
  assert.equal(
    (await drinker.ok.post(`/beers/${(await addBeer(operator)).id}/reviews`, beerScores(4))).pointsEarned,
    10,
  );
});

test('the database keeps a balance equal to its ledger, and never below 0', async () => {
  const { id } = await signIn({ points: 20 });
  await assert.rejects(db.run('update users set points = 99 where id = $1', [id]), /only by adding a row/);
  await assert.rejects(db.run('delete from points_entries where user_id = $1', [id]), /only by adding a row/);
  await assert.rejects(
    db.run("insert into points_entries (user_id, delta, reason) values ($1, -21, 'admin')", [id]),
    /points_never_negative/,
  );
  assert.equal(
    (await operator.post(`/admin/users/${id}/points`, { delta: -21 })).body.error.message,
    'Not enough points',
  );
  assert.equal((await operator.ok.post(`/admin/users/${id}/points`, { delta: -20 })).points, 0);
});
