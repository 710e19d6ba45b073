import { readFile, stat } from 'node:fs/promises';
import { SHEET_ENCODINGS } from '@hopward/common/sheets';
import { importSheet } from '../features/sheets/importSheet.js';
import { checkSize } from '../features/sheets/readSheet.js';
import { choice, readArguments } from './arguments.js';
import { withDatabase } from './withDatabase.js';

const OPTIONS = {
  'dry-run': { type: 'boolean' },
  'skip-invalid': { type: 'boolean' },
  encoding: { type: 'string', default: 'utf-8' },
};

const count = (number) => number.toLocaleString('en');

function showProgress(step, done, total) {
  if (done % 10_000 === 0) console.error(`${step} ${count(done)} of ${count(total)}`);
}

function printReport(report) {
  for (const { line, column, cause } of report.problems)
    console.log(`Line ${line}${column ? `, ${column}` : ''}: ${cause}`);
  if (report.ignoredColumns.length > 0) console.log(`Ignored columns: ${report.ignoredColumns.join(', ')}`);
  report.notes.forEach((note) => console.log(note));

  const tally = ['added', 'updated', 'unchanged', 'refused'].map((what) => `${count(report[what])} ${what}`).join(', ');
  if (report.accepted)
    return console.log(report.written ? `Imported: ${tally}.` : `Dry run, nothing changed: ${tally}.`);
  const good = report.rows - report.refused;
  console.log(`Nothing changed: ${count(report.refused)} of ${count(report.rows)} rows were refused.`);
  if (good > 0) console.log(`Correct them, or add --skip-invalid to take the other ${count(good)}.`);
}

/** The command line of a sheet import. `kindFor(options)` gives what `importSheet` takes. */
export async function sheetCommand({ usage, options, kindFor }) {
  const { path, values } = readArguments(`${usage} [--dry-run] [--skip-invalid] [--encoding gb18030]`, {
    ...OPTIONS,
    ...options,
  });
  const kind = kindFor(values);
  const encoding = choice(values, 'encoding', SHEET_ENCODINGS);
  checkSize((await stat(path)).size);
  const file = { name: path, bytes: await readFile(path), encoding };
  const report = await withDatabase((db) =>
    importSheet(db, file, kind, {
      dryRun: values['dry-run'],
      skipInvalid: values['skip-invalid'],
      onProgress: showProgress,
    }),
  );
  printReport(report);
  if (!report.accepted) process.exitCode = 1;
}
