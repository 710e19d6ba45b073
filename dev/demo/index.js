import { addDemoArticles } from './articles.js';
import { addDemoBeers } from './beers.js';
import { addDemoCommunity } from './community.js';
import { addDemoPeople } from './people.js';
import { createRandom } from './random.js';
import { addDemoShop } from './shop.js';
import { addDemoVenues } from './venues.js';

const DAY_MS = 86_400_000;

/** Fills an empty database with fictional places, beers and people, through the server's own features. */
export async function addDemoData(live) {
  const random = createRandom(2310);
  // Each thing happened at some time in the last three weeks, and nobody is notified of it.
  const clock = { now: () => new Date(live.clock.now() - random.between(0.05, 21) * DAY_MS) };
  const parts = { ...live, clock, pushSender: undefined };

  const world = { random, now: live.clock.now(), ...(await addDemoPeople(parts)) };
  world.venues = await addDemoVenues(parts, world);
  world.beers = await addDemoBeers(parts, world);
  await addDemoArticles(parts, world);
  await addDemoCommunity(parts, world);
  await addDemoShop(parts, world);
}
