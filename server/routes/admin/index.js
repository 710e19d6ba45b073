import { venueRoutes } from './venues.js';

const ROUTES = [venueRoutes];

export const adminRoutes = (parts) => ROUTES.map((routes) => routes(parts));
