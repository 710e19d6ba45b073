// A beer's terms are its name and its brewery's from each word onwards, so every search is a prefix search on one
// index, which yields matches best first and stops when the page is full.
import { fold } from '@hopward/common/fold';

export const TIERS = { nameStart: 0, nameWord: 1, brewery: 2, insideWord: 3 };

const TERM_LENGTH = 40;

/** Folded words. Chinese has no spaces, so each of its characters counts as a word. */
export const wordsOf = (text) => fold(text).match(/\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu) ?? [];

export const termOf = (words) => [...words.join(' ')].slice(0, TERM_LENGTH).join('');

/** The ends of a long word, so that "weizen" finds Hefeweizen and "bock" Doppelbock. */
function endsOf(word) {
  const letters = [...word];
  return letters.slice(3, -3).map((_, i) => termOf([letters.slice(i + 3).join('')]));
}

function termsOf({ name, brewery }) {
  const [nameWords, breweryWords] = [wordsOf(name), wordsOf(brewery)];
  // Worst tier first, so that a term keeps the best that it has.
  return new Map([
    ...nameWords.flatMap(endsOf).map((term) => [term, TIERS.insideWord]),
    ...breweryWords.map((_, i) => [termOf(breweryWords.slice(i)), TIERS.brewery]),
    ...nameWords.map((_, i) => [termOf(nameWords.slice(i)), TIERS.nameWord]),
    [termOf(nameWords), TIERS.nameStart],
  ]);
}

/** Brings these beers' terms up to date. A pending beer is found only by whoever suggested it; a rejected one, by nobody. */
export async function indexBeers(tx, ids) {
  await tx.run('delete from beer_terms where beer_id = any($1)', [ids]);
  const beers = await tx.rows(
    `select b.id, b.name, coalesce(w.name, b.suggested_brewery) as brewery, style_key, abv,
       case when status = 'pending' then suggested_by end as only_for
     from beers b left join breweries w on w.id = b.brewery_id where b.id = any($1) 
       and (status = 'active' or (status = 'pending' and suggested_by is not null))`,
    [ids],
  );
  await tx.run(
    `insert into beer_terms select (pair ->> 1)::smallint, pair ->> 0, id, "styleKey", abv, "onlyFor"
     from jsonb_to_recordset($1) as beer (id uuid, "styleKey" text, abv real, "onlyFor" uuid, terms jsonb),
       jsonb_array_elements(terms) pair`,
    [JSON.stringify(beers.map((beer) => ({ ...beer, terms: [...termsOf(beer)] })))],
  );
}
