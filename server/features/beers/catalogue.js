// The operator's side of the catalogue.
import { randomUUID } from 'node:crypto';
import { fold } from '@hopward/common/fold';
import { containing, paginate } from '../../lib/paging.js';
import { found, invalid, onBreach } from '../../lib/refusal.js';
import { checkPhotos } from '../media/photos.js';
import { BARCODES, BEER_ROW, BREWERY_NAME } from './beers.js';
import { addBreweriesOf } from './breweries.js';
import { searchBeers } from './search.js';
import { indexBeers } from './terms.js';

const FOR_OPERATORS = `${BEER_ROW}, ${BARCODES}, b.external_id, b.ibu, b.description, b.created_at`;

const ifBarcodeTaken = onBreach(
  'one_beer_per_barcode',
  invalid({ barcodes: { en: 'Another beer in the catalogue has this barcode', zh: '该条码已属于另一款酒' } }),
);

/** Adds or replaces whole beers, with their breweries, barcodes and search terms. */
export async function writeBeers(tx, given) {
  const beers = given.map((beer) => ({
    ...beer,
    id: beer.id ?? randomUUID(),
    breweryKey: fold(beer.brewery),
    styleKey: beer.style && fold(beer.style),
  }));
  const ids = beers.map(({ id }) => id);
  await addBreweriesOf(tx, beers);
  await tx.run('delete from beer_barcodes where beer_id = any($1)', [ids]);
  await tx
    .run(
      `with given as (
         select * from json_to_recordset($1) as beer (id uuid, "externalId" text, name text, "breweryKey" text, style text,
           "styleKey" text, abv numeric, ibu integer, description text, "photoUrl" text, status text, barcodes text[])
       ), written as (
         insert into beers (id, external_id, name, brewery_id, style, style_key, abv, ibu, description, photo_url, status)
         select id, "externalId", name, (select id from breweries where name_key = "breweryKey"), style, "styleKey", abv, ibu,
           description, "photoUrl", coalesce(status, 'active') from given
         on conflict (id) do update set (external_id, name, brewery_id, style, style_key, abv, ibu, description, photo_url, status) =
           (excluded.external_id, excluded.name, excluded.brewery_id, excluded.style, excluded.style_key, excluded.abv,
            excluded.ibu, excluded.description, excluded.photo_url, excluded.status)
       )
       insert into beer_barcodes select unnest(barcodes), id, coalesce(status, 'active') from given`,
      [JSON.stringify(beers)],
    )
    .catch(ifBarcodeTaken);
  await indexBeers(tx, ids);
  return ids;
}

export const readBeerAsOperator = async (db, id) =>
  found(await db.one(`select ${FOR_OPERATORS} from beers b where id = $1`, [id]));

/** Every beer that an import may match: suggestions that were never approved are not the operator's. */
export const importableBeers = (db) =>
  db.rows(
    `select ${FOR_OPERATORS}, w.country, w.city from beers b left join breweries w on w.id = b.brewery_id
     where status = 'active' or suggested_brewery is null or b.external_id is not null`,
  );

export function listBeers(db, { q, status, ...page }) {
  if (q && status === 'active') return searchBeers(db, null, { q, ...page });
  const sql = `select ${FOR_OPERATORS}, (select nickname from users where id = suggested_by) as suggester from beers b
               where status = $1 and ($2::text is null or name || ' ' || ${BREWERY_NAME} ilike $2)`;
  return paginate(db, { sql, values: [status, containing(q)] }, page);
}

/** Adds a beer or, with an `id`, changes the fields given. Approving and rejecting are changes of `status`. */
export const saveBeer = (db, id, change) =>
  db.transaction(async (tx) => {
    await checkPhotos(tx, { photoUrl: change.photoUrl });
    await tx.run('select from beers where id = $1 for no key update', [id]);
    if (change.status === 'rejected') {
      await tx.run("update beers set status = 'rejected' where id = $1", [id]);
      await indexBeers(tx, [id]);
      return readBeerAsOperator(tx, id);
    }
    const [saved] = await writeBeers(tx, [{ ...(id && (await readBeerAsOperator(tx, id))), ...change }]);
    return readBeerAsOperator(tx, saved);
  });
