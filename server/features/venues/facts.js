// The facts about a venue that an operator keeps, whether they come from a sheet or from the console's form.
import { toWgs84 } from '@hopward/common/datum';

/** From what the `venueFacts` schema gives to what is stored. */
export const storedFacts = (facts, datum) => ({
  ...facts,
  ...toWgs84(facts, datum),
  hoursText: facts.hours?.typed ?? null,
  hours: facts.hours?.parsed ?? null,
});

/** Takes the lock that every write to venues ends up needing. Taking it first means that writers cannot deadlock. */
export const lockVenues = (tx) => tx.run('select from venue_version for update');

const GIVEN = `json_to_recordset($1) as given (id integer, "externalId" text, name text, "nameEn" text, type text,
  address text, city text, phone text, lat float8, lng float8, "hoursText" text, hours jsonb)`;

export const addVenues = (tx, venues) =>
  tx.rows(
    `insert into venues (external_id, name, name_en, type, address, city, phone, lat, lng, hours_text, hours)
     select coalesce("externalId", new_external_id()), name, "nameEn", type, address, city, phone, lat, lng, "hoursText", hours
     from ${GIVEN} returning id`,
    [JSON.stringify(venues)],
  );

export const updateVenues = (tx, venues) =>
  tx.rows(
    `update venues set external_id = coalesce("externalId", external_id), name = given.name, name_en = "nameEn",
       type = given.type, address = given.address, city = given.city, phone = given.phone,
       lat = given.lat, lng = given.lng, hours_text = "hoursText", hours = given.hours
     from ${GIVEN} where venues.id = given.id returning venues.id`,
    [JSON.stringify(venues)],
  );
