import { chinaMinute } from '@hopward/common/hours/schedule';
import { packPins } from '@hopward/common/pins';
import { VENUE_TYPES } from '@hopward/common/schemas/venue';
import { z } from 'zod';
import { readCursor } from '../../lib/paging.js';
import { idsOfVenuesServing } from '../beers/taps.js';
import { Nearest } from './nearest.js';
import { pageBytes } from './replies.js';

async function scan({ db, currentVenues, clock }, { lat, lng, radius, type, open, beer }, keeper) {
  const ids = beer ? await idsOfVenuesServing(db, beer) : undefined;
  const openAtMinute = open ? chinaMinute(open === 'now' ? clock.now() : open) : undefined;
  const index = await currentVenues();
  return index.scan({ lat, lng, radiusM: radius * 1000, types: type ?? VENUE_TYPES, openAtMinute, ids }, keeper);
}

/** A page of the nearest venues, as the bytes of its JSON in a latin1 string. */
export async function nearestVenues(parts, query) {
  const [chord, id] = query.cursor ? readCursor(query.cursor, [z.number(), z.int()]) : [-1, 0];
  const nearest = new Nearest(query.limit + 1, { chord, id });
  const total = await scan(parts, query, nearest);
  return pageBytes(nearest.found, query.limit, total);
}

/** Every venue that matches, with only what a pin needs. */
export async function venuePins(parts, query) {
  const venues = [];
  await scan(parts, query, { farthest: Infinity, offer: (venue) => venues.push(venue) });
  return packPins(venues);
}
