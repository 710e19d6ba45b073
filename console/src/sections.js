import { VenueForm } from './pages/venues/VenueForm';
import { VenueImport, Venues } from './pages/venues/Venues';

/** The sidebar, in order. Each section's pages are keyed by the rest of their path. */
export const SECTIONS = [
  { path: 'venues', title: 'Venues', pages: { '': Venues, import: VenueImport, ':id': VenueForm } },
];
