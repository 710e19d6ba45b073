import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { moderationRoutes } from './moderation.js';
import { userRoutes } from './users.js';
import { venueRoutes } from './venues.js';

const ROUTES = [articleRoutes, beerRoutes, moderationRoutes, userRoutes, venueRoutes];

export const adminRoutes = (parts) => ROUTES.map((routes) => routes(parts));
