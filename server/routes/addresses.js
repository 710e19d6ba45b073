import { addressForm } from '@hopward/common/schemas/shop';
import { addressesOf, deleteAddress, readAddress, saveAddress } from '../features/shop/addresses.js';
import { valid } from '../lib/refusal.js';
import { createRouter, withNoReply } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

export function addressRoutes({ db }) {
  const router = createRouter().use('/addresses', signedIn);
  const save = (req) => saveAddress(db, req.params.id, req.user.id, valid(addressForm, req.body));

  router.get('/addresses', async (req, res) => res.json({ items: await addressesOf(db, req.user.id), next: null }));
  router.post('/addresses', async (req, res) => res.status(201).json(await save(req)));

  router
    .route('/addresses/:id')
    .get(async (req, res) => res.json(await readAddress(db, req.params.id, req.user.id)))
    .put(async (req, res) => res.json(await save(req)))
    .delete(withNoReply((req) => deleteAddress(db, req.params.id, req.user.id)));

  return router;
}
