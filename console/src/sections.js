import { ArticleForm, Articles } from './pages/Articles';
import { BeerForm, BeerImport, Beers, Suggestions } from './pages/Beers';
import { Breweries, BreweryForm } from './pages/Breweries';
import { Orders } from './pages/Orders';
import { People, Person } from './pages/People';
import { ProductForm, Products } from './pages/Products';
import { Reports } from './pages/Reports';
import { TastingForm, Tastings } from './pages/Tastings';
import { VenueForm } from './pages/venues/VenueForm';
import { VenueImport, Venues } from './pages/venues/Venues';

/** The sidebar, in order. Each section's pages are keyed by the rest of their path. */
export const SECTIONS = [
  { path: 'venues', title: 'Venues', pages: { '': Venues, import: VenueImport, ':id': VenueForm } },
  { path: 'beers', title: 'Beers', pages: { '': Beers, import: BeerImport, ':id': BeerForm } },
  { path: 'suggestions', title: 'Suggestions', pages: { '': Suggestions, ':id': BeerForm } },
  { path: 'breweries', title: 'Breweries', pages: { '': Breweries, ':id': BreweryForm } },
  { path: 'articles', title: 'Articles', pages: { '': Articles, ':id': ArticleForm } },
  { path: 'products', title: 'Products', pages: { '': Products, ':id': ProductForm } },
  { path: 'orders', title: 'Orders', pages: { '': Orders } },
  { path: 'tastings', title: 'Tastings', pages: { '': Tastings, ':id': TastingForm } },
  { path: 'reports', title: 'Reports', pages: { '': Reports } },
  { path: 'people', title: 'People', pages: { '': People, ':id': Person } },
];
