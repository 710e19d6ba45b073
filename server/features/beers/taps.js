import { metresBetween } from '@hopward/common/distance';
import { BEER_ROW, lockApprovedBeer } from './beers.js';

const TAPS_SHOWN = 50;
const VENUES_SHOWN = 5;

/** Reporting a beer again makes its report fresh. */
export const reportTap = ({ db, clock }, venueId, beerId, userId) =>
  db.transaction(async (tx) => {
    await lockApprovedBeer(tx, beerId, userId);
    await tx.run(
      `insert into venue_beers values ($1, $2, $3, $4) on conflict (venue_id, beer_id) do update set reported_by = $3, reported_at = $4`,
      [venueId, beerId, userId, clock.now()],
    );
  });

export const tapsAt = (db, venueId) =>
  db.rows(
    `select ${BEER_ROW}, reported_at from venue_beers join beers b on b.id = beer_id
     where venue_id = $1 and status = 'active' order by reported_at desc limit ${TAPS_SHOWN}`,
    [venueId],
  );

export async function idsOfVenuesServing(db, beerId) {
  const { ids } = await db.one('select array(select venue_id from venue_beers where beer_id = $1) as ids', [beerId]);
  return new Set(ids);
}

/** `{ items, total }`: the nearest venues that serve a beer or, with no position, the latest reported. */
export async function venuesServing(db, beerId, position) {
  const all = await db.rows(
    'select id, lat, lng from venue_beers join venues on id = venue_id where beer_id = $1 and not retired order by reported_at desc',
    [beerId],
  );
  const shown = (
    position
      ? all.map((venue) => ({ ...venue, metres: metresBetween(position, venue) })).sort((a, b) => a.metres - b.metres)
      : all
  ).slice(0, VENUES_SHOWN);
  const items = await db.rows(
    `select id, name, name_en, type, address, city, lat, lng, hours, photo_urls[1] as photo_url, score, round(metres) as distance_m
     from unnest($1::integer[], $2::float8[]) with ordinality as shown (id, metres, place) join venues using (id) order by place`,
    [shown.map(({ id }) => id), shown.map(({ metres }) => metres)],
  );
  return { items, next: null, total: all.length };
}
