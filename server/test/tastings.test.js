import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from 'date-fns';
import { tally, times } from './support/caller.js';
import { addTasting, beerScores, shopper } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const apply = (user, { id }) =>
  user.post(`/tastings/${id}/applications`, { reason: 'Please', addressId: user.addressId });

test('one application each, and only within the window', async () => {
  const tasting = await addTasting(api, { applyStart: addDays(api.clock.now(), 1) });
  const [early, late] = [await shopper(api), await shopper(api)];
  assert.equal((await apply(early, tasting)).body.error.code, 'not_open_yet');
  await api.moveClock(tasting.applyStart);
  assert.deepEqual(await tally(times(4, () => apply(early, tasting))), { 201: 1, 409: 3 });
  await api.moveClock(tasting.applyEnd);
  assert.equal((await apply(late, tasting)).body.error.code, 'applications_closed');
});

test('winners get a free delivery and are told; one reviews, and the other lapses', async () => {
  const tasting = await addTasting(api);
  const people = await Promise.all(times(3, () => shopper(api)));
  const [diligent, idle] = people;
  for (const person of people) await apply(person, tasting);
  await idle.ok.delete(`/addresses/${idle.addressId}`);
  const pick = (winners) =>
    api.operator.post(`/admin/tastings/${tasting.id}/winners`, { userIds: winners.map(({ id }) => id) });

  assert.deepEqual(await tally([pick(people), pick([api.operator]), pick([idle, idle])]), { 422: 3 });
  assert.deepEqual(await tally(times(3, () => pick([diligent, idle]))), { 200: 1, 409: 2 });
  assert.deepEqual(
    (await idle.ok.get('/orders')).items.map(({ status, totalFen, address }) => [status, totalFen, address.line]),
    [['paid', 0, '云麦路1号']],
  );
  assert.equal(api.outbox.filter(({ text }) => /selected/.test(text)).length, 3);

  const review = (person) => person.ok.post(`/beers/${tasting.beerId}/reviews`, beerScores(4));
  assert.equal((await review(diligent)).tastingId, tasting.id);
  await api.moveClock(tasting.reviewDeadline);
  assert.equal((await review(idle)).tastingId, null);
  const states = await Promise.all(
    people.map(async (person) => (await person.ok.get(`/tastings/${tasting.id}`)).state),
  );
  assert.deepEqual(states, ['reviewed', 'lapsed', 'not_selected']);
});
