import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { labelKey } from '../features/sheets/readSheet.js';

/** The one file and the options of an import command. */
export function readArguments(usage, options) {
  const { positionals, values } = parseArgs({
    options: { ...options, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1 || values.help) throw new Error(`Usage: ${usage}`);
  // npm runs scripts from the project's root; INIT_CWD is where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if (!existsSync(path)) throw new Error(`There is no file at ${path}`);
  return { path, values };
}

/** An option that must be one of a few, however it is cased or hyphenated. */
export function choice(values, name, allowed) {
  const value = allowed.find((each) => labelKey(each) === labelKey(values[name] ?? ''));
  if (!value) throw new Error(`Give --${name} as one of: ${allowed.join(', ')}`);
  return value;
}
