import { ORDER_STATUSES, productForm } from '@hopward/common/schemas/shop';
import { z } from 'zod';
import { moveOrder, OPERATOR_MOVES } from '../../features/shop/lifecycle.js';
import { readOrder, searchOrders } from '../../features/shop/orders.js';
import { settlePayments } from '../../features/shop/payments.js';
import { readProductAsOperator, saveProduct, searchProducts } from '../../features/shop/products.js';
import { searchQuery } from '../../lib/paging.js';
import { valid } from '../../lib/refusal.js';
import { createRouter, editable } from '../../lib/router.js';

const orderQuery = searchQuery.extend({ status: z.enum(ORDER_STATUSES).default('paid') });
const move = z.object({ status: z.enum(OPERATOR_MOVES) });

export function shopRoutes(parts) {
  const { db } = parts;
  const router = createRouter();

  editable(router, '/products', db, {
    schema: productForm,
    list: searchProducts,
    read: readProductAsOperator,
    save: saveProduct,
  });

  router.get('/orders', async (req, res) => res.json(await searchOrders(db, valid(orderQuery, req.query))));

  router.patch('/orders/:id', async (req, res) => {
    const buyerId = await moveOrder(parts, req.params.id, valid(move, req.body).status);
    await settlePayments(parts, req.params.id);
    res.json(await readOrder(db, req.params.id, buyerId));
  });

  return router;
}
