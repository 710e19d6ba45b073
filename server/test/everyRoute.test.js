import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCursor } from '../lib/paging.js';
import { adminRoutes } from '../routes/admin/index.js';
import { featureRoutes } from '../routes/index.js';
import { nearbyRoutes } from '../routes/nearby.js';
import { createExamples } from './support/examples.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { examples, send, user } = await createExamples(api);
const stranger = await api.signIn();

const routesOf = (routers, prefix = '') =>
  routers
    .flatMap(({ stack }) => stack)
    .flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).map((method) => `${method.toUpperCase()} ${prefix}${route.path}`),
    );

const ADMIN = routesOf(adminRoutes(api), '/admin');
const ALL = [...routesOf([nearbyRoutes(api), ...featureRoutes(api)]), ...ADMIN].filter((route) => route !== 'GET /');

test('every route has an example, which works', async () => {
  assert.deepEqual(
    ALL.filter((route) => !examples[route]),
    [],
  );
  for (const route of ALL) {
    const { status, body } = await send(route, await examples[route]());
    assert.ok(status < 300, `${route} answered ${status}: ${JSON.stringify(body.error)}`);
  }
});

test('a drinker gets 403 from every admin route', async () => {
  for (const route of ADMIN)
    assert.equal((await send(route, { ...(await examples[route]()), as: user })).status, 403, route);
});

test('a guest gets 401 from every write and every admin route, and breaks no other', async () => {
  for (const route of ALL.filter((each) => !/auth\/(code|verify)/.test(each))) {
    const { status } = await send(route, { ...(await examples[route]()), as: api.guest });
    assert.ok(
      status === 401 || (status === 200 && route.startsWith('GET') && !ADMIN.includes(route)),
      `${route} answered ${status}`,
    );
  }
});

test("nobody reaches another person's private record", async () => {
  for (const route of ALL) {
    const request = await examples[route]();
    if (request.isPrivate) assert.equal((await send(route, { ...request, as: stranger })).status, 404, route);
  }
  const { items: lists } = await user.ok.get('/lists');
  await stranger.delete(`/lists/${lists[0].id}`);
  assert.deepEqual((await user.ok.get('/lists')).items, lists);
  for (const path of ['/lists', '/chats', '/cart', '/addresses', '/orders', '/me/points'])
    assert.deepEqual((await stranger.ok.get(path)).items, [], path);
});

const BAD_TEXT = [
  '',
  'a\0b',
  'x'.repeat(6000),
  '-1',
  '1e99',
  '0.5',
  '99999999999999999999',
  "'%\\",
  '__proto__',
  '0000-01-01',
  '00000000-0000-0000-0000-000000000000',
];
const BAD_JSON = [
  ...BAD_TEXT,
  undefined,
  null,
  '\ud800',
  2 ** 31,
  {},
  ['a\0'],
  [{ productId: 1, qty: [] }],
  { toString: 1 },
];
const BAD_CURSORS = [['\0'], [1e30], ['0000-01-01T00:00:00Z', BAD_TEXT.at(-1)], [0, 0, '\0', BAD_TEXT.at(-1)]].map(
  writeCursor,
);

test('no missing, mistyped, huge or NUL-carrying field makes any route answer 500', async () => {
  for (const route of ALL) {
    const request = await examples[route]();
    const spoil = (part, values) =>
      Object.keys(request[part] ?? {}).flatMap((key) =>
        values.map((value) => ({ [part]: Object.assign(structuredClone(request[part]), { [key]: value }) })),
      );
    const changes = [
      ...spoil('ids', BAD_TEXT.slice(1)),
      ...spoil('query', [...BAD_TEXT, ...BAD_CURSORS]),
      ...(request.query ? [{ query: Object.entries(request.query).flatMap((pair) => [pair, pair]) }] : []),
      ...spoil('body', request.file ? BAD_TEXT : BAD_JSON),
      ...(request.body || request.file ? [undefined, null, [], 'text'].map((body) => ({ body, file: undefined })) : []),
    ];
    await Promise.all(
      changes.map(async (change) => {
        const { status } = await send(route, { ...request, ...change });
        assert.ok(status < 500, `${route} answered ${status} to ${JSON.stringify(change).slice(0, 300)}`);
      }),
    );
  }
  assert.equal((await user.post('/posts', { title: 'x'.repeat(300_000) })).status, 413);
  assert.equal((await user.get('/beers/%E0%A4')).status, 422);
});
