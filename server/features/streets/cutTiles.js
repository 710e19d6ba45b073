import { radians } from '@hopward/common/distance';
import { TILE_ZOOMS } from '@hopward/common/streets';
import GeoJSONVT from 'geojson-vt';

// Kinds not listed are in the tiles at every zoom.
const FIRST_ZOOM = { avenue: 8, park: 9, rail: 10, road: 11, stream: 11, station: 12, street: 12, path: 14 };
const NAMES_FROM_ZOOM = 12;

// An index keeps every tile that it has cut. So each tile at this zoom gets one of its own, which is then let go.
const DISTRICT_ZOOM = 10;

const indexOf = (features, options) =>
  new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: TILE_ZOOMS.max, indexMaxZoom: 0, ...options });

/** A tile and those under it, down to `lastZoom`, each as `{ at: [z, x, y], features }`. */
function* tilesUnder(index, [z, x, y], lastZoom) {
  const tile = index.getTile(z, x, y);
  if (!tile) return;
  yield { at: [z, x, y], features: tile.features };
  if (z === lastZoom) return;
  for (const corner of [0, 1, 2, 3])
    yield* tilesUnder(index, [z + 1, x * 2 + (corner & 1), y * 2 + (corner >> 1)], lastZoom);
}

const showsAt = (z, { kind }) => z >= (FIRST_ZOOM[kind] ?? TILE_ZOOMS.min);

/** The features of each district's tile, with a margin for what overhangs its edge. */
function byDistrict(features) {
  const side = 2 ** DISTRICT_ZOOM;
  const districts = new Map();
  for (const feature of features) {
    const [west, south, east, north] = feature.bbox;
    const [left, right] = [west, east].map((lng) => side * (lng / 360 + 0.5));
    const [top, bottom] = [north, south].map(
      (lat) => side * (0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI)),
    );
    for (let x = Math.floor(left - 0.02); x <= right + 0.02; x++) {
      for (let y = Math.floor(top - 0.02); y <= bottom + 0.02; y++) {
        if (!districts.get(x * side + y)?.features.push(feature))
          districts.set(x * side + y, { at: [DISTRICT_ZOOM, x, y], features: [feature] });
      }
    }
  }
  return districts.values();
}

function* everyTile(features) {
  yield* tilesUnder(
    indexOf(features.filter(({ properties }) => showsAt(DISTRICT_ZOOM, properties))),
    [0, 0, 0],
    DISTRICT_ZOOM - 1,
  );
  for (const district of byDistrict(features))
    yield* tilesUnder(indexOf(district.features), district.at, TILE_ZOOMS.max);
}

/** Every tile that the features, each with its `bbox`, show in: `{ tile: 'z/x/y', features }` in tile coordinates. */
export function* cutTiles(all) {
  for (const { at, features } of everyTile(all)) {
    const [z] = at;
    const shown = features
      .filter(({ tags }) => showsAt(z, tags))
      .map(({ type, geometry, tags }) => ({ type, geometry, tags: z >= NAMES_FROM_ZOOM ? tags : { kind: tags.kind } }));
    if (shown.length > 0) yield { tile: at.join('/'), features: shown };
  }
}
