import { accountRoutes } from './accounts.js';
import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { healthRoutes } from './health.js';
import { listRoutes } from './lists.js';
import { mediaRoutes } from './media.js';
import { pointsRoutes } from './points.js';
import { venueRoutes } from './venues.js';

const ROUTES = [
  accountRoutes,
  articleRoutes,
  beerRoutes,
  healthRoutes,
  listRoutes,
  mediaRoutes,
  pointsRoutes,
  venueRoutes,
];

export const featureRoutes = (parts) => ROUTES.map((routes) => routes(parts));
