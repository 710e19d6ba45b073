import { CONTACTS_AT_ONCE } from '@hopward/common/schemas/chat';
import { z } from 'zod';
import { block, CIRCLES, follow, matchContacts, peopleIn, readPerson } from '../features/people/people.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter, onAndOff } from '../lib/router.js';
import { limitPerAddress } from '../middleware/limits.js';
import { signedIn } from '../middleware/session.js';

const circleQuery = pageQuery.extend({ circle: z.enum(Object.keys(CIRCLES)).default('following') });
const contacts = z.object({ hashes: z.array(z.hash('sha256').toLowerCase()).max(CONTACTS_AT_ONCE) });

export function peopleRoutes(parts) {
  const { db } = parts;
  const router = createRouter();

  router.get('/users/:id', async (req, res) => res.json(await readPerson(db, req.params.id, req.user?.id)));

  onAndOff(router, '/users/:id/follow', signedIn, (req, on) => follow(parts, req.params.id, req.user.id, on));
  onAndOff(router, '/users/:id/block', signedIn, (req, on) => block(parts, req.params.id, req.user.id, on));

  router.get('/me/people', signedIn, async (req, res) =>
    res.json(await peopleIn(db, req.user.id, valid(circleQuery, req.query))),
  );

  router.post('/contacts/match', signedIn, limitPerAddress(parts.settings, 1 / 200), async (req, res) => {
    res.json({ items: await matchContacts(parts, req.user.id, valid(contacts, req.body).hashes), next: null });
  });

  return router;
}
