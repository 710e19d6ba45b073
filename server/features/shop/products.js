import { containing, paginate } from '../../lib/paging.js';
import { found, invalid, onBreach, Refusal } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { checkBeerId, listedBeer } from '../beers/beers.js';
import { checkPhotos } from '../media/photos.js';

/** A product `p`, with what is needed to draw its beer. */
export const PRODUCT =
  "p.*, (select json_build_object('style', style, 'photoUrl', photo_url) from beers where id = p.beer_id) as beer";

export function checkStoreOpenTo(user, store) {
  if (store === 'members' && !user?.isMember)
    throw new Refusal(403, 'members_only', 'This store is for members only', '仅限会员购买');
}

export function productsIn(db, user, { store, ...page }) {
  checkStoreOpenTo(user, store);
  return paginate(db, { sql: `select ${PRODUCT} from products p where store = $1 and active`, values: [store] }, page);
}

export async function readProduct(db, id, user) {
  const product = found(await db.one('select * from products where id = $1 and active', [id]));
  checkStoreOpenTo(user, product.store);
  return { ...product, beer: await listedBeer(db, product.beerId) };
}

/** The product behind Buy on a beer's page, or null: one in stock if there is one, and for money before points. */
export async function productIdFor(db, beerId, user) {
  const product = await db.one(
    "select id from products where beer_id = $1 and active and (store <> 'members' or $2) order by stock = 0, price_fen limit 1",
    [beerId, Boolean(user?.isMember)],
  );
  return product?.id ?? null;
}

export const searchProducts = (db, { q, ...page }) =>
  paginate(
    db,
    { sql: 'select * from products where $1::text is null or title ilike $1', values: [containing(q)] },
    page,
  );

export const readProductAsOperator = async (db, id) =>
  found(await db.one('select * from products where id = $1', [id]));

export const saveProduct = (db, id, { stock, stockChange, ...product }) =>
  db.transaction(async (tx) => {
    await checkPhotos(tx, { photoUrl: product.photoUrl });
    await checkBeerId(tx, product);
    const saved = await saveRow(tx, 'products', id, id ? product : { ...product, stock });
    await tx
      .run('update products set stock = stock + $2 where id = $1', [saved, stockChange ?? 0])
      .catch(
        onBreach(
          'stock_never_negative',
          invalid({ stockChange: { en: 'More than is in stock', zh: '超过了现有库存' } }),
        ),
      );
    if (product.store === 'members')
      await tx.run('delete from cart_items using users u where product_id = $1 and u.id = user_id and not is_member', [
        saved,
      ]);
    return readProductAsOperator(tx, saved);
  });
