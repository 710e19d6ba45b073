// From an operator's GeoJSON, tagged as OpenStreetMap tags things, to the features that the map draws.
import { positionProblem, toWgs84 } from '@hopward/common/datum';
import { badFile } from '../../lib/refusal.js';

export const STREET_LIMITS = { bytes: 200 * 2 ** 20, degrees: 6 };

const DEPTHS = { Point: 0, MultiPoint: 1, LineString: 1, MultiLineString: 2, Polygon: 2, MultiPolygon: 3 };

// Each is a kind, the shape it must have, a tag, and the tag's values.
const KINDS = [
  ['water', 'Polygon', 'natural', /^(water|bay)$/],
  ['water', 'Polygon', 'waterway', /^(riverbank|dock)$/],
  ['water', 'Polygon', 'landuse', /^(reservoir|basin)$/],
  ['park', 'Polygon', 'leisure', /^(park|garden)$/],
  ['river', 'LineString', 'waterway', /^river$/],
  ['stream', 'LineString', 'waterway', /^(canal|stream)$/],
  ['highway', 'LineString', 'highway', /^(motorway|trunk)(_link)?$/],
  ['avenue', 'LineString', 'highway', /^(primary|secondary)(_link)?$/],
  ['road', 'LineString', 'highway', /^tertiary(_link)?$/],
  ['street', 'LineString', 'highway', /^(residential|unclassified|living_street|pedestrian|road)$/],
  ['path', 'LineString', 'highway', /^(service|footway|path|cycleway|steps|track)$/],
  ['rail', 'LineString', 'railway', /^(subway|rail|light_rail|monorail|tram)$/],
  ['station', 'Point', 'railway', /^(station|halt)$/],
];

const emptyBox = () => [Infinity, Infinity, -Infinity, -Infinity];

function stretch(box, point) {
  point.forEach((degrees, axis) => {
    box[axis] = Math.min(box[axis], degrees);
    box[axis + 2] = Math.max(box[axis + 2], degrees);
  });
}

function featuresIn(bytes) {
  let json;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw badFile(`The file is not UTF-8 JSON: ${error.message}`);
  }
  if (!Array.isArray(json?.features)) throw badFile('The file is not a GeoJSON FeatureCollection.');
  return json.features;
}

/** Gives `{ features, bounds, skipped }`, in WGS-84. The file's `name` stands for its city. */
export function readStreets(bytes, { name, datum }) {
  const bounds = emptyBox();

  function convert(coordinates, depth, where, bbox) {
    if (!Array.isArray(coordinates)) throw badFile(`${where} has malformed coordinates.`);
    if (depth > 0) return coordinates.map((inner) => convert(inner, depth - 1, where, bbox));
    const given = { city: name, lng: coordinates[0], lat: coordinates[1] };
    if (!Number.isFinite(given.lng) || !Number.isFinite(given.lat))
      throw badFile(`${where} has malformed coordinates.`);
    const [problem] = positionProblem(given) ?? [];
    if (problem) throw badFile(`${where}, at [${coordinates}]: ${problem}.`);
    const { lat, lng } = toWgs84(given, datum);
    for (const box of [bbox, bounds]) stretch(box, [lng, lat]);
    return [lng, lat];
  }

  const all = featuresIn(bytes);
  const features = all.flatMap((feature, i) => {
    const { type, coordinates } = feature?.geometry ?? {};
    if (!Object.hasOwn(DEPTHS, type) || coordinates?.length === 0) return [];
    const tags = feature.properties?.tags ?? feature.properties ?? {};
    const [kind] = KINDS.find(([, shape, tag, values]) => type.endsWith(shape) && values.test(tags[tag])) ?? [];
    if (!kind) return [];
    const properties = { kind };
    if (tags.name) properties.name = String(tags.name);
    if (tags['name:en']) properties.nameEn = String(tags['name:en']);
    const bbox = emptyBox();
    return {
      type: 'Feature',
      bbox,
      properties,
      geometry: { type, coordinates: convert(coordinates, DEPTHS[type], `Feature ${i + 1}`, bbox) },
    };
  });

  if (features.length === 0) {
    throw badFile('Nothing in the file is tagged highway, waterway, natural=water, leisure=park or railway.');
  }
  if (Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]) > STREET_LIMITS.degrees) {
    throw badFile(`The file spans over ${STREET_LIMITS.degrees} degrees. Bring one file per city.`);
  }
  return { features, bounds, skipped: all.length - features.length };
}
