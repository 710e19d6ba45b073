import { TILE_ZOOMS } from '@hopward/common/streets';
import GeoJSONVT from 'geojson-vt';

// Kinds not listed are in the tiles at every zoom.
const FIRST_ZOOM = { avenue: 8, park: 9, rail: 10, road: 11, stream: 11, station: 12, street: 12, path: 14 };
const NAMES_FROM_ZOOM = 12;

/** Every tile that the features touch, as `{ tile: 'z/x/y', features }` in tile coordinates. */
export function* cutTiles(features) {
  const source = new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: TILE_ZOOMS.max });

  function* cut(z, x, y) {
    const tile = source.getTile(z, x, y);
    if (!tile) return;
    const shown = tile.features
      .filter(({ tags }) => z >= (FIRST_ZOOM[tags.kind] ?? TILE_ZOOMS.min))
      .map(({ type, geometry, tags }) => ({ type, geometry, tags: z >= NAMES_FROM_ZOOM ? tags : { kind: tags.kind } }));
    if (shown.length > 0) yield { tile: `${z}/${x}/${y}`, features: shown };
    if (z === TILE_ZOOMS.max) return;
    for (const corner of [0, 1, 2, 3]) yield* cut(z + 1, x * 2 + (corner & 1), y * 2 + (corner >> 1));
  }

  yield* cut(0, 0, 0);
}
