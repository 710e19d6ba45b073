import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** A user's chat socket. `next(type)` gives the next frame of that type, skipping others; `closed` gives the close code. */
export async function connect(user, server = user) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?token=${user.token}`);
  const frames = on(socket, 'message');
  await once(socket, 'open');
  return {
    socket,
    closed: new Promise((resolve) => socket.on('close', resolve)),
    send: (message) => socket.send(JSON.stringify({ type: 'message.send', ...message })),
    async next(type) {
      for (;;) {
        const frame = JSON.parse((await frames.next()).value[0]);
        if (frame.type === type) return frame;
      }
    },
  };
}
