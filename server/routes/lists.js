import { listName, listOrder } from '@hopward/common/schemas/list';
import {
  addToList,
  createList,
  deleteList,
  listsOf,
  removeFromList,
  renameList,
  reorderList,
} from '../features/lists/lists.js';
import { valid } from '../lib/refusal.js';
import { createRouter, withNoReply } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const edit = (apply) => withNoReply((req) => apply({ ...req.params, userId: req.user.id, body: req.body }));

export function listRoutes(parts) {
  const { db } = parts;
  const router = createRouter().use('/lists', signedIn);

  router.get('/lists', async (req, res) => res.json({ items: await listsOf(db, req.user.id), next: null }));

  router
    .route('/lists/:id')
    .put(edit(({ id, userId, body }) => createList(parts, id, userId, valid(listName, body).name)))
    .patch(edit(({ id, userId, body }) => renameList(db, id, userId, valid(listName, body).name)))
    .delete(edit(({ id, userId }) => deleteList(db, id, userId)));

  router
    .route('/lists/:id/beers/:beerId')
    .put(edit(({ id, userId, beerId }) => addToList(db, id, userId, beerId)))
    .delete(edit(({ id, userId, beerId }) => removeFromList(db, id, userId, beerId)));

  router
    .route('/lists/:id/order')
    .put(edit(({ id, userId, body }) => reorderList(db, id, userId, valid(listOrder, body).beerIds)));

  return router;
}
