import { randomUUID } from 'node:crypto';
import { scratchDatabase } from '@hopward/dev/api/databases.js';
import { devRoutes } from '@hopward/dev/api/routes.js';
import { devSettings } from '@hopward/dev/api/settings.js';
import { createStandIns } from '@hopward/dev/api/standIns.js';
import { startSession } from '../../features/accounts/sessions.js';
import { findOrCreateUser } from '../../features/accounts/users.js';
import { startServer } from '../../start.js';
import { createCaller } from './caller.js';

/** A real server with stand-ins, on a database of its own. `overrides` replaces settings or stand-ins. */
export async function startTestServer({ settings: overrides, ...replaced } = {}) {
  const database = await scratchDatabase();
  const settings = devSettings({ DATABASE_URL: database.url, PORT: 0, REQUESTS_PER_MINUTE: 1e6, ...overrides });
  const handedIn = { settings, ...createStandIns(), extraRoutes: [devRoutes], ...replaced };
  const running = new Set();

  /** Starts one more server on the same database. */
  async function addServer(port = 0) {
    const server = await startServer({ ...handedIn, settings: { ...settings, PORT: port } });
    running.add(server);
    const stop = () => running.delete(server) && server.stop();
    return { parts: server.parts, port: server.port, url: `http://localhost:${server.port}`, stop };
  }

  const first = await addServer();
  const guest = createCaller(first.url);

  async function signIn({
    email = `${randomUUID()}@example.com`,
    phone,
    nickname = 'Drinker',
    isMember,
    isOperator,
    points,
  } = {}) {
    const { parts } = [...running][0];
    const id = await findOrCreateUser(parts, phone ? { phone } : { email });
    await parts.db.run(
      'update users set nickname = $2, is_member = $3, is_operator = $4, profile_complete = true where id = $1',
      [id, nickname, Boolean(isMember), Boolean(isOperator)],
    );
    if (points)
      await parts.db.run("insert into points_entries (user_id, delta, reason) values ($1, $2, 'admin')", [id, points]);
    return Object.assign(createCaller(first.url, await startSession(parts, id)), { id, nickname });
  }

  async function stop() {
    await Promise.all([...running].map((server) => server.stop()));
    await database.drop();
  }

  return {
    ...first.parts,
    url: first.url,
    guest,
    operator: await signIn({ nickname: 'Operator', isOperator: true }),
    signIn,
    addServer,
    stop,
    moveClock: (now) => guest.ok.post('/dev/clock', { now: new Date(now) }),
    lastCode: () => handedIn.outbox.find(({ channel }) => channel === 'email' || channel === 'sms').text.slice(0, 6),
  };
}
