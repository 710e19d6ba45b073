import { DATUMS } from '@hopward/common/datum';
import { venueForm } from '@hopward/common/schemas/venue';
import { z } from 'zod';
import { runSheetJob } from '../../features/sheets/runSheetJob.js';
import { readVenueAsOperator, saveVenue, searchVenues, setRetired } from '../../features/venues/venues.js';
import { valid } from '../../lib/refusal.js';
import { createRouter, editable } from '../../lib/router.js';
import { sheetUpload } from './sheetUpload.js';

const retirement = z.object({ retired: z.boolean() });

export function venueRoutes({ db }) {
  const router = createRouter();

  router.post('/venues/import', sheetUpload(db, 'importVenues', { datum: z.enum(DATUMS) }));

  router.get('/venues/export', async (req, res) => {
    const workbook = await runSheetJob(db, 'exportVenues');
    res.attachment('hopward-venues-wgs84.xlsx').send(workbook);
  });

  editable(router, '/venues', db, {
    schema: venueForm,
    parameter: 'venueId',
    list: searchVenues,
    read: readVenueAsOperator,
    save: saveVenue,
  });

  router.patch('/venues/:venueId', async (req, res) => {
    res.json(await setRetired(db, req.params.venueId, valid(retirement, req.body).retired));
  });

  return router;
}
