import { parse } from 'node:querystring';
import { WebSocketServer } from 'ws';
import { sha256 } from '../features/accounts/hashes.js';
import { userOfToken } from '../features/accounts/sessions.js';
import { readMessage } from '../features/chat/messages.js';
import { listen } from '../lib/listen.js';
import { converse, send, SIGNED_OUT } from './conversation.js';

const RESTARTING = 1012;
const PING_MS = 25_000;
const SOCKETS_PER_USER = 10;

/** Serves chat at /ws. PostgreSQL carries each message to every server. Gives the function that stops it. */
export async function serveSockets(server, parts) {
  /** For each user, their sockets and the hash of the token that each came with. */
  const users = new Map();
  let delivering = Promise.resolve();

  function deliver(payload) {
    const [id, ...userIds] = payload.split(' ');
    const sockets = userIds.flatMap((userId) => [...(users.get(userId)?.keys() ?? [])]);
    if (sockets.length === 0) return;
    // In turn, so that messages leave in the order they were committed.
    delivering = delivering
      .then(() => readMessage(parts, id))
      .then((message) => message && sockets.forEach((socket) => send(socket, { type: 'message.new', ...message })))
      .catch(() => sockets.forEach((socket) => socket.close(RESTARTING)));
  }

  function signOut(payload) {
    const [userId, ended] = payload.split(' ');
    users.get(userId)?.forEach((tokenHash, socket) => tokenHash === ended && socket.close(SIGNED_OUT));
  }

  // Whenever a message might have been missed the sockets close, and phones fetch the gap as they reconnect.
  const listener = await listen(parts.db.url, { messages: deliver, sign_outs: signOut }, () =>
    sockets.clients.forEach((socket) => socket.close(RESTARTING)),
  );

  function verifyClient({ req }, done) {
    const query = parse(req.url.split('?')[1]);
    req.visitor = { token: String(query.token), language: query.lang === 'zh' ? 'zh' : 'en' };
    userOfToken(parts, req.visitor.token).then(
      (user) => {
        req.visitor.userId = user?.id;
        if (!user) done(false, 401);
        else if (users.get(user.id)?.size >= SOCKETS_PER_USER) done(false, 429);
        else done(listener.isListening(), 503);
      },
      () => done(false, 503),
    );
  }

  const sockets = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: 2 ** 20,
    closeTimeout: 2000,
    verifyClient,
  });
  const silent = new WeakSet();

  function welcome(socket, { visitor }) {
    const { userId, token } = visitor;
    users.set(userId, (users.get(userId) ?? new Map()).set(socket, sha256(token)));
    socket.on('close', () => users.get(userId).delete(socket) && users.get(userId).size === 0 && users.delete(userId));
    socket.on('pong', () => silent.delete(socket));
    // ws has already closed the socket, with the code that says why.
    socket.on('error', () => {});
    converse(parts, socket, visitor);
  }
  server.on('upgrade', (req, stream, head) => sockets.handleUpgrade(req, stream, head, welcome));

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
      // An app cannot see pings.
      send(socket, { type: 'heartbeat' });
    }
  }, PING_MS);

  return async () => {
    clearInterval(heartbeat);
    sockets.close();
    await listener.close();
    await delivering;
  };
}
