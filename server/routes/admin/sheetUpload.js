import { flag } from '@hopward/common/fields';
import { SHEET_ENCODINGS, SHEET_LIMITS } from '@hopward/common/sheets';
import { z } from 'zod';
import { runSheetJob } from '../../features/sheets/runSheetJob.js';
import { valid } from '../../lib/refusal.js';
import { receiveFile } from '../../middleware/upload.js';

/** The handlers of an import route. `fields` are the schemas of the options that only this `job` has. */
export function sheetUpload(db, job, fields) {
  const schema = z.object({
    encoding: z.enum(SHEET_ENCODINGS).default('utf-8'),
    dryRun: flag.default(false),
    skipInvalid: flag.default(false),
    ...fields,
  });
  return [
    receiveFile(SHEET_LIMITS.bytes),
    async (req, res) => {
      const { encoding, ...options } = valid(schema, req.body);
      const file = { name: req.file.originalname, bytes: req.file.buffer, encoding };
      res.json(await runSheetJob(db, job, { file, ...options }));
    },
  ];
}
