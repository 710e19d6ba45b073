import { id } from '@hopward/common/fields';
import { venueId } from '@hopward/common/schemas/venue';
import { Router } from 'express';
import { found } from './refusal.js';

const PARAMETERS = { id, beerId: id, venueId };

/** A router on which a malformed id in the path answers 404. */
export function createRouter() {
  const router = Router();
  for (const [name, schema] of Object.entries(PARAMETERS)) {
    router.param(name, (req, res, next, value) => {
      req.params[name] = found(schema.safeParse(value).data);
      next();
    });
  }
  return router;
}
