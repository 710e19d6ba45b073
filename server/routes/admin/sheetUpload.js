import { flag } from '@hopward/common/fields';
import { SHEET_ENCODINGS, SHEET_LIMITS } from '@hopward/common/sheets';
import { z } from 'zod';
import { importSheet } from '../../features/sheets/importSheet.js';
import { valid } from '../../lib/refusal.js';
import { receiveFile } from '../../middleware/upload.js';

const options = z.object({
  encoding: z.enum(SHEET_ENCODINGS).default('utf-8'),
  dryRun: flag.default(false),
  skipInvalid: flag.default(false),
});

/** The handlers of an import route. `kindFor(body)` gives what `importSheet` takes. */
export const sheetUpload = (db, kindFor) => [
  receiveFile(SHEET_LIMITS.bytes),
  async (req, res) => {
    const { encoding, ...how } = valid(options, req.body);
    const file = { name: req.file.originalname, bytes: req.file.buffer, encoding };
    res.json(await importSheet(db, file, kindFor(req.body), how));
  },
];
