export const EARTH_RADIUS_M = 6_371_008.8;
export const WALKABLE_M = 2000;

const STREET_DETOUR = 1.3;
const WALK_M_PER_MINUTE = 80;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine, between two `{ lat, lng }`. */
export function metresBetween(a, b) {
  const h =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The point so many metres east and north of another. Good to a few metres at the scale of a city. */
export function offsetBy({ lat, lng }, eastM, northM) {
  const metresPerDegree = radians(EARTH_RADIUS_M);
  const northLat = lat + northM / metresPerDegree;
  return { lat: northLat, lng: lng + eastM / (metresPerDegree * Math.cos(radians((lat + northLat) / 2))) };
}

/** `{ value, unit }`, rounded before the unit is chosen: 998 m is 1.0 km. */
export function roundDistance(metres) {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return { value: String(tens), unit: 'm' };
  const km = Math.round(metres / 100) / 10;
  return { value: km < 100 ? km.toFixed(1) : String(Math.round(km)), unit: 'km' };
}

/** An estimate, or null when it is too far to walk. */
export const walkMinutes = (metres) =>
  metres <= WALKABLE_M ? Math.max(1, Math.ceil((metres * STREET_DETOUR) / WALK_M_PER_MINUTE)) : null;
