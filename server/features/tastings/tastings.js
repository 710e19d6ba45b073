import { paginate } from '../../lib/paging.js';
import { found, invalid } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { checkBeerId, listedBeer } from '../beers/beers.js';

/** The tastings `t` as the user in $1 sees them at the time in $2. */
const TASTINGS = `select t.*, a.state, a.order_id,
    case when $2 >= review_deadline then 'closed' when winners_picked then 'shipping'
         when $2 >= apply_end then 'selecting' else 'open' end as status,
    $2 < apply_start as upcoming,
    (select count(*) from tasting_applications where tasting_id = t.id) as applicant_count,
    (select json_build_object('name', name, 'style', style, 'photoUrl', photo_url) from beers where id = beer_id) as beer
  from tastings t left join tasting_applications a on a.tasting_id = t.id and a.user_id = $1`;

/** With `mine`, only those that the user applied for. */
export const listTastings = ({ db, clock }, { mine, ...page }, userId) =>
  paginate(
    db,
    {
      sql: `${TASTINGS} ${mine ? 'where a.user_id = $1' : ''}`,
      values: [userId, clock.now()],
      keys: { apply_end: 'timestamptz', id: 'uuid' },
    },
    page,
  );

export async function readTasting({ db, clock }, id, userId) {
  const tasting = found(await db.one(`${TASTINGS} where t.id = $3`, [userId, clock.now(), id]));
  return { ...tasting, beer: await listedBeer(db, tasting.beerId) };
}

export async function saveTasting(parts, id, tasting) {
  await checkBeerId(parts.db, tasting);
  const earlier = id && (await readTasting(parts, id));
  const fixed = earlier?.winnersPicked && ['beerId', 'slots'].find((field) => earlier[field] !== tasting[field]);
  if (fixed) throw invalid({ [fixed]: { en: 'Cannot change once the winners are picked', zh: '名单确定后不能修改' } });
  return readTasting(parts, await saveRow(parts.db, 'tastings', id, tasting));
}
