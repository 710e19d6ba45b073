import { instant } from '@hopward/common/fields';
import { runDueWork } from '@hopward/server/dueWork.js';
import { valid } from '@hopward/server/lib/refusal.js';
import { Router } from 'express';
import { z } from 'zod';

/** The controls of the stand-ins. */
export function devRoutes(parts) {
  const router = Router();

  router.get('/dev/outbox', (req, res) => res.json({ items: parts.outbox, next: null }));

  router.post('/dev/clock', async (req, res) => {
    parts.clock.moveTo(valid(z.object({ now: instant }), req.body).now);
    await runDueWork(parts);
    res.json({ now: parts.clock.now() });
  });

  router.post('/dev/payments', (req, res) => {
    parts.payments.declining = valid(z.object({ declining: z.boolean() }), req.body).declining;
    res.status(204).end();
  });

  return router;
}
