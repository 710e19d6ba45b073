import { z } from 'zod';
import { judgePost, QUEUES, reportedPosts } from '../../features/posts/moderation.js';
import { pageQuery } from '../../lib/paging.js';
import { valid } from '../../lib/refusal.js';
import { createRouter } from '../../lib/router.js';

const queueQuery = pageQuery.extend({ queue: z.enum(Object.keys(QUEUES)).default('waiting') });
const verdict = z.object({ status: z.enum(['visible', 'hidden']) });

export function moderationRoutes({ db }) {
  const router = createRouter();
  router.get('/reports', async (req, res) => res.json(await reportedPosts(db, valid(queueQuery, req.query))));
  router.patch('/posts/:id', async (req, res) =>
    res.json(await judgePost(db, req.params.id, valid(verdict, req.body).status)),
  );
  return router;
}
