import { id } from '@hopward/common/fields';
import { MOST_SLOTS, tastingForm } from '@hopward/common/schemas/tasting';
import { z } from 'zod';
import { applicantsOf, pickWinners } from '../../features/tastings/applications.js';
import { listTastings, readTasting, saveTasting } from '../../features/tastings/tastings.js';
import { pageQuery } from '../../lib/paging.js';
import { valid } from '../../lib/refusal.js';
import { createRouter, editable } from '../../lib/router.js';

const winners = z.object({ userIds: z.array(id).min(1).max(MOST_SLOTS) });

export function tastingRoutes(parts) {
  const router = createRouter();

  editable(router, '/tastings', parts, {
    schema: tastingForm,
    query: pageQuery,
    list: listTastings,
    read: readTasting,
    save: saveTasting,
  });

  router.get('/tastings/:id/applications', async (req, res) =>
    res.json(await applicantsOf(parts.db, req.params.id, valid(pageQuery, req.query))),
  );
  router.post('/tastings/:id/winners', async (req, res) =>
    res.json(await pickWinners(parts, req.params.id, valid(winners, req.body).userIds)),
  );

  return router;
}
