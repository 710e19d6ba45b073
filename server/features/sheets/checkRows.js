import { check } from '@hopward/common/validation';
import { inBatches } from '../../lib/batches.js';

// A failed formula, or a long number that Excel has rounded to 6.90123E+12.
const MANGLED = /^#(N\/A|NAME\?|(REF|VALUE|NUM|DIV\/0)!)$|^\d[.,]\d+E\+\d\d$/;

/** Gives `{ data }`, or `{ faults }` as `[field, cause]`. */
function readRow({ fields, values, overflows }, schema) {
  if (overflows) return { faults: [[null, 'More cells than the header has: quote text that contains the separator']] };
  const broken = fields.find((field) => MANGLED.test(values[field]));
  if (broken)
    return {
      faults: [[broken, `The spreadsheet saved ${values[broken]} in place of the value: enter it again, as text`]],
    };
  const { data, problems } = check(schema, values);
  return { data, faults: problems && Object.entries(problems).map(([field, words]) => [field, words.en]) };
}

/** The rows that pass the schema, each with its `line` and the `fields` that it has a cell for. The rest are refused. */
export async function checkRows(rows, schema, { refuse, onProgress }) {
  const good = [];
  const lineOfId = new Map();

  function take(row) {
    const { line, fields } = row;
    const { data, faults } = readRow(row, schema);
    if (faults) return faults.forEach((fault) => refuse(line, ...fault));
    if (lineOfId.has(data.externalId))
      return refuse(line, 'externalId', `Same id as line ${lineOfId.get(data.externalId)}`);
    if (data.externalId) lineOfId.set(data.externalId, line);
    good.push(Object.assign(data, { line, fields }));
  }

  await inBatches(rows, 2000, (batch, done) => {
    batch.forEach(take);
    onProgress('Checked', done, rows.length);
  });
  return good;
}
