import { DATUMS } from '@hopward/common/datum';
import { venueSheet } from '../features/venues/sheet.js';
import { runCommand } from '../lib/command.js';
import { choice } from './arguments.js';
import { sheetCommand } from './sheetCommand.js';

await runCommand(() =>
  sheetCommand({
    usage: 'npm run import:venues -- FILE --datum wgs84|gcj02|bd09',
    options: { datum: { type: 'string' } },
    kindFor: (options) => venueSheet(choice(options, 'datum', DATUMS)),
  }),
);
