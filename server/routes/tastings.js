import { flag } from '@hopward/common/fields';
import { application } from '@hopward/common/schemas/tasting';
import { apply } from '../features/tastings/applications.js';
import { listTastings, readTasting } from '../features/tastings/tastings.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const tastingQuery = pageQuery.extend({ mine: flag.default(false) });

export function tastingRoutes(parts) {
  const router = createRouter();

  router.get('/tastings', async (req, res) =>
    res.json(await listTastings(parts, valid(tastingQuery, req.query), req.user?.id)),
  );
  router.get('/tastings/:id', async (req, res) => res.json(await readTasting(parts, req.params.id, req.user?.id)));

  router.post('/tastings/:id/applications', signedIn, async (req, res) => {
    res.status(201).json(await apply(parts, req.params.id, req.user.id, valid(application, req.body)));
  });

  return router;
}
