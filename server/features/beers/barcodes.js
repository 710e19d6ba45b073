import { Refusal } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { lockUser } from '../accounts/users.js';
import { checkPhotos } from '../media/photos.js';
import { BEER_ROW, beerVisibleTo, readBeer } from './beers.js';
import { indexBeers } from './terms.js';

/** The catalogue's beer with this code, or else the user's own suggestion. */
const beerWithCode = (db, code, userId) =>
  db.one(
    `select ${BEER_ROW} from beer_barcodes join beers b on b.id = beer_id where code = $1 and ${beerVisibleTo('$2')} order by b.status`,
    [code, userId],
  );

export async function lookUpBarcode({ db, barcodeLookup }, code, userId) {
  const beer = (await beerWithCode(db, code, userId)) ?? null;
  return { code, beer, suggestion: (!beer && (await barcodeLookup?.find(code))) || null };
}

/** Stores a pending beer. Suggesting the same code again edits it. */
export const suggestBeer = ({ db, clock }, userId, { barcode, name, brewery, photoUrl }) =>
  db.transaction(async (tx) => {
    await checkPhotos(tx, { photoUrl });
    await lockUser(tx, userId);
    const known = await beerWithCode(tx, barcode, userId);
    if (known?.status === 'active')
      throw new Refusal(409, 'barcode_known', 'This beer is already in the catalogue', '这款酒已经收录了');
    const id = await saveRow(tx, 'beers', known?.id, {
      name,
      photoUrl,
      suggestedBrewery: brewery,
      suggestedBy: userId,
      status: 'pending',
      createdAt: clock.now(),
    });
    await tx.run("insert into beer_barcodes values ($1, $2, 'pending') on conflict do nothing", [barcode, id]);
    await indexBeers(tx, [id]);
    return readBeer(tx, id, userId);
  });
