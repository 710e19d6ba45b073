// Turns a file's bytes into rows of text: `{ line, cells }`.
import { SHEET_LIMITS } from '@hopward/common/sheets';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { badFile, Refusal } from '../../lib/refusal.js';

/** How far down a title and notes may push the header. */
export const HEADER_WITHIN = 30;

// Empty rows do not count, and Excel may write a sheet's whole million of them.
const MOST_LINES = 1_100_000;

export const tooManyRows = () => badFile(`The file has over ${SHEET_LIMITS.rows.toLocaleString('en')} rows. Split it.`);

const isEmpty = (cells) => cells.every((cell) => cell.trim() === '');

function decode(bytes, encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw badFile(
      encoding === 'utf-8'
        ? 'The file is not UTF-8 text. If Chinese Excel saved it, choose GB18030 (--encoding gb18030); otherwise save it as UTF-8 CSV or .xlsx.'
        : 'The file is not GB18030 text. Try it as UTF-8.',
    );
  }
}

function csvRows(bytes, encoding, headerScore) {
  const text = decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  const scoreWith = (delimiter) =>
    Math.max(
      0,
      ...Papa.parse(text.slice(0, 100_000), { delimiter, skipEmptyLines: 'greedy' })
        .data.slice(0, HEADER_WITHIN)
        .map(headerScore),
    );
  const [delimiter] = [',', ';', '\t'].sort((a, b) => scoreWith(b) - scoreWith(a));

  const rows = [];
  let line = 1;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode would split the whole text before the first row is seen.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.length > 0) throw badFile(`Line ${line} has a quotation mark that is not closed or not doubled.`);
      if (!isEmpty(cells) && rows.push({ line, cells }) > SHEET_LIMITS.rows + HEADER_WITHIN) throw tooManyRows();
      line += cells.join('').split('\n').length;
      if (line > MOST_LINES) throw tooManyRows();
    },
  });
  return [{ rows }];
}

// Excel keeps 15 digits; the rest is binary noise.
const cellText = (cell) =>
  cell instanceof Date
    ? cell.toISOString()
    : String(typeof cell === 'number' ? Number(cell.toPrecision(15)) : (cell ?? ''));

async function workbookRows(bytes) {
  try {
    let unpacked = 0;
    unzipSync(bytes, { filter: (file) => ((unpacked += file.originalSize), false) });
    if (unpacked > SHEET_LIMITS.unpackedBytes) {
      throw badFile(`The workbook unpacks to over ${SHEET_LIMITS.unpackedBytes / 2 ** 20} MB. Split it.`);
    }
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, i) => ({ line: i + 1, cells: cells.map(cellText) }))
        .filter(({ cells }) => !isEmpty(cells)),
    }));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : badFile('The file is not a readable .xlsx workbook. Remove any password or chart tab, or save it as CSV.');
  }
}

/** The file's tables, each `{ name?, rows }`. `headerScore(cells)` tells which separator finds the header. */
export function readTables({ name, bytes, encoding }, headerScore) {
  if (/\.(xls|numbers|ods|et)$/i.test(name)) throw badFile('Save the file as .xlsx or CSV first.');
  return /\.xlsx$/i.test(name) ? workbookRows(bytes) : csvRows(bytes, encoding, headerScore);
}
