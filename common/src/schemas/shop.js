import { z } from 'zod';
import { id, integer, optional, optionalPhoto, text } from '../fields.js';
import { says } from '../validation.js';
import { phone } from './account.js';

export const STORES = ['import', 'points', 'members'];
export const ORDER_STATUSES = ['pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded'];
export const ORDER_LIMITS = { lines: 50, qty: 99 };

export const addressForm = z.object({
  name: text({ max: 40 }),
  phone,
  region: text({ max: 80 }),
  line: text({ max: 200 }),
  isDefault: z.boolean().default(false),
});

const qty = integer({ min: 1, max: ORDER_LIMITS.qty }).default(1);

export const cartLine = z.object({ qty });

export const orderRequest = z.object({
  items: z
    .array(z.object({ productId: id, qty }))
    .min(1)
    .max(ORDER_LIMITS.lines),
  addressId: id,
  /** The points that the buyer was shown. They are taken at once, so a changed cost refuses the order. */
  totalPoints: optional(integer({ min: 0, max: 2e9 })),
});

const REQUIRED = ['Required', '此项必填'];

export const productForm = z
  .object({
    store: z.enum(STORES),
    title: text({ max: 120 }),
    description: optional(text({ max: 2000 })),
    photoUrl: optionalPhoto,
    beerId: optional(id),
    priceFen: optional(integer({ min: 0, max: 1e8 })),
    pointsCost: optional(integer({ min: 0, max: 400_000 })),
    /** For a new product. An existing one takes `stockChange`, so an edit cannot undo a sale made meanwhile. */
    stock: integer({ min: 0, max: 1e8 }).default(0),
    stockChange: optional(integer({ min: -1e6, max: 1e6 })),
    limitPerUser: optional(integer({ min: 1, max: 1e6 })),
    active: z.boolean().default(true),
  })
  .refine(({ store, priceFen }) => store === 'points' || priceFen, says(...REQUIRED, 'priceFen'))
  .refine(({ store, pointsCost }) => store !== 'points' || pointsCost, says(...REQUIRED, 'pointsCost'))
  .transform((product) => ({ ...product, [product.store === 'points' ? 'priceFen' : 'pointsCost']: null }));
