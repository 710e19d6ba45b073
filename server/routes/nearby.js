import { id, instant, integer, number, optional, position } from '@hopward/common/fields';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, VENUE_TYPES } from '@hopward/common/schemas/venue';
import { reject } from '@hopward/common/validation';
import { Router } from 'express';
import { z } from 'zod';
import { nearestVenues, venuePins } from '../features/nearby/search.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';

const types = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(z.enum(VENUE_TYPES)));

const openAt = z.string().transform((value, context) => {
  if (value === 'now') return value;
  // The + of an offset arrives as a space unless the caller encoded it.
  const { data } = instant.safeParse(value.replace(/ (?=\d\d:\d\d$)/, '+'));
  return (
    data ?? reject(context, 'Must be "now" or a time like 2027-03-05T23:10:00+08:00', '须为 now 或带时区的 ISO 时间')
  );
});

const areaQuery = position.extend({
  radius: number({ min: 0.001, max: MAX_RADIUS_KM }).default(DEFAULT_RADIUS_KM),
  type: optional(types),
  open: optional(openAt),
  beer: optional(id),
});

const listQuery = areaQuery.extend({
  cursor: pageQuery.shape.cursor,
  limit: integer({ min: 1, max: 200 }).default(50),
});

export function nearbyRoutes(parts) {
  const router = Router();

  router.get('/venues', async (req, res) => {
    const bytes = await nearestVenues(parts, valid(listQuery, req.query));
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    res.setHeader('Content-Length', bytes.length);
    res.end(bytes, 'latin1');
  });

  router.get('/venues/pins', async (req, res) => {
    res.set('X-Content-Type-Options', 'nosniff').json(await venuePins(parts, valid(areaQuery, req.query)));
  });

  return router;
}
