import { Refusal } from '../../lib/refusal.js';
import { checkStoreOpenTo } from './products.js';

/**
 * The products of these `{ productId, qty }`, one line each with its whole `qty`, locked; or the reason why the user
 * cannot have them. The user must be locked already, and `user` is what that gave, with their `id`.
 */
export async function buyableLines(tx, user, items) {
  const wanted = new Map();
  for (const { productId, qty } of items) wanted.set(productId, (wanted.get(productId) ?? 0) + qty);

  // In order of id, so that two orders cannot each hold what the other needs.
  const products = await tx.rows(
    `select p.*, case when limit_per_user is not null then (
         select coalesce(sum(qty), 0) from order_items join orders o on o.id = order_id
         where product_id = p.id and user_id = $2 and status not in ('cancelled', 'refunded')) end as bought
     from products p where id = any($1) order by id for no key update`,
    [[...wanted.keys()], user.id],
  );
  if (products.length < wanted.size)
    throw new Refusal(404, 'no_such_product', 'There is no such product', '商品不存在');

  return products.map((product) => {
    const { title, stock, limitPerUser, bought } = product;
    const qty = wanted.get(product.id);
    checkStoreOpenTo(user, product.store);
    if (!product.active) throw new Refusal(409, 'off_sale', `${title} is no longer on sale`, `“${title}”已下架`);
    if (limitPerUser && bought + qty > limitPerUser) {
      throw new Refusal(
        409,
        'limit_per_user',
        `${title} is limited to ${limitPerUser} a person, earlier orders included`,
        `“${title}”每人限购 ${limitPerUser} 件（含已有订单）`,
      );
    }
    if (stock === 0) throw new Refusal(409, 'out_of_stock', `${title} is sold out`, `“${title}”已售罄`);
    if (stock < qty)
      throw new Refusal(409, 'out_of_stock', `Only ${stock} left of ${title}`, `“${title}”仅剩 ${stock} 件`);
    return { ...product, qty };
  });
}
