import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from 'date-fns';
import { everyItem, tally, times } from './support/caller.js';
import { addMeetup, addPost } from './support/records.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { guest, operator, signIn, clock } = api;
const crowd = (count) => Promise.all(times(count, () => signIn()));
const pushesTo = ({ id }) =>
  api.outbox.filter(({ channel, to }) => channel === 'push' && to === id).map(({ text }) => text);

test('twenty people racing for three places, over two servers, get three', async () => {
  const [host, ...racers] = await crowd(21);
  const path = `/posts/${(await addMeetup(host, clock)).id}`;
  const other = await api.addServer();
  assert.deepEqual(await tally(racers.map((racer, i) => (i % 2 ? racer : racer.on(other)).post(`${path}/join`))), {
    200: 3,
    409: 17,
  });
  const { joinedIds } = await guest.ok.get(path);
  assert.deepEqual([joinedIds.length, pushesTo(host).length], [4, 3]);

  const [winner, loser] = [true, false].map((won) => racers.find(({ id }) => joinedIds.includes(id) === won));
  assert.equal((await winner.ok.post(`${path}/join`)).joinedCount, 4);
  await winner.ok.delete(`${path}/join`);
  assert.equal((await loser.ok.post(`${path}/join`)).joinedCount, 4);
  assert.equal((await host.delete(`${path}/join`)).status, 409);
});

test('a meetup cannot be set in the past, or joined once it has passed', async () => {
  const { id, meetupAt } = await addMeetup(operator, clock);
  clock.moveTo(addDays(meetupAt, 1));
  assert.equal((await (await signIn()).post(`/posts/${id}/join`)).body.error.code, 'meetup_over');
  const late = await operator.post('/posts', {
    topic: 'meetup',
    title: 'Late',
    meetupAt,
    meetupPlace: 'Here',
    capacity: 2,
  });
  assert.deepEqual(late.body.error.fields, { meetupAt: 'Choose a time in the future' });
});

test('a recipe keeps its fields, and names the one that is wrong', async () => {
  const recipe = {
    style: 'Stout',
    batchSizeL: '２０',
    originalGravity: '1.060',
    finalGravity: 1.014,
    malts: 'Pale',
    hops: 'Fuggle',
    yeast: 'Ale',
    steps: 'Mash',
  };
  assert.equal((await addPost(operator, { topic: 'recipe', recipe })).recipe.batchSizeL, 20);
  const { body } = await operator.post('/posts', {
    topic: 'recipe',
    title: 'Odd',
    recipe: { ...recipe, finalGravity: 1.07 },
  });
  assert.deepEqual(Object.keys(body.error.fields), ['recipe.finalGravity']);
  assert.equal((await everyItem(guest, '/posts?topic=recipe')).length, 1);
});

test('comments and likes are counted, and notifications obey the switch', async () => {
  const [author, reader] = await crowd(2);
  const path = `/posts/${(await addPost(author)).id}`;
  const first = await reader.ok.post(`${path}/comments`, { text: 'One' });
  await author.ok.patch('/me', { notifications: false });
  await reader.ok.post(`${path}/comments`, { text: 'Two' });
  assert.deepEqual(pushesTo(author), ['Drinker commented: One']);

  await Promise.all(times(3, () => reader.ok.put(`${path}/like`)));
  await reader.ok.delete(`/comments/${first.id}`);
  const { likes, commentCount } = await guest.ok.get(path);
  assert.deepEqual([likes, commentCount], [1, 1]);
  await author.ok.delete(path);
  assert.equal((await guest.get(`${path}/comments`)).status, 404);
});

test('three different people hide a post, and cannot hide it again once it is restored', async () => {
  const [author, a, b, c] = await crowd(4);
  const { id } = await addPost(author);
  const reportBy = (...people) =>
    Promise.all(
      people.map((person) => person.ok.post('/reports', { targetType: 'post', targetId: id, reason: 'Spam' })),
    );
  const status = async () => (await guest.get(`/posts/${id}`)).status;

  await reportBy(a, a, a, b);
  assert.equal(await status(), 200);
  await reportBy(c);
  assert.deepEqual([await status(), (await author.ok.get(`/posts/${id}`)).status], [404, 'hidden']);
  assert.deepEqual((await guest.ok.get(`/posts?author=${author.id}`)).items, []);

  await operator.ok.patch(`/admin/posts/${id}`, { status: 'visible' });
  await reportBy(a, b, c);
  assert.deepEqual([await status(), (await operator.ok.get('/admin/reports')).items], [200, []]);
});

test('a post or a comment sent again under its own id is stored once', async () => {
  const [author, other] = await crowd(2);
  const [id, comment] = [randomUUID(), { id: randomUUID(), text: 'Once' }];
  await Promise.all(times(3, () => addPost(author, { id })));
  await Promise.all(times(3, () => other.ok.post(`/posts/${id}/comments`, comment)));
  assert.deepEqual(
    (await guest.ok.get(`/posts?author=${author.id}`)).items.map(({ commentCount }) => commentCount),
    [1],
  );
  assert.deepEqual(
    await tally([other.post('/posts', { id, title: 'Mine' }), author.post(`/posts/${id}/comments`, comment)]),
    { 404: 2 },
  );
});
