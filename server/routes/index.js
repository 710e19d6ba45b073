import { accountRoutes } from './accounts.js';
import { addressRoutes } from './addresses.js';
import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { chatRoutes } from './chats.js';
import { healthRoutes } from './health.js';
import { listRoutes } from './lists.js';
import { mediaRoutes } from './media.js';
import { orderRoutes } from './orders.js';
import { peopleRoutes } from './people.js';
import { pointsRoutes } from './points.js';
import { postRoutes } from './posts.js';
import { shopRoutes } from './shop.js';
import { tastingRoutes } from './tastings.js';
import { venueRoutes } from './venues.js';

const ROUTES = [
  accountRoutes,
  addressRoutes,
  articleRoutes,
  beerRoutes,
  chatRoutes,
  healthRoutes,
  listRoutes,
  mediaRoutes,
  orderRoutes,
  peopleRoutes,
  pointsRoutes,
  postRoutes,
  shopRoutes,
  tastingRoutes,
  venueRoutes,
];

export const featureRoutes = (parts) => ROUTES.map((routes) => routes(parts));
