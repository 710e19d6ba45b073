import { containing, paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { checkPhotos } from '../media/photos.js';
import { addVenues, storedFacts, updateVenues } from './facts.js';

const PUBLIC = `id, name, name_en, type, address, city, phone, lat, lng, hours, photo_urls, photo_urls[1] as photo_url,
  score, review_count, avg_service, avg_environment, avg_events, avg_range, avg_perks`;

const FOR_OPERATORS = `${PUBLIC}, external_id, hours_text, retired`;

export const readVenue = async (db, id) =>
  found(await db.one(`select ${PUBLIC} from venues where id = $1 and not retired`, [id]));

export const readVenueAsOperator = async (db, id) =>
  found(await db.one(`select ${FOR_OPERATORS} from venues where id = $1`, [id]));

export const searchVenues = (db, { q, ...page }) =>
  paginate(
    db,
    {
      sql: `select ${FOR_OPERATORS} from venues
            where $1::text is null or venue_words(name, name_en, address, city) ilike $1 or external_id = $2`,
      values: [containing(q), q],
      keys: { id: 'integer' },
    },
    page,
  );

/** Adds a venue, or with an `id` changes one. */
export const saveVenue = (db, id, { datum, photoUrls, ...facts }) =>
  db.transaction(async (tx) => {
    await checkPhotos(tx, { photoUrls });
    const [saved] = await (id ? updateVenues : addVenues)(tx, [{ ...storedFacts(facts, datum), id }]);
    await tx.run('update venues set photo_urls = $2 where id = $1', [found(saved).id, photoUrls]);
    return readVenueAsOperator(tx, saved.id);
  });

export const setRetired = async (db, id, retired) =>
  found(await db.one(`update venues set retired = $2 where id = $1 returning ${FOR_OPERATORS}`, [id, retired]));
