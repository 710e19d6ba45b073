import { beerForm, breweryForm } from '@hopward/common/schemas/beer';
import { z } from 'zod';
import { readBrewery, saveBrewery, searchBreweries } from '../../features/beers/breweries.js';
import { listBeers, readBeerAsOperator, saveBeer } from '../../features/beers/catalogue.js';
import { searchQuery } from '../../lib/paging.js';
import { valid } from '../../lib/refusal.js';
import { createRouter, editable } from '../../lib/router.js';
import { sheetUpload } from './sheetUpload.js';

const verdict = z.object({ status: z.enum(['active', 'rejected']) });

export function beerRoutes({ db }) {
  const router = createRouter();

  router.post('/beers/import', sheetUpload(db, 'importBeers'));

  editable(router, '/beers', db, {
    schema: beerForm,
    query: searchQuery.extend({ status: z.enum(['active', 'pending', 'rejected']).default('active') }),
    list: listBeers,
    read: readBeerAsOperator,
    save: saveBeer,
  });

  router.patch('/beers/:id', async (req, res) => res.json(await saveBeer(db, req.params.id, valid(verdict, req.body))));

  editable(router, '/breweries', db, {
    schema: breweryForm,
    list: searchBreweries,
    read: readBrewery,
    save: saveBrewery,
  });

  return router;
}
