import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { assertBooksBalance } from './support/books.js';
import { everyItem } from './support/caller.js';
import { eventually, startProduction } from './support/process.js';
import { addProduct, addVenue, shopper, SQUARE } from './support/records.js';
import { connect } from './support/socket.js';
import { serverFor } from './support/suite.js';

const STOCK = 100_000;
const api = await serverFor();

test('under load, killing the server and then its database connections loses nothing that was acknowledged', async (context) => {
  const env = { DATABASE_URL: api.settings.DATABASE_URL, PGAPPNAME: 'under test' };
  let server = await startProduction(env);
  const product = await addProduct(api.operator, { store: 'points', pointsCost: 3, stock: STOCK });
  const buyer = await shopper(api, { points: 1e6 });
  const { id: chatId } = await buyer.ok.post('/chats', { userId: api.operator.id });

  const acknowledged = { orders: [], venues: [], messages: [] };
  let line;
  const writers = {
    orders: async (key) => (await buyer.order(product, 2, { server, key })).body.id,
    venues: async () => (await addVenue(api.operator.on(server))).id,
    async messages(id) {
      if (line?.socket.readyState !== 1) line = await connect(buyer, server);
      line.send({ id, chatId, text: 'Hello' });
      const ack = await Promise.race([line.next('message.ack'), setTimeout(1000)]);
      if (!ack) line.socket.terminate();
      return ack?.id;
    },
  };

  let loading = true;
  context.after(() => ((loading = false), server.stop()));
  const load = Object.entries(writers).map(async ([kind, write]) => {
    while (loading) {
      const key = randomUUID();
      acknowledged[kind].push(await eventually(() => write(key)));
    }
  });
  async function progress() {
    const before = Object.values(acknowledged).map(({ length }) => length);
    await eventually(() => Object.values(acknowledged).every(({ length }, i) => length > before[i] + 10));
  }

  await progress();
  await server.stop('SIGKILL');
  server = await startProduction({ ...env, PORT: server.port });
  await progress();
  await api.db.run(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'under test'",
  );
  await progress();
  loading = false;
  await Promise.all(load);

  const stored = async (path) => (await everyItem(buyer.on(server), `${path}&limit=200`)).map(({ id }) => id);
  assert.deepEqual((await stored('/orders?')).sort(), acknowledged.orders.sort());
  assert.deepEqual(await stored(`/chats/${chatId}/messages?after=0`), acknowledged.messages);
  const onTheMap = await stored(`/venues?${new URLSearchParams(SQUARE)}`);
  assert.deepEqual(
    acknowledged.venues.filter((id) => !onTheMap.includes(id)),
    [],
  );
  await assertBooksBalance(api.db, STOCK);
});
