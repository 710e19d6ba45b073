import { beerSheet } from '../features/beers/sheet.js';
import { runCommand } from '../lib/command.js';
import { sheetCommand } from './sheetCommand.js';

await runCommand(() => sheetCommand({ usage: 'npm run import:beers -- FILE', kindFor: () => beerSheet }));
