import { z } from 'zod';
import { id, text } from '../fields.js';

export const LIST_LIMITS = { lists: 50, beers: 200 };

export const listName = z.object({ name: text({ max: 30 }) });

export const listOrder = z.object({ beerIds: z.array(id).max(LIST_LIMITS.beers) });
