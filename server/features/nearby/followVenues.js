import { createVenueIndex } from './venueIndex.js';

const BATCH = 2000;
const LAST_ID = 2 ** 31 - 1;

/** Lets callers share a run of `work`, but only one that starts after they asked. */
function sharingLaterRuns(work) {
  let running = Promise.resolve();
  let waiting;
  function start() {
    waiting = undefined;
    return (running = work());
  }
  return () => (waiting ??= running.then(start, start));
}

/**
 * Keeps an index of the listed venues in step with PostgreSQL. Gives a function that resolves to the index, holding
 * every change committed before the call, by whichever server or command.
 */
export function followVenues(db) {
  let index = createVenueIndex();
  let seen = 0;

  async function loadChanges(into, since) {
    let last = { version: since, id: LAST_ID };
    while (last) {
      const venues = await db.rows(
        `select id, name, name_en, type, address, city, lat, lng, hours::text, photo_urls[1] as photo_url, score,
           review_count, retired, version
         from venues where (version, id) > ($1, $2) order by version, id limit ${BATCH}`,
        [last.version, last.id],
      );
      for (const { retired, version, ...venue } of venues) {
        if (retired) into.remove(venue.id);
        else into.put(venue);
      }
      last = venues[BATCH - 1];
    }
    return into;
  }

  return sharingLaterRuns(async () => {
    const { version, lastDeletion } = await db.one(
      'select version, last_deletion from venue_version',
      [],
      'venue version',
    );
    if (version === seen) return index;
    // Deleted rows, and a database restored from a backup, leave no trail to follow.
    const startOver = lastDeletion > seen || version < seen;
    index = await (startOver ? loadChanges(createVenueIndex(), 0) : loadChanges(index, seen));
    seen = version;
    return index;
  });
}
