import { EARTH_RADIUS_M } from '@hopward/common/distance';
import { writeCursor } from '../../lib/paging.js';

/**
 * A venue's JSON up to its distance, written once when it enters the index. The string holds UTF-8 bytes, one to a
 * character, so it takes half the memory of Chinese text and is sent without being encoded again.
 */
export const itemStart = (venue) =>
  Buffer.from(`${JSON.stringify(venue).slice(0, -1)},"distanceM":`).toString('latin1');

const metresOf = (chord) => Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord) / 2));

/** `{ items, next, total }` in the same form. `found` holds one more than `limit` when there is a next page. */
export function pageBytes(found, limit, total) {
  const page = found.slice(0, limit);
  const next = found.length > limit ? `"${writeCursor([page.at(-1).chord, page.at(-1).id])}"` : null;
  let items = '';
  for (const { venue, chord } of page) items += `${items && ','}${venue.item}${metresOf(chord)}}`;
  return `{"items":[${items}],"next":${next},"total":${total}}`;
}
