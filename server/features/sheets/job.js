// The process that `runSheetJob` starts.
import { once } from 'node:events';
import { openDatabase } from '../../db.js';
import { toRefusal } from '../../middleware/errors.js';
import { beerSheet } from '../beers/sheet.js';
import { exportVenues, venueSheet } from '../venues/sheet.js';
import { importSheet } from './importSheet.js';

const JOBS = {
  importVenues: (db, { file, datum, ...options }) => importSheet(db, file, venueSheet(datum), options),
  importBeers: (db, { file, ...options }) => importSheet(db, file, beerSheet, options),
  exportVenues,
};

const [{ url, job, input }] = await once(process, 'message');
const outcome = await JOBS[job](openDatabase(url), input).then(
  (result) => ({ result }),
  (error) => ({ refusal: { ...toRefusal(error), stack: error.stack } }),
);
process.send(outcome, () => process.exit());
