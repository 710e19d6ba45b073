import { id, optional } from '@hopward/common/fields';
import { comment, postOn, report, TOPICS } from '@hopward/common/schemas/post';
import { z } from 'zod';
import { addComment, commentsOn, deleteComment } from '../features/posts/comments.js';
import { joinMeetup, leaveMeetup } from '../features/posts/meetups.js';
import { reportPost } from '../features/posts/moderation.js';
import { createPost, deletePost, feed, likePost, readPost } from '../features/posts/posts.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter, onAndOff, withNoReply } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const feedQuery = pageQuery.extend({ topic: optional(z.enum(TOPICS)), author: optional(id) });

export function postRoutes(parts) {
  const { db } = parts;
  const router = createRouter();

  router.get('/posts', async (req, res) => res.json(await feed(db, req.user?.id, valid(feedQuery, req.query))));

  router.post('/posts', signedIn, async (req, res) => {
    res.status(201).json(await createPost(parts, req.user.id, valid(postOn(req.body?.topic), req.body)));
  });

  router.get('/posts/:id', async (req, res) => res.json(await readPost(db, req.params.id, req.user?.id)));

  router.delete(
    '/posts/:id',
    signedIn,
    withNoReply((req) => deletePost(db, req.params.id, req.user.id)),
  );

  onAndOff(router, '/posts/:id/like', signedIn, (req, liked) => likePost(db, req.params.id, req.user.id, liked));

  router
    .route('/posts/:id/join')
    .post(signedIn, async (req, res) => res.json(await joinMeetup(parts, req.params.id, req.user)))
    .delete(signedIn, async (req, res) => res.json(await leaveMeetup(parts, req.params.id, req.user.id)));

  router.get('/posts/:id/comments', async (req, res) => {
    res.json(await commentsOn(db, req.params.id, req.user?.id, valid(pageQuery, req.query)));
  });

  router.post('/posts/:id/comments', signedIn, async (req, res) => {
    res.status(201).json(await addComment(parts, req.params.id, req.user, valid(comment, req.body)));
  });

  router.delete(
    '/comments/:id',
    signedIn,
    withNoReply((req) => deleteComment(db, req.params.id, req.user.id)),
  );

  router.post('/reports', signedIn, async (req, res) => {
    res.status(201).json(await reportPost(db, req.user.id, valid(report, req.body)));
  });

  return router;
}
