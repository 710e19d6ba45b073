import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sha256 } from '../features/accounts/hashes.js';
import { tally, times } from './support/caller.js';
import { addPost } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, operator, signIn } = await serverFor();

test('blocking ends following, and hides that person’s posts and comments', async () => {
  const [mei, pest] = [await signIn(), await signIn()];
  const { id } = await addPost(operator);
  await addPost(pest);
  await pest.ok.post(`/posts/${id}/comments`, { text: 'Hello' });
  assert.equal((await pest.ok.put(`/users/${mei.id}/follow`)).followerCount, 1);
  const counts = () =>
    Promise.all(
      ['/posts', `/posts/${id}/comments`, '/me/people?circle=followers'].map(
        async (path) => (await mei.ok.get(path)).items.length,
      ),
    );

  await mei.ok.put(`/users/${pest.id}/block`);
  assert.deepEqual(await counts(), [1, 0, 0]);
  assert.equal((await pest.put(`/users/${mei.id}/follow`)).status, 403);
  await mei.ok.delete(`/users/${pest.id}/block`);
  assert.deepEqual(await counts(), [2, 1, 0]);
});

test('a person’s page shows nothing private', async () => {
  const person = await guest.ok.get(`/users/${operator.id}`);
  assert.deepEqual(Object.keys(person), [
    'id',
    'nickname',
    'avatarUrl',
    'following',
    'blocked',
    'followerCount',
    'followingCount',
  ]);
});

test('contacts match by hash, up to a daily allowance', async () => {
  const friend = await signIn({ phone: '+8613800138000' });
  const seeker = await signIn();
  const hashes = times(2000, (i) => sha256(`+86${13800138000 + i}`));
  assert.deepEqual(
    (await seeker.ok.post('/contacts/match', { hashes })).items.map(({ id }) => id),
    [friend.id],
  );
  assert.deepEqual(await tally(times(6, () => seeker.post('/contacts/match', { hashes }))), { 200: 4, 429: 2 });
});
