import { cartLine, STORES } from '@hopward/common/schemas/shop';
import { z } from 'zod';
import { cartOf, putInCart, takeFromCart } from '../features/shop/cart.js';
import { productsIn, readProduct } from '../features/shop/products.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const storeQuery = pageQuery.extend({ store: z.enum(STORES).default('import') });

export function shopRoutes({ db }) {
  const router = createRouter().use('/cart', signedIn);

  router.get('/products', async (req, res) => res.json(await productsIn(db, req.user, valid(storeQuery, req.query))));
  router.get('/products/:id', async (req, res) => res.json(await readProduct(db, req.params.id, req.user)));

  router.get('/cart', async (req, res) => res.json(await cartOf(db, req.user.id)));

  router.put('/cart/:id', async (req, res) => {
    res.json(await putInCart(db, req.user.id, req.params.id, valid(cartLine, req.body).qty));
  });

  router.delete('/cart/:id', async (req, res) => {
    await takeFromCart(db, req.user.id, [req.params.id]);
    res.json(await cartOf(db, req.user.id));
  });

  return router;
}
