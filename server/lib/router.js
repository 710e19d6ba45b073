import { id } from '@hopward/common/fields';
import { venueId } from '@hopward/common/schemas/venue';
import { Router } from 'express';
import { searchQuery } from './paging.js';
import { found, valid } from './refusal.js';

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

/** A switch: PUT turns it on and DELETE off, so either can be sent twice. `set(req, on)` gives the reply. */
export function onAndOff(router, path, guard, set) {
  const handle = async (req, res) => res.json(await set(req, req.method === 'PUT'));
  router.route(path).put(guard, handle).delete(guard, handle);
}

/** The console's four routes for a kind of record. `save(context, id, fields)` adds one when `id` is null. */
export function editable(router, path, context, { schema, query = searchQuery, parameter = 'id', list, read, save }) {
  const one = `${path}/:${parameter}`;
  router.get(path, async (req, res) => res.json(await list(context, valid(query, req.query))));
  router.post(path, async (req, res) => res.status(201).json(await save(context, null, valid(schema, req.body))));
  router.get(one, async (req, res) => res.json(await read(context, req.params[parameter])));
  router.put(one, async (req, res) => res.json(await save(context, req.params[parameter], valid(schema, req.body))));
}

/** A handler that does `work(req)` and answers 204. */
export const withNoReply = (work) => async (req, res) => {
  await work(req);
  res.status(204).end();
};
