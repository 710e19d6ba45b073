import { accountRoutes } from './accounts.js';
import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { chatRoutes } from './chats.js';
import { healthRoutes } from './health.js';
import { listRoutes } from './lists.js';
import { mediaRoutes } from './media.js';
import { peopleRoutes } from './people.js';
import { pointsRoutes } from './points.js';
import { postRoutes } from './posts.js';
import { venueRoutes } from './venues.js';

const ROUTES = [
  accountRoutes,
  articleRoutes,
  beerRoutes,
  chatRoutes,
  healthRoutes,
  listRoutes,
  mediaRoutes,
  peopleRoutes,
  pointsRoutes,
  postRoutes,
  venueRoutes,
];

export const featureRoutes = (parts) => ROUTES.map((routes) => routes(parts));
