import assert from 'node:assert/strict';

/** Every product's stock and its standing orders add up to `stocked`, and every balance to its ledger and orders. */
export async function assertBooksBalance(db, stocked) {
  const STANDING = "status not in ('cancelled', 'refunded')";
  const products = await db.rows(
    `select stock + (select coalesce(sum(qty), 0) from order_items join orders o on o.id = order_id where product_id = p.id and ${STANDING}) as units
     from products p`,
  );
  assert.deepEqual(
    products,
    products.map(() => ({ units: stocked })),
  );

  const unbalanced = await db.rows(
    `select id from users u
     where points <> (select coalesce(sum(delta), 0) from points_entries where user_id = u.id)
        or 0 <> (select coalesce(sum(delta), 0) from points_entries where user_id = u.id and reason in ('redeem', 'refund'))
              + (select coalesce(sum(total_points), 0) from orders where user_id = u.id and ${STANDING})`,
  );
  assert.deepEqual(unbalanced, []);
}
