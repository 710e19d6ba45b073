import { pointsAdjustment } from '@hopward/common/schemas/account';
import { z } from 'zod';
import { readUser, searchUsers } from '../../features/accounts/directory.js';
import { ledgerOf, postPoints } from '../../features/points/ledger.js';
import { setMembership } from '../../features/shop/cart.js';
import { pageQuery, searchQuery } from '../../lib/paging.js';
import { valid } from '../../lib/refusal.js';
import { createRouter } from '../../lib/router.js';

const membership = z.object({ isMember: z.boolean() });

export function userRoutes(parts) {
  const { db, clock } = parts;
  const router = createRouter();

  router.get('/users', async (req, res) => res.json(await searchUsers(parts, valid(searchQuery, req.query))));

  router.get('/users/:id', async (req, res) => res.json(await readUser(db, req.params.id)));

  router.patch('/users/:id', async (req, res) => {
    await setMembership(db, req.params.id, valid(membership, req.body).isMember);
    res.json(await readUser(db, req.params.id));
  });

  router.get('/users/:id/points', async (req, res) =>
    res.json(await ledgerOf(db, req.params.id, valid(pageQuery, req.query))),
  );

  router.post('/users/:id/points', async (req, res) => {
    const { id } = await readUser(db, req.params.id);
    await postPoints(db, { userId: id, ...valid(pointsAdjustment, req.body), reason: 'admin', at: clock.now() });
    res.json(await readUser(db, id));
  });

  return router;
}
