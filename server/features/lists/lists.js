// Phones replay edits made offline, so each of these can be repeated without harm.
import { LIST_LIMITS } from '@hopward/common/schemas/list';
import { found, Refusal } from '../../lib/refusal.js';
import { lockUser } from '../accounts/users.js';
import { BEER_ROW, beerVisibleTo, readBeer } from '../beers/beers.js';

const { lists: MOST_LISTS, beers: MOST_BEERS } = LIST_LIMITS;

export async function listsOf(db, userId) {
  const lists = await db.rows('select id, user_id, name from beer_lists where user_id = $1 order by created_at, id', [
    userId,
  ]);
  const items = await db.rows(
    `select list_id, ${BEER_ROW} from beer_list_items join beers b on b.id = beer_id
     where list_id = any($1) and ${beerVisibleTo('$2')} order by position`,
    [lists.map(({ id }) => id), userId],
  );
  return lists.map((list) => ({
    ...list,
    items: items
      .filter(({ listId }) => listId === list.id)
      .map(({ listId, ...beer }, position) => ({ beerId: beer.id, position, beer })),
  }));
}

const checkOwner = async (tx, id, userId) =>
  found(await tx.one('select from beer_lists where id = $1 and user_id = $2 for update', [id, userId]));

const editList = (db, id, userId, edit) =>
  db.transaction(async (tx) => {
    await checkOwner(tx, id, userId);
    await edit(tx);
  });

export const createList = ({ db, clock }, id, userId, name) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx.run('insert into beer_lists values ($1, $2, $3, $4) on conflict do nothing', [
      id,
      userId,
      name,
      clock.now(),
    ]);
    await checkOwner(tx, id, userId);
    const { count } = await tx.one('select count(*) from beer_lists where user_id = $1', [userId]);
    if (count > MOST_LISTS)
      throw new Refusal(
        409,
        'too_many_lists',
        `You can keep up to ${MOST_LISTS} lists`,
        `最多可以建 ${MOST_LISTS} 个酒单`,
      );
  });

export const renameList = (db, id, userId, name) =>
  editList(db, id, userId, (tx) => tx.run('update beer_lists set name = $2 where id = $1', [id, name]));

export const deleteList = (db, id, userId) =>
  db.run('delete from beer_lists where id = $1 and user_id = $2', [id, userId]);

export const addToList = (db, id, userId, beerId) =>
  editList(db, id, userId, async (tx) => {
    await readBeer(tx, beerId, userId);
    await tx.run(
      'insert into beer_list_items select $1, $2, coalesce(max(position), 0) + 1 from beer_list_items where list_id = $1 on conflict do nothing',
      [id, beerId],
    );
    const { count } = await tx.one('select count(*) from beer_list_items where list_id = $1', [id]);
    if (count > MOST_BEERS)
      throw new Refusal(409, 'list_full', `A list holds up to ${MOST_BEERS} beers`, `一个酒单最多 ${MOST_BEERS} 款酒`);
  });

export const removeFromList = (db, id, userId, beerId) =>
  editList(db, id, userId, (tx) =>
    tx.run('delete from beer_list_items where list_id = $1 and beer_id = $2', [id, beerId]),
  );

/** Beers that the order leaves out, as when another phone added them, follow the rest. */
export const reorderList = (db, id, userId, beerIds) =>
  editList(db, id, userId, (tx) =>
    tx.run(
      'update beer_list_items set position = coalesce(array_position($2::uuid[], beer_id), cardinality($2) + position) where list_id = $1',
      [id, beerIds],
    ),
  );
