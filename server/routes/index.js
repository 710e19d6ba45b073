import { accountRoutes } from './accounts.js';
import { healthRoutes } from './health.js';
import { mediaRoutes } from './media.js';
import { venueRoutes } from './venues.js';

const ROUTES = [accountRoutes, healthRoutes, mediaRoutes, venueRoutes];

export const featureRoutes = (parts) => ROUTES.map((routes) => routes(parts));
