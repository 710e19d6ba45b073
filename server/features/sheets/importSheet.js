import { check } from '@hopward/common/validation';
import { inBatches } from '../../lib/batches.js';
import { readSheet } from './readSheet.js';

const BATCH = 2000;

/**
 * Imports a file of one kind of record, all or nothing, and gives the report.
 *
 * `kind` is `{ columns, required, schema, plan, add, update, tables }`. `plan(tx, rows, { fields, refuse, dryRun })` sorts the rows that
 * passed the schema into `{ additions, updates, notes }`, and the other two write a batch of each.
 */
export async function importSheet(db, file, kind, { dryRun = false, skipInvalid = false, onProgress = () => {} }) {
  const sheet = await readSheet(file, kind);
  const problems = [];
  const refuse = (line, field, cause) => problems.push({ line, column: sheet.headings[field] ?? null, cause });

  const rows = [];
  const lineOfId = new Map();
  await inBatches(sheet.rows, BATCH, (batch, done) => {
    for (const { line, values, overflows } of batch) {
      const { data, problems: wrong } = check(kind.schema, values);
      if (overflows) refuse(line, null, 'More cells than the header has: quote text that contains the separator');
      else if (wrong) Object.entries(wrong).forEach(([path, words]) => refuse(line, path.split('.')[0], words.en));
      else if (lineOfId.has(data.externalId))
        refuse(line, 'externalId', `Same id as line ${lineOfId.get(data.externalId)}`);
      else {
        if (data.externalId) lineOfId.set(data.externalId, line);
        rows.push(Object.assign(data, { line }));
      }
    }
    onProgress('Checked', done, sheet.rows.length);
  });

  return db.transaction(async (tx) => {
    const { additions, updates, notes } = await kind.plan(tx, rows, {
      fields: Object.keys(sheet.headings),
      refuse,
      dryRun,
    });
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
      notes: [...sheet.notes, ...notes],
      samples: { added: sample(additions), updated: sample(updates) },
    };
  });
}
