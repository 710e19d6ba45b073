import { paginate } from '../../lib/paging.js';
import { invalid, Refusal } from '../../lib/refusal.js';
import { lockUser, takeTurnAcrossUsers } from '../accounts/users.js';
import { notify } from '../notifications/notify.js';
import { copyOfAddress } from '../shop/addresses.js';
import { insertOrder } from '../shop/orders.js';
import { readTasting } from './tastings.js';

export const apply = ({ db, clock }, id, userId, { reason, addressId }) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.run('select from tastings where id = $1 for share', [id]);
    const { state, status, upcoming } = await readTasting({ db: tx, clock }, id, userId);
    if (state) throw new Refusal(409, 'already_applied', 'You have already applied', '你已经报名了');
    if (upcoming) throw new Refusal(409, 'not_open_yet', 'Applications have not opened yet', '报名还没有开始');
    if (status !== 'open') throw new Refusal(409, 'applications_closed', 'Applications have closed', '报名已截止');
    await tx.run(
      'insert into tasting_applications (tasting_id, user_id, reason, address_id, address, created_at) values ($1, $2, $3, $4, $5, $6)',
      [id, userId, reason, addressId, await copyOfAddress(tx, addressId, userId), clock.now()],
    );
    return readTasting({ db: tx, clock }, id, userId);
  });

export const applicantsOf = (db, id, page) =>
  paginate(
    db,
    {
      sql: `select user_id as id, nickname, reason, state, a.created_at,
              (select count(*) from beer_reviews where user_id = a.user_id) as review_count,
              (select count(*) from tasting_applications where user_id = a.user_id and state = 'lapsed') as lapsed_count
            from tasting_applications a join users u on u.id = user_id where tasting_id = $1`,
      values: [id],
      direction: 'asc',
    },
    page,
  );

/** Picks the winners, once. Each gets an order at no charge, and everyone else is not selected. */
export async function pickWinners(parts, id, userIds) {
  const { clock } = parts;
  const { title, applications } = await parts.db.transaction(async (tx) => {
    await takeTurnAcrossUsers(tx);
    await tx.run('select from tastings where id = $1 for no key update', [id]);
    const tasting = await readTasting({ db: tx, clock }, id);
    if (tasting.winnersPicked)
      throw new Refusal(409, 'already_picked', 'The winners have already been picked', '名单已经确定');
    if (tasting.status === 'closed')
      throw new Refusal(409, 'tasting_closed', 'The review deadline has passed', '活动已结束');
    if (userIds.length > tasting.slots)
      throw invalid({ userIds: { en: `There are only ${tasting.slots} slots`, zh: `名额只有 ${tasting.slots} 个` } });

    const decided = await tx.rows(
      `update tasting_applications set state = case when user_id = any($2) then 'selected' else 'not_selected' end
       where tasting_id = $1 returning user_id, state, address_id, address`,
      [id, userIds],
    );
    const winners = decided.filter(({ state, address }) => state === 'selected' && address);
    if (winners.length < userIds.length)
      throw invalid({ userIds: { en: 'Every winner must be a different applicant', zh: '只能从报名者中选择' } });

    for (const { userId, addressId, address: asApplied } of winners) {
      const address = addressId ? await copyOfAddress(tx, addressId, userId) : asApplied;
      const orderId = await insertOrder(tx, { userId, addressId, address, tastingId: id, createdAt: clock.now() }, [
        { title: tasting.beer?.name ?? tasting.title, qty: 1 },
      ]);
      await tx.run('update tasting_applications set order_id = $3 where tasting_id = $1 and user_id = $2', [
        id,
        userId,
        orderId,
      ]);
    }
    await tx.run('update tastings set winners_picked = true where id = $1', [id]);
    return { title: tasting.title, applications: decided };
  });

  for (const { userId, state } of applications) {
    const [en, zh] =
      state === 'selected' ? ['You were selected', '你已入选试饮'] : ['Not selected this time', '这次没有入选'];
    await notify(parts, userId, { en: [en, title], zh: [zh, title] });
  }
  return readTasting(parts, id);
}

/** Counts a review of this beer as the user's tasting review, if one is owed. Gives that tasting's id. */
export async function fulfilTasting(tx, userId, beerId, now) {
  const fulfilled = await tx.one(
    `update tasting_applications set state = 'reviewed' from tastings t
     where t.id = tasting_id and user_id = $1 and beer_id = $2 and state = 'selected' and $3 < review_deadline returning tasting_id`,
    [userId, beerId, now],
  );
  return fulfilled?.tastingId;
}

/** Past the deadline, a winner who has not reviewed has lapsed, and anyone still waiting was not selected. */
export const closeTastings = ({ db, clock }) =>
  db.run(
    `update tasting_applications set state = case state when 'selected' then 'lapsed' else 'not_selected' end
     from tastings t where t.id = tasting_id and state in ('applied', 'selected') and review_deadline <= $1`,
    [clock.now()],
  );
