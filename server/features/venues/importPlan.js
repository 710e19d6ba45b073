import { findCity } from '@hopward/common/cities';
import { isOffMainland } from '@hopward/common/datum';
import { metresBetween } from '@hopward/common/distance';
import { inBatches } from '../../lib/batches.js';
import { noteOn, updateOf } from '../sheets/importSheet.js';
import { lockVenues } from './facts.js';
import { createSpots } from './spots.js';

const ACROSS_TOWN_M = 10_000;
const FAR_FROM_CITY_M = 300_000;

function notesOnCities(rows) {
  const cities = new Map([...new Set(rows.map(({ city }) => city))].map((city) => [city, findCity(city)]));
  const unknown = rows.filter((row) => !cities.get(row.city) && !isOffMainland(row));
  const astray = rows.filter(
    (row) => cities.get(row.city) && metresBetween(row, cities.get(row.city)) > FAR_FROM_CITY_M,
  );
  return [
    ...noteOn('Unknown cities, taken to be on the mainland', [...new Set(unknown.map(({ city }) => city))]),
    ...noteOn(
      `Lines whose position is over ${FAR_FROM_CITY_M / 1000} km from their city`,
      astray.map(({ line }) => line),
    ),
  ];
}

/** Two sheets that are both numbered from 1 must not overwrite each other. */
const isAnotherVenue = (row, venue) =>
  (row.name !== venue.name || row.city !== venue.city) && metresBetween(row, venue) > ACROSS_TOWN_M;

/** Matches each row to a venue by id, or else by the same name at the same spot. */
export async function planVenues(tx, rows, { refuse, dryRun }) {
  if (!dryRun) await lockVenues(tx);
  const venues = await tx.rows(
    `select id, external_id, name, name_en, type, address, city, phone, lat, lng, hours_text
       ${rows.every((row) => row.fields.includes('hours')) ? '' : ', hours'}
     from venues order by id`,
  );
  const byId = new Map(venues.map((venue) => [venue.externalId, venue]));
  const taken = new Set(rows.map((row) => byId.get(row.externalId)));
  const stored = createSpots();
  venues.filter((venue) => !taken.has(venue)).forEach(stored.add);
  // Rows with ids are different venues by the operator's word; a row without one may repeat any other.
  const inFile = createSpots();
  if (rows.some((row) => !row.externalId)) rows.filter((row) => row.externalId).forEach(inFile.add);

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
    if (isAnotherVenue(row, venue)) {
      return refuse(row.line, 'externalId', `This id belongs to ${venue.name} in ${venue.city}`);
    }
    taken.add(venue);
    row.externalId ??= venue.externalId;
    const changed = row.fields
      .map((field) => (field === 'hours' ? 'hoursText' : field))
      .filter((field) => row[field] !== venue[field]);
    if (changed.length > 0)
      updates.push(updateOf(venue, row, changed.includes('hoursText') ? [...changed, 'hours'] : changed));
  }

  await inBatches(rows, 5000, (batch) => batch.forEach(place));
  return { additions, updates, notes: notesOnCities(rows) };
}
