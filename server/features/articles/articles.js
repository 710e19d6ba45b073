import { chinaDay } from '@hopward/common/chinaTime';
import { containing, paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { saveRow } from '../../lib/rows.js';
import { checkBeerId, listedBeer } from '../beers/beers.js';
import { checkPhotos } from '../media/photos.js';

const TEASER = 'id, kind, title, left(body, 200) as excerpt, cover_url, beer_id, publish_date, created_at';
const keys = { publish_date: 'date', created_at: 'timestamptz', id: 'uuid' };

const withBeer = async (db, article) => ({ ...article, beer: await listedBeer(db, article.beerId) });

export const publishedArticles = ({ db, clock }, { kind, ...page }) =>
  paginate(
    db,
    {
      sql: `select ${TEASER} from articles where ($1::text is null or kind = $1) and publish_date <= $2`,
      values: [kind, chinaDay(clock.now())],
      keys,
    },
    page,
  );

/** The Discover tab. A daily pick stands until the next is published. */
export async function discover(parts) {
  const latest = async (kind, limit) => (await publishedArticles(parts, { kind, limit })).items;
  const [[pick], news, knowledge] = await Promise.all([
    latest('daily_pick', 1),
    latest('news', 3),
    latest('knowledge', 3),
  ]);
  return { dailyPick: pick ? await withBeer(parts.db, pick) : null, news, knowledge };
}

/** With `publishedBy`, a later article is not found. */
export const readArticle = async (db, id, publishedBy = 'infinity') =>
  withBeer(db, found(await db.one('select * from articles where id = $1 and publish_date <= $2', [id, publishedBy])));

export const searchArticles = (db, { q, ...page }) =>
  paginate(
    db,
    { sql: `select ${TEASER} from articles where $1::text is null or title ilike $1`, values: [containing(q)], keys },
    page,
  );

export async function saveArticle(db, id, article) {
  await checkPhotos(db, { coverUrl: article.coverUrl });
  await checkBeerId(db, article);
  return readArticle(db, await saveRow(db, 'articles', id, article));
}

export const deleteArticle = async (db, id) => found(await db.run('delete from articles where id = $1', [id]));
