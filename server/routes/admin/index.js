import { articleRoutes } from './articles.js';
import { beerRoutes } from './beers.js';
import { userRoutes } from './users.js';
import { venueRoutes } from './venues.js';

const ROUTES = [articleRoutes, beerRoutes, userRoutes, venueRoutes];

export const adminRoutes = (parts) => ROUTES.map((routes) => routes(parts));
