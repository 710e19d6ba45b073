import { messageSend } from '@hopward/common/schemas/chat';
import { userOfToken } from '../features/accounts/sessions.js';
import { sendMessage } from '../features/chat/messages.js';
import { Refusal, valid } from '../lib/refusal.js';
import { errorBody, toRefusal } from '../middleware/errors.js';
import { tooManyRequests } from '../middleware/limits.js';

export const SIGNED_OUT = 4401;

const MAX_FRAME_BYTES = 32 * 1024;
const MAX_UNREAD_BYTES = 2 ** 20;
const FRAMES_PER_MINUTE = 600;

/** A reader that has fallen far behind is cut off, and catches up when it reconnects. */
export function send(socket, frame) {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

function readFrame(bytes) {
  if (bytes.length > MAX_FRAME_BYTES) throw new Refusal(413, 'too_large', 'A frame can be at most 32 KB', '消息过大');
  try {
    return JSON.parse(bytes);
  } catch {
    throw new Refusal(422, 'unreadable', 'A frame must be JSON', '无法解析消息');
  }
}

/** Answers one socket's frames, one at a time and in order, each with `message.ack` or `error`. */
export function converse(parts, socket, { token, language }) {
  let turn = Promise.resolve();
  let waiting = 0;
  let allowance = { minute: null, left: 0 };

  async function answer(bytes) {
    let id;
    try {
      const frame = readFrame(bytes);
      id = typeof frame?.id === 'string' ? frame.id : undefined;
      const minute = Math.floor(performance.now() / 60_000);
      if (allowance.minute !== minute) allowance = { minute, left: FRAMES_PER_MINUTE };
      if (allowance.left-- <= 0) throw tooManyRequests();

      const message = valid(messageSend, frame);
      const user = await userOfToken(parts, token);
      if (!user) return socket.close(SIGNED_OUT);
      send(socket, { type: 'message.ack', ...(await sendMessage(parts, user, message)) });
    } catch (err) {
      const refusal = toRefusal(err);
      if (refusal.status >= 500) parts.log.error({ err, path: '/ws' });
      send(socket, { type: 'error', id, status: refusal.status, ...errorBody(refusal, language) });
    }
  }

  socket.on('message', (bytes) => {
    // Reading stops while frames wait, so a flood fills the sender's buffers and not ours.
    if (waiting++ === 0) socket.pause();
    turn = turn.then(async () => {
      if (socket.readyState === socket.OPEN) await answer(bytes);
      if (--waiting === 0) socket.resume();
    });
  });
}
