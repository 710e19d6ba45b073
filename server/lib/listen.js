import pg from 'pg';

const RETRY_MS = 1000;

/**
 * LISTENs on the channels that `handlers` names, and connects again whenever the connection drops. What is announced in
 * between is lost, so `onLost` is told. Gives `{ isListening, close }`.
 */
export async function listen(url, handlers, onLost) {
  let client, retry;
  let listening = false;
  let closed = false;

  async function connect() {
    const current = (client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 10_000,
    }));
    current.on('notification', ({ channel, payload }) => handlers[channel](payload));
    // An error is followed by `end`, which is where it is dealt with.
    current.on('error', () => {});
    current.once('end', () => {
      if (listening) onLost();
      listening = false;
      if (!closed) retry = setTimeout(connect, RETRY_MS);
    });
    try {
      await current.connect();
      await current.query(
        Object.keys(handlers)
          .map((channel) => `listen ${channel};`)
          .join(''),
      );
      listening = true;
    } catch {
      await current.end();
    }
  }

  await connect();
  return {
    isListening: () => listening,
    close() {
      closed = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}
