// Venues in bands of latitude, each sorted by longitude, as points on the unit sphere. The squared chord between two
// points is four times the haversine of their angle, so the scan compares distances exactly with no trigonometry.
import { EARTH_RADIUS_M, radians } from '@hopward/common/distance';
import { isOpenAt } from '@hopward/common/hours/schedule';
import { VENUE_TYPES } from '@hopward/common/schemas/venue';
import { itemStart } from './replies.js';

// Keeps the radius inclusive whatever the rounding.
const SLACK_M = 1e-6;

const BANDS_PER_DEGREE = 50;

const bandOf = (lat) => Math.floor(lat * BANDS_PER_DEGREE);

const sortKey = (band, lng) => band * 1000 + lng;

const degrees = (angle) => (angle * 180) / Math.PI;

const typeBit = (type) => 1 << VENUE_TYPES.indexOf(type);

function unitVector({ lat, lng }) {
  const ring = Math.cos(radians(lat));
  return [ring * Math.cos(radians(lng)), ring * Math.sin(radians(lng)), Math.sin(radians(lat))];
}

/** The columns that the scan reads, side by side in memory. */
function layOut(unsorted) {
  const venues = [...unsorted].sort((a, b) => a.key - b.key);
  const keys = new Float64Array(venues.length);
  const points = new Float64Array(venues.length * 3);
  const typeBits = new Uint8Array(venues.length);
  venues.forEach((venue, i) => {
    keys[i] = venue.key;
    points.set(unitVector(venue), i * 3);
    typeBits[i] = typeBit(venue.type);
  });
  return { venues, keys, points, typeBits, schedules: venues.map((venue) => venue.schedule) };
}

function firstFrom(keys, key) {
  let low = 0;
  for (let high = keys.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The runs `[from, middle, to]` of the layout that cover a circle, the band through its centre first. */
function runsAround(keys, { lat, lng }, angle) {
  const halfWidth = degrees(Math.asin(Math.sin(angle) / Math.cos(radians(lat)))) + 1e-6;
  // Around a pole or across the 180th meridian, whole bands are taken.
  const [west, east] = Math.abs(lng) + halfWidth < 180 ? [lng - halfWidth, lng + halfWidth] : [-181, 181];
  const [south, centre, north] = [lat - degrees(angle), lat, lat + degrees(angle)].map(bandOf);
  const runs = [];
  const add = (band) => runs.push([west, lng, east].map((edge) => firstFrom(keys, sortKey(band, edge))));
  for (let step = 0; centre + step <= north || centre - step >= south; step++) {
    if (centre + step <= north) add(centre + step);
    if (step > 0 && centre - step >= south) add(centre - step);
  }
  return runs;
}

/** Venues with the same hours share a schedule, which works out each minute once. */
function isOpen(schedule, minute) {
  if (schedule.minute !== minute) {
    schedule.minute = minute;
    schedule.open = isOpenAt(schedule.hours, minute);
  }
  return schedule.open;
}

export function createVenueIndex() {
  const byId = new Map();
  const schedulesByJson = new Map();
  let layout;

  function scheduleOf(json) {
    if (!schedulesByJson.has(json)) schedulesByJson.set(json, { hours: JSON.parse(json), minute: null, open: false });
    return schedulesByJson.get(json);
  }

  function put(row) {
    const { id, name, nameEn, type, city, lat, lng } = row;
    const schedule = scheduleOf(row.hours);
    const { hours } = schedule;
    const key = sortKey(bandOf(lat), lng);
    const venue = { id, key, name, nameEn, type, city, lat, lng, hours, schedule, item: itemStart({ ...row, hours }) };
    const old = byId.get(id);
    // A new review changes nothing that the scan reads, so it costs no new layout.
    if (old?.lat === lat && old.lng === lng && old.type === type && old.schedule === schedule) {
      Object.assign(old, venue);
    } else {
      byId.set(id, venue);
      layout = undefined;
    }
  }

  function remove(id) {
    if (byId.delete(id)) layout = undefined;
  }

  /**
   * Counts the venues that match, and offers each to `keeper.offer(venue, chord)` unless it lies beyond
   * `keeper.farthest`. The scan runs outwards from the centre, so that bound tightens early.
   */
  function scan({ lat, lng, radiusM, types, openAtMinute, ids }, keeper) {
    const { venues, keys, points, typeBits, schedules } = (layout ??= layOut(byId.values()));
    const [x, y, z] = unitVector({ lat, lng });
    const angle = (radiusM + SLACK_M) / EARTH_RADIUS_M;
    const reach = (2 * Math.sin(angle / 2)) ** 2;
    const wanted = types.reduce((bits, type) => bits | typeBit(type), 0);

    let total = 0;
    for (const [from, middle, to] of runsAround(keys, { lat, lng }, angle)) {
      for (let n = from; n < to; n++) {
        const i = n < middle ? from + middle - 1 - n : n;
        const dx = points[i * 3] - x;
        const dy = points[i * 3 + 1] - y;
        const dz = points[i * 3 + 2] - z;
        const chord = dx * dx + dy * dy + dz * dz;
        if (chord > reach || (typeBits[i] & wanted) === 0) continue;
        if (openAtMinute !== undefined && !isOpen(schedules[i], openAtMinute)) continue;
        if (ids !== undefined && !ids.has(venues[i].id)) continue;
        total++;
        if (chord <= keeper.farthest) keeper.offer(venues[i], chord);
      }
    }
    return total;
  }

  return { put, remove, scan };
}
