import { fold } from '@hopward/common/fold';
import { containing, paginate } from '../../lib/paging.js';
import { found, invalid, onBreach } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { indexBeers } from './terms.js';

/** Adds the breweries that these beers name and the catalogue lacks, and fills in a missing country or city. */
export function addBreweriesOf(tx, beers) {
  const byKey = new Map();
  for (const { brewery: name, country, city } of beers) {
    const key = fold(name);
    const earlier = byKey.get(key);
    byKey.set(key, {
      key,
      name: earlier?.name ?? name,
      country: earlier?.country ?? country,
      city: earlier?.city ?? city,
    });
  }
  return tx.run(
    `insert into breweries as w (name_key, name, country, city)
     select * from json_to_recordset($1) as given (key text, name text, country text, city text)
     on conflict (name_key) do update set country = coalesce(w.country, excluded.country), city = coalesce(w.city, excluded.city)
     where (w.country is null and excluded.country is not null) or (w.city is null and excluded.city is not null)`,
    [JSON.stringify([...byKey.values()])],
  );
}

export const searchBreweries = (db, { q, ...page }) =>
  paginate(
    db,
    {
      sql: `select w.*, (select count(*) from beers where brewery_id = w.id) as beer_count from breweries w where $1::text is null or name_key like $1`,
      values: [containing(q && fold(q))],
      keys: { name_key: 'text' },
      direction: 'asc',
    },
    page,
  );

export const readBrewery = async (db, id) => found(await db.one('select * from breweries where id = $1', [id]));

export const saveBrewery = (db, id, brewery) =>
  db.transaction(async (tx) => {
    const saved = await saveRow(tx, 'breweries', id, { ...brewery, nameKey: fold(brewery.name) }).catch(
      onBreach('one_brewery_per_name', invalid({ name: { en: 'Another brewery has this name', zh: '已有同名酒厂' } })),
    );
    const { ids } = await tx.one('select array(select id from beers where brewery_id = $1 for no key update) as ids', [
      saved,
    ]);
    await indexBeers(tx, ids);
    return readBrewery(tx, saved);
  });
