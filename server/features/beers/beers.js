import { found, invalid, Refusal } from '../../lib/refusal.js';

export const BREWERY_NAME = 'coalesce((select name from breweries where id = b.brewery_id), b.suggested_brewery)';

/** The columns of a beer `b` in any list. */
export const BEER_ROW = `b.id, b.name, b.brewery_id, ${BREWERY_NAME} as brewery, b.style, b.abv, b.photo_url, b.status, b.avg_overall, b.review_count`;

export const BARCODES = 'array(select code from beer_barcodes where beer_id = b.id order by code) as barcodes';

/** SQL for whether the user in this parameter may see a beer `b`. */
export const beerVisibleTo = (user) => `(b.status = 'active' or (b.status = 'pending' and b.suggested_by = ${user}))`;

export const readBeer = async (db, id, userId) =>
  found(
    await db.one(
      `select ${BEER_ROW}, ${BARCODES}, w.country, w.city, ibu, description, avg_colour, avg_aroma, avg_flavour, avg_mouthfeel
       from beers b left join breweries w on w.id = b.brewery_id where b.id = $1 and ${beerVisibleTo('$2')}`,
      [id, userId],
    ),
  );

/** A beer as it stands in a list, or null unless it is in the catalogue. */
export const listedBeer = async (db, id) =>
  (id && (await db.one(`select ${BEER_ROW} from beers b where id = $1 and status = 'active'`, [id]))) ?? null;

/** Refuses a record whose `beerId` is not in the catalogue. */
export async function checkBeerId(db, { beerId }) {
  if (beerId && !(await listedBeer(db, beerId)))
    throw invalid({ beerId: { en: 'Not a beer in the catalogue', zh: '酒款不存在' } });
}

/** Locks a beer that is to be reviewed or put on tap. A suggestion cannot be either, since others would see it. */
export async function lockApprovedBeer(tx, id, userId) {
  const { status } = found(
    await tx.one(`select status from beers b where id = $1 and ${beerVisibleTo('$2')} for no key update`, [id, userId]),
  );
  if (status !== 'active')
    throw new Refusal(409, 'beer_pending', 'This beer is waiting for approval', '这款酒还在审核中');
}
