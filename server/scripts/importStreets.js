import { readFile, stat } from 'node:fs/promises';
import { DATUMS } from '@hopward/common/datum';
import { STREET_LIMITS } from '../features/streets/readStreets.js';
import { importStreets } from '../features/streets/streets.js';
import { runCommand } from '../lib/command.js';
import { choice, readArguments } from './arguments.js';
import { withDatabase } from './withDatabase.js';

const USAGE = 'npm run import:streets -- FILE --datum wgs84|gcj02|bd09 --name NAME --credit TEXT';

await runCommand(async () => {
  const text = { type: 'string', default: '' };
  const { path, values } = readArguments(USAGE, { datum: text, name: text, credit: text });
  const about = { datum: choice(values, 'datum', DATUMS), name: values.name.trim(), credit: values.credit.trim() };
  if (!about.name || !about.credit) throw new Error(`Give the city's --name and the data's --credit.\nUsage: ${USAGE}`);
  if ((await stat(path)).size > STREET_LIMITS.bytes) {
    throw new Error(
      `The file is over ${STREET_LIMITS.bytes / 2 ** 20} MB. Split it, or leave out buildings and footpaths.`,
    );
  }
  const bytes = await readFile(path);
  const { drawn, skipped, tiles } = await withDatabase((db) => importStreets(db, bytes, about));
  console.log(
    `Imported ${about.name}: ${drawn} features in ${tiles} tiles. ${skipped} features had no tag that the map draws.`,
  );
});
