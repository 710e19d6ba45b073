import { id, integer, optional } from '@hopward/common/fields';
import { z } from 'zod';
import { chatsOf, markRead, openChat, readChat } from '../features/chat/chats.js';
import { messagesIn } from '../features/chat/messages.js';
import { readSignedPhoto, storeChatPhoto } from '../features/chat/photos.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter, withNoReply } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';
import { receivePhoto } from './media.js';

const seq = integer({ min: 0, max: 2 ** 31 - 1 });
const historyQuery = pageQuery.extend({ after: optional(z.union([id, seq])) });
const partner = z.object({ userId: id });
const progress = z.object({ seq });

export function chatRoutes(parts) {
  const { db } = parts;
  const router = createRouter().use('/chats', signedIn);

  router.get('/chats', async (req, res) => res.json(await chatsOf(db, req.user.id, valid(pageQuery, req.query))));

  router.post('/chats', async (req, res) => res.json(await openChat(db, req.user.id, valid(partner, req.body).userId)));

  router.get('/chats/:id', async (req, res) => res.json(await readChat(db, req.params.id, req.user.id)));

  router.get('/chats/:id/messages', async (req, res) => {
    res.json(await messagesIn(parts, req.params.id, req.user.id, valid(historyQuery, req.query)));
  });

  router.put(
    '/chats/:id/read',
    withNoReply((req) => markRead(db, req.params.id, req.user.id, valid(progress, req.body).seq)),
  );

  router.post('/chats/:id/media', receivePhoto(parts), async (req, res) => {
    res.status(201).json({ url: await storeChatPhoto(parts, req.params.id, req.user.id, req.file.buffer) });
  });

  router.get('/chat-media/:id', async (req, res) => {
    const bytes = await readSignedPhoto(parts, req.params.id, req.query);
    res.type('jpeg').set('Cache-Control', 'private, max-age=3600').send(bytes);
  });

  return router;
}
