import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBeer } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, operator, clock } = await serverFor();

test('an article appears on its publish date in China, and a daily pick stands until the next', async () => {
  const beerId = (await addBeer(operator)).id;
  const pick = (publishDate) =>
    operator.ok.post('/admin/articles', { kind: 'daily_pick', title: publishDate, body: 'Story', beerId, publishDate });
  await pick('2026-05-01');
  const { id } = await pick('2026-05-09');
  const seen = async () => [
    (await guest.ok.get('/discover')).dailyPick.title,
    (await guest.get(`/articles/${id}`)).status,
  ];

  clock.moveTo('2026-05-08T23:59+08:00');
  assert.deepEqual(await seen(), ['2026-05-01', 404]);
  clock.moveTo('2026-05-09T00:00+08:00');
  assert.deepEqual(await seen(), ['2026-05-09', 200]);
});
