import { fold } from '@hopward/common/fold';
import { SHEET_LIMITS } from '@hopward/common/sheets';
import { badFile } from '../../lib/refusal.js';
import { HEADER_WITHIN, readTables, tooManyRows } from './formats.js';

/** A heading or a label as it is compared: only its letters and digits. */
export const labelKey = (label) => fold(label).replace(/[^\p{L}\p{N}]/gu, '');

const agreed = (a, b) => (a === b ? a : undefined);

/** From `{ value: 'its, synonyms' }`, a function that finds the value a label stands for. */
export function bySynonym(synonyms) {
  const values = new Map(
    Object.entries(synonyms).flatMap(([value, labels]) => labels.split(',').map((label) => [labelKey(label), value])),
  );
  // "lat (WGS-84)" is tried without its note, and "名称 Name" without its second language.
  const find = (label) => values.get(labelKey(label));
  return (label = '') =>
    find(label) ??
    find(label.replace(/[(（].*/s, '')) ??
    agreed(find(label.replace(/[ -~]/g, '')), find(label.replace(/[^ -~]/g, '')));
}

export function checkSize(bytes) {
  if (bytes > SHEET_LIMITS.bytes) throw badFile(`The file is over ${SHEET_LIMITS.bytes / 2 ** 20} MB. Split it.`);
}

/**
 * Finds the header and gives `{ headings, ignored, notes, rows }`. `headings` maps each field that the file has to its
 * heading there; a row is `{ line, values, fields, overflows }`.
 */
export async function readSheet(file, { columns, required }) {
  const fieldOf = bySynonym(columns);
  const headerScore = (cells) => cells.filter(fieldOf).length;
  const tables = (await readTables(file, headerScore)).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) throw badFile('The file is empty.');

  const [{ table, header, score }, ...others] = tables
    .flatMap((each) =>
      each.rows.slice(0, HEADER_WITHIN).map((row) => ({ table: each, header: row, score: headerScore(row.cells) })),
    )
    .sort((a, b) => b.score - a.score);

  const fields = header.cells.map(fieldOf);
  const missing = required.filter((field) => !fields.includes(field));
  if (missing.length > 0) {
    const wanted = missing.map((field) => columns[field].split(', ').slice(0, 2).join(' or '));
    throw badFile(`The header (line ${header.line}) has no column for: ${wanted.join('; ')}.`);
  }
  const rival = others.find((other) => other.table !== table && other.score === score);
  if (rival)
    throw badFile(`The sheets "${table.name}" and "${rival.table.name}" both have these columns. Save one at a time.`);
  const headings = {};
  fields.forEach((field, i) => {
    if (headings[field])
      throw badFile(`"${headings[field]}" and "${header.cells[i].trim()}" name the same column. Remove one.`);
    if (field) headings[field] = header.cells[i].trim();
  });

  const repeatsHeader = (cells) => cells.every((cell, i) => cell === header.cells[i]);
  const body = table.rows.filter(({ line, cells }) => line > header.line && !repeatsHeader(cells));
  if (body.length === 0) throw badFile('The file has a header but no rows.');
  if (body.length > SHEET_LIMITS.rows) throw tooManyRows();

  return {
    headings,
    ignored: header.cells.filter((cell, i) => !fields[i] && cell.trim()).map((cell) => cell.trim()),
    notes: tables
      .filter((other) => other !== table)
      .map(({ name }) => `The sheet "${name}" was not read, only "${table.name}".`),
    rows: body.map(({ line, cells }) => {
      const values = {};
      fields.forEach((field, i) => field && i < cells.length && (values[field] = cells[i].trim()));
      return {
        line,
        values,
        fields: Object.keys(values),
        overflows: cells.slice(fields.length).some((cell) => cell.trim()),
      };
    }),
  };
}

/** "31,23" as spreadsheets write it where the comma is the decimal mark. */
export const withDecimalPoint = (cell) => cell?.replace(/^([^,.]*),([^,.]*)$/, '$1.$2');
