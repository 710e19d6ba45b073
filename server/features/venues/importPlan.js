import { findCity } from '@hopward/common/cities';
import { isOffMainland } from '@hopward/common/datum';
import { metresBetween } from '@hopward/common/distance';
import { fold } from '@hopward/common/fold';
import { inBatches } from '../../lib/batches.js';
import { lockVenues } from './facts.js';

// Wide enough for rounded coordinates, and narrower than two branches in one mall.
const SAME_SPOT_M = 15;
const BANDS_PER_DEGREE = 5000;
const ANOTHER_CITY_M = 50_000;

/** Venues by name and band of latitude, so that a chain of thousands costs no more to look through than one bar. */
function createSpots() {
  const bands = new Map();
  const bandOf = (venue) => Math.floor(venue.lat * BANDS_PER_DEGREE);
  return {
    add(venue) {
      const key = `${bandOf(venue)} ${fold(venue.name)}`;
      if (!bands.get(key)?.push(venue)) bands.set(key, [venue]);
    },
    /** The venue of the same name at the same spot, if there is one that `isFree`. */
    find(venue, isFree = () => true) {
      const name = fold(venue.name);
      for (const step of [0, -1, 1]) {
        const match = bands
          .get(`${bandOf(venue) + step} ${name}`)
          ?.find((other) => isFree(other) && metresBetween(venue, other) <= SAME_SPOT_M);
        if (match) return match;
      }
    },
  };
}

function unknownCities(rows) {
  const oneRowEach = new Map(rows.map((row) => [row.city, row]));
  const unknown = [...oneRowEach.values()].filter((row) => !findCity(row.city) && !isOffMainland(row));
  if (unknown.length === 0) return [];
  return [`Unknown cities, taken to be on the mainland: ${unknown.map(({ city }) => city).join(', ')}`];
}

/** Matches each row to a venue by id, or else by the same name at the same spot. */
export async function planVenues(tx, rows, { fields, refuse, dryRun }) {
  if (!dryRun) await lockVenues(tx);
  const venues = await tx.rows(
    `select id, external_id, name, name_en, type, address, city, phone, lat, lng, hours_text
       ${fields.includes('hours') ? '' : ', hours'}
     from venues order by id`,
  );
  const byId = new Map(venues.map((venue) => [venue.externalId, venue]));
  const taken = new Set(rows.map((row) => byId.get(row.externalId)));
  const stored = createSpots();
  venues.filter((venue) => !taken.has(venue)).forEach(stored.add);
  // Rows with ids are different venues by the operator's word; a row without one may repeat any other.
  const inFile = createSpots();
  if (rows.some((row) => !row.externalId)) rows.filter((row) => row.externalId).forEach(inFile.add);

  const compared = fields.map((field) => (field === 'hours' ? 'hoursText' : field));
  const additions = [];
  const updates = [];

  function place(row) {
    if (!row.externalId) {
      const twin = inFile.find(row);
      if (twin) return refuse(row.line, 'name', `Same name and spot as line ${twin.line}`);
      inFile.add(row);
    }
    const venue = byId.get(row.externalId) ?? stored.find(row, (other) => !taken.has(other));
    if (!venue) return additions.push(row);
    if (row.name !== venue.name && metresBetween(row, venue) > ANOTHER_CITY_M) {
      return refuse(row.line, 'externalId', `This id belongs to ${venue.name} in ${venue.city}`);
    }
    taken.add(venue);
    row.externalId ??= venue.externalId;
    if (compared.every((field) => row[field] === venue[field])) return;
    const given = Object.fromEntries([...fields, ...compared, 'line'].map((field) => [field, row[field]]));
    updates.push({ ...venue, ...given });
  }

  await inBatches(rows, 5000, (batch) => batch.forEach(place));
  return { additions, updates, notes: unknownCities(rows) };
}
