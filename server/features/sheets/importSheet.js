import { inBatches } from '../../lib/batches.js';
import { checkRows } from './checkRows.js';
import { readSheet } from './readSheet.js';

const BATCH = 2000;
const NAMED_IN_A_NOTE = 100;

/** A note of the report that lists these things, or none if there are none. */
export const noteOn = (title, things) =>
  things.length === 0
    ? []
    : [`${title}: ${things.slice(0, NAMED_IN_A_NOTE).join(', ')}${things.length > NAMED_IN_A_NOTE ? ' and more' : ''}`];

/** The stored record with a row's `changed` fields. */
export const updateOf = (record, row, changed) => ({
  ...record,
  ...Object.fromEntries(changed.map((field) => [field, row[field]])),
  line: row.line,
  clears: changed.some((field) => row[field] === null),
});

/**
 * Imports a file of one kind of record, all or nothing, and gives the report.
 *
 * `kind` is `{ columns, required, schema, plan, add, update, tables }`. `plan(tx, rows, { refuse, dryRun })` sorts the
 * good rows into `{ additions, updates, notes }`, and `add` and `update` write a batch of each.
 */
export async function importSheet(db, file, kind, { dryRun = false, skipInvalid = false, onProgress = () => {} }) {
  const sheet = await readSheet(file, kind);
  const problems = [];
  const refuse = (line, field, cause) => problems.push({ line, column: sheet.headings[field] ?? null, cause });

  const rows = await checkRows(sheet.rows, kind.schema, { refuse, onProgress });

  return db.transaction(async (tx) => {
    const { additions, updates, notes } = await kind.plan(tx, rows, { refuse, dryRun });
    const refused = new Set(problems.map(({ line }) => line)).size;
    const accepted = refused === 0 || (skipInvalid && refused < sheet.rows.length);
    if (accepted && !dryRun) {
      for (const [step, records, write] of [
        ['Updated', updates, kind.update],
        ['Added', additions, kind.add],
      ]) {
        await inBatches(records, BATCH, async (batch, done) => {
          await write(tx, batch);
          onProgress(step, done, records.length);
        });
      }
      // Otherwise queries are planned for the old size of the tables until autovacuum comes round.
      await tx.run(`analyze ${kind.tables}`);
    }
    const sample = (records) => records.slice(0, 10).map(({ line, name }) => ({ line, name }));
    return {
      accepted,
      written: accepted && !dryRun,
      rows: sheet.rows.length,
      added: additions.length,
      updated: updates.length,
      unchanged: sheet.rows.length - refused - additions.length - updates.length,
      refused,
      problems: problems.sort((a, b) => a.line - b.line),
      ignoredColumns: sheet.ignored,
      notes: [
        ...sheet.notes,
        ...notes,
        ...noteOn(
          'Lines whose empty cells clear what was stored',
          updates.filter(({ clears }) => clears).map(({ line }) => line),
        ),
      ],
      samples: { added: sample(additions), updated: sample(updates) },
    };
  });
}
