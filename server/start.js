import { once } from 'node:events';
import { createApp } from './app.js';
import { openDatabase } from './db.js';
import { repeatDueWork } from './dueWork.js';
import { followVenues } from './features/nearby/followVenues.js';
import { httpServerFor } from './lib/httpServer.js';
import { createLog } from './lib/log.js';
import { migrate } from './migrate.js';
import { serveSockets } from './socket/index.js';

const SHUTDOWN_GRACE_MS = 10_000;

/**
 * Migrates, listens, and gives `{ parts, port, stop }`.
 * `handedIn` is `{ settings, clock, mailer }`, any vendors, and optionally `extraRoutes` and `prepare(parts)`, which
 * runs before the first request.
 */
export async function startServer(handedIn) {
  const { settings } = handedIn;
  const log = createLog(settings.LOG_LEVEL);
  await migrate(settings.DATABASE_URL);
  const db = openDatabase(settings.DATABASE_URL, { log });
  // The map has a connection to itself, so it answers however busy the others are. The timeout replaces one that
  // has died silently, as in a failover.
  const mapDb = openDatabase(settings.DATABASE_URL, { log, connections: 1, queryTimeoutMs: 10_000 });
  const parts = { ...handedIn, db, log, currentVenues: followVenues(mapDb) };
  await handedIn.prepare?.(parts);
  await parts.currentVenues();

  const server = httpServerFor(createApp(parts));
  // Longer than a proxy's usual 60 s, so it never reuses a connection that is being closed.
  server.keepAliveTimeout = 65_000;
  const stopSockets = await serveSockets(server, parts);
  await once(server.listen(settings.PORT), 'listening');
  const stopDueWork = repeatDueWork(parts);

  async function stop() {
    const closed = once(server.close(), 'close');
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([closed, stopSockets(), stopDueWork()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await Promise.all([db.close(), mapDb.close()]);
  }

  return { parts, port: server.address().port, stop };
}
