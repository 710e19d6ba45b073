import { gunzipSync, gzipSync } from 'node:zlib';
import { TILE_LAYER } from '@hopward/common/streets';
import vtpbf from 'vt-pbf';
import { inBatches } from '../../lib/batches.js';
import { cutTiles } from './cutTiles.js';
import { readStreets } from './readStreets.js';

const BATCH = 200;

/** Encodes tiles again from every file's piece of them, so that neighbouring cities both draw. */
async function joinPieces(tx, tiles) {
  const rows = await tx.rows(
    'select tile, array_agg(features order by file_id) as pieces from street_pieces where tile = any($1) group by tile',
    [tiles],
  );
  const bodies = rows.map(({ pieces }) => {
    const features = pieces.flatMap((piece) => JSON.parse(gunzipSync(piece)));
    return gzipSync(vtpbf.fromGeojsonVt({ [TILE_LAYER]: { features } }, { version: 2 }));
  });
  await tx.run('delete from street_tiles where tile = any($1)', [tiles]);
  await tx.run('insert into street_tiles select * from unnest($1::text[], $2::bytea[])', [
    rows.map(({ tile }) => tile),
    bodies,
  ]);
}

/** Stores a city's streets as tiles, in place of any imported under the same name. */
export async function importStreets(db, bytes, { name, credit, datum }) {
  const { features, bounds, skipped } = readStreets(bytes, { name, datum });
  const pieces = Array.from(cutTiles(features), (cut) => ({
    tile: cut.tile,
    body: gzipSync(JSON.stringify(cut.features)),
  }));

  await db.transaction(async (tx) => {
    await tx.run('lock table street_files in exclusive mode');
    const replaced = await tx.rows(
      'select tile from street_pieces join street_files f on f.id = file_id where lower(name) = lower($1)',
      [name],
    );
    await tx.run('delete from street_files where lower(name) = lower($1)', [name]);
    const { id } = await tx.one('insert into street_files (name, credit, bounds) values ($1, $2, $3) returning id', [
      name,
      credit,
      bounds,
    ]);
    await inBatches(pieces, BATCH, (batch) =>
      tx.run('insert into street_pieces (file_id, tile, features) select $1, * from unnest($2::text[], $3::bytea[])', [
        id,
        batch.map(({ tile }) => tile),
        batch.map(({ body }) => body),
      ]),
    );
    const touched = new Set([...replaced, ...pieces].map(({ tile }) => tile));
    await inBatches([...touched], BATCH, (tiles) => joinPieces(tx, tiles));
  });
  return { drawn: features.length, skipped, tiles: pieces.length };
}

export const streetFiles = (db) => db.rows('select id, name, credit, bounds from street_files order by id');

export const readTile = async (db, tile) =>
  (await db.one('select body from street_tiles where tile = $1', [tile]))?.body;
