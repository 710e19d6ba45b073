import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMinutes, addSeconds } from 'date-fns';
import { createCaller, tally, times } from './support/caller.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { guest, clock } = api;

async function codeFor(recipient) {
  await guest.ok.post('/auth/code', recipient);
  return api.lastCode();
}
const signIn = async (recipient) => guest.ok.post('/auth/verify', { ...recipient, code: await codeFor(recipient) });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('an address or a number is one account however it is typed', async () => {
  const { user } = await signIn({ email: ' Mei@Example.com ' });
  assert.deepEqual([user.email, user.points, user.profileComplete], ['mei@example.com', 0, false]);
  assert.equal((await signIn({ email: 'mei@example.com' })).user.id, user.id);

  const byPhone = await signIn({ phone: '１３８ 0013-8000' });
  assert.equal(api.outbox[0].to, '+8613800138000');
  assert.equal((await signIn({ phone: '+86 13800138000' })).user.id, byPhone.user.id);
});

test('a code works once, for ten minutes, and another can be had after one', async () => {
  const email = 'once@example.com';
  const code = await codeFor({ email });
  assert.equal((await guest.post('/auth/code', { email })).status, 429);
  assert.deepEqual(await tally(times(5, () => guest.post('/auth/verify', { email, code }))), { 200: 1, 401: 4 });

  await codeFor({ email });
  clock.moveTo(addSeconds(clock.now(), 61));
  const late = await codeFor({ email });
  clock.moveTo(addMinutes(clock.now(), 10));
  assert.equal((await guest.post('/auth/verify', { email, code: late })).status, 401);
});

test('twenty wrong codes sent at once get five tries, and then the right one is dead too', async () => {
  const email = 'guess@example.com';
  const code = await codeFor({ email });
  assert.deepEqual(await tally(times(20, () => guest.post('/auth/verify', { email, code: otherThan(code) }))), {
    401: 5,
    429: 15,
  });
  assert.equal((await guest.post('/auth/verify', { email, code })).status, 429);
});

test('a token dies at sign-out, and after 90 days', async () => {
  const [leaving, staying] = [await api.signIn(), await api.signIn()];
  await leaving.ok.post('/auth/sign-out');
  assert.deepEqual([(await leaving.get('/me')).status, (await staying.get('/me')).status], [401, 200]);
  clock.moveTo(addDays(clock.now(), 91));
  assert.equal((await staying.get('/me')).status, 401);
});

test('the database holds no token, code or phone number in the clear', async () => {
  const { token } = await signIn({ phone: '13900139000' });
  const code = await codeFor({ phone: '13900139000' });
  const rows = JSON.stringify(
    await Promise.all(['users', 'sessions', 'sign_in_codes'].map((table) => api.db.rows(`table ${table}`))),
  );
  for (const secret of [token, `"${code}"`, '13900139000']) assert.ok(!rows.includes(secret));
});

test('a nickname counts code points, and setting it completes the profile', async () => {
  const drinker = createCaller(api.url, (await signIn({ email: 'new@example.com' })).token);
  assert.deepEqual((await drinker.patch('/me', { nickname: '🍺' })).body.error.fields, {
    nickname: 'At least 2 characters',
  });
  const saved = await drinker.ok.patch('/me', { nickname: '🍺'.repeat(20), isOperator: true });
  assert.deepEqual([saved.nickname, saved.profileComplete, saved.isOperator], ['🍺'.repeat(20), true, false]);
});

test('an address that sends too many requests is told to wait', async (context) => {
  const strict = await serverFor({ settings: { REQUESTS_PER_MINUTE: 3 } }, context);
  assert.deepEqual(await tally(times(5, () => strict.guest.get('/health'))), { 200: 3, 429: 2 });
});

test('after many unused codes, the next takes an hour', async () => {
  const ask = (minutes) => {
    clock.moveTo(addMinutes(clock.now(), minutes));
    return guest.post('/auth/code', { email: 'target@example.com' });
  };
  for (let i = 0; i < 11; i++) assert.equal((await ask(1)).status, 200);
  assert.deepEqual([(await ask(1)).body.error.code, (await ask(59)).status], ['too_many_codes', 200]);
});
