import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { moderationRoutes } from './moderation.js';
import { shopRoutes } from './shop.js';
import { tastingRoutes } from './tastings.js';
import { userRoutes } from './users.js';
import { venueRoutes } from './venues.js';

const ROUTES = [articleRoutes, beerRoutes, moderationRoutes, shopRoutes, tastingRoutes, userRoutes, venueRoutes];

export const adminRoutes = (parts) => ROUTES.map((routes) => routes(parts));
