import { checkIn } from '../features/points/earning.js';
import { ledgerOf } from '../features/points/ledger.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

export function pointsRoutes(parts) {
  const router = createRouter();
  router.post('/checkins', signedIn, async (req, res) => res.status(201).json(await checkIn(parts, req.user.id)));
  router.get('/me/points', signedIn, async (req, res) =>
    res.json(await ledgerOf(parts.db, req.user.id, valid(pageQuery, req.query))),
  );
  return router;
}
