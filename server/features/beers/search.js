import { id } from '@hopward/common/fields';
import { fold } from '@hopward/common/fold';
import { z } from 'zod';
import { paginate, readCursor, writeCursor } from '../../lib/paging.js';
import { BEER_ROW } from './beers.js';
import { termOf, TIERS, wordsOf } from './terms.js';

const MOST_WORDS = 12;
const CURSOR = [z.literal([0, 1]), z.literal(Object.values(TIERS)), z.string().regex(/^[^\0]*$/), id];

const filtersOn = (table) =>
  `($1::text is null or ${table}.style_key = $1) and ($2::real is null or ${table}.abv::real >= $2) and ($3::real is null or ${table}.abv::real <= $3)`;

const startsWith = (table, prefix) =>
  `${table}.tier in (${Object.values(TIERS)}) and ${table}.term >= ${prefix} and ${table}.term < ${prefix} || chr(1114111)`;

/** The word that the fewest beers have. Counting stops early, since any common word is as bad as another. */
async function rarest(db, words) {
  const { word } = await db.one(
    `select word from unnest($1::text[]) word
     order by (select count(*) from (select from beer_terms t where ${startsWith('t', 'word')} order by tier, term limit 1000) found) limit 1`,
    [words],
  );
  return word;
}

/** Beers with a term that starts with `prefix`, and one for each of `also`, but none for `unless`: each at its best term. */
const matches = (db, { prefix, also = [], unless = null, filters, userId, after, limit }) =>
  db.rows(
    `select ${BEER_ROW}, tier, term from (
       select t.tier, t.term, t.beer_id from beer_terms t
       where ${startsWith('t', '$5')} and (t.tier, t.term, t.beer_id) > ($8, $9, $10)
         and ${filtersOn('t')} and (t.only_for is null or t.only_for = $4)
         and (select bool_and(not starts_with(term, $5) or (tier, term) >= (t.tier, t.term))
                and bool_or(starts_with(term, $7)) is not true
                ${also.map((_, i) => `and bool_or(starts_with(term, $${11 + i}))`).join(' ')}
              from beer_terms where beer_id = t.beer_id)
       order by t.tier, t.term, t.beer_id limit $6) best
     join beers b on b.id = beer_id order by tier, term, b.id`,
    [
      ...filters,
      userId,
      prefix,
      limit,
      unless,
      ...(after ?? [-1, '', '00000000-0000-0000-0000-000000000000']),
      ...also,
    ],
  );

/** Without `q`, the most reviewed first. With it, the words as one phrase come first, then the words in any order. */
export async function searchBeers(db, userId, { q, style, abvMin, abvMax, cursor, limit }) {
  const filters = [style && fold(style), abvMin, abvMax];
  if (!q) {
    const sql = `select ${BEER_ROW} from beers b where status = 'active' and ${filtersOn('b')}`;
    return paginate(db, { sql, values: filters, keys: { review_count: 'integer', id: 'uuid' } }, { cursor, limit });
  }

  const phrase = termOf(wordsOf(q));
  const words = [...new Set(wordsOf(q))].slice(0, MOST_WORDS).map((word) => termOf([word]));
  const [firstPass, ...after] = cursor ? readCursor(cursor, CURSOR) : [0];
  const rows = [];
  for (let pass = firstPass; pass < Math.min(2, words.length) && rows.length <= limit; pass++) {
    const wanted = pass === 0 ? { prefix: phrase } : { prefix: await rarest(db, words), also: words, unless: phrase };
    const page = { after: cursor && pass === firstPass ? after : undefined, limit: limit + 1 - rows.length };
    rows.push(...(await matches(db, { ...wanted, filters, userId, ...page })).map((row) => ({ ...row, pass })));
  }
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map(({ pass, tier, term, ...beer }) => beer),
    next: rows.length > limit ? writeCursor([last.pass, last.tier, last.term, last.id]) : null,
  };
}

/** Every style in the catalogue. It hops from one to the next along the index, so it costs the same for any number of beers. */
export async function listStyles(db) {
  const next = (after) =>
    `select style_key, style from beers where status = 'active' and style_key > ${after} order by style_key limit 1`;
  const rows = await db.rows(
    `with recursive styles as ((${next("''")}) union all select later.* from styles, lateral (${next('styles.style_key')}) later)
     select style from styles`,
  );
  return rows.map(({ style }) => style);
}
