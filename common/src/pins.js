// The wire form of a map's pins: a row of values each, with the types, cities and hours that repeat kept in tables.

// A tenth of a metre, as Navigate hands it on.
const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;

function placeIn(table, value) {
  if (!table.has(value)) table.set(value, table.size);
  return table.get(value);
}

/** Venues with the same hours are expected to share one `hours` object. */
export function packPins(venues) {
  const [types, cities, hours] = [new Map(), new Map(), new Map()];
  const rows = venues.map((venue) => [
    venue.id,
    rounded(venue.lat),
    rounded(venue.lng),
    venue.name,
    venue.nameEn,
    placeIn(types, venue.type),
    placeIn(cities, venue.city),
    placeIn(hours, venue.hours),
  ]);
  return { types: [...types.keys()], cities: [...cities.keys()], hours: [...hours.keys()], rows };
}

export const unpackPins = ({ types, cities, hours, rows }) =>
  rows.map(([id, lat, lng, name, nameEn, type, city, schedule]) => ({
    id,
    lat,
    lng,
    name,
    nameEn,
    type: types[type],
    city: cities[city],
    hours: hours[schedule],
  }));
