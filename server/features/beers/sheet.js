import { fold } from '@hopward/common/fold';
import { beerFacts, breweryForm } from '@hopward/common/schemas/beer';
import { z } from 'zod';
import { inBatches } from '../../lib/batches.js';
import { updateOf } from '../sheets/importSheet.js';
import { withDecimalPoint } from '../sheets/readSheet.js';
import { importableBeers, writeBeers } from './catalogue.js';

const { country, city, externalId } = breweryForm.shape;

const keyOf = (beer) => `${fold(beer.name)}\n${fold(beer.brewery)}`;

function differs(row, beer, field) {
  if (field === 'brewery') return fold(row.brewery) !== fold(beer.brewery);
  if (field === 'country' || field === 'city') return beer[field] === null && row[field] !== null;
  if (field === 'abv' && row.zeroForUnknown) return false;
  return JSON.stringify(row[field]) !== JSON.stringify(beer[field]);
}

/** Matches each row to a beer by id, or else by its name and brewery. */
async function plan(tx, rows, { refuse }) {
  await tx.run("select pg_advisory_xact_lock(hashtext('beer import'))");
  const beers = await importableBeers(tx);
  const byId = new Map(beers.filter((beer) => beer.externalId).map((beer) => [beer.externalId, beer]));
  const taken = new Set(rows.map((row) => byId.get(row.externalId)));
  const byKey = new Map(beers.filter((beer) => !taken.has(beer)).map((beer) => [keyOf(beer), beer]));
  const ownerOf = new Map(
    beers.filter(({ status }) => status === 'active').flatMap((beer) => beer.barcodes.map((code) => [code, beer])),
  );
  const lineOf = new Map(rows.filter((row) => row.externalId).map((row) => [keyOf(row), row.line]));

  const additions = [];
  const updates = [];

  // A spreadsheet keeps a cell typed as 5.5% as 0.055.
  const inFractions = rows.every(({ abv }) => abv < 0.3);

  function place(row) {
    if (inFractions && row.abv > 0)
      return refuse(
        row.line,
        'abv',
        'Looks like a percentage cell: format the column as numbers, and write 5.5 for 5.5%',
      );
    const key = keyOf(row);
    if (!row.externalId && lineOf.has(key))
      return refuse(row.line, 'name', `Same name and brewery as line ${lineOf.get(key)}`);
    lineOf.set(key, row.line);
    const beer = byId.get(row.externalId) ?? byKey.get(key);
    if (beer && fold(beer.name) !== fold(row.name) && fold(beer.brewery) !== fold(row.brewery)) {
      return refuse(row.line, 'externalId', `This id belongs to ${beer.name} by ${beer.brewery}`);
    }
    const rival = row.barcodes.map((code) => ownerOf.get(code)).find((owner) => owner && owner !== beer);
    if (rival) return refuse(row.line, 'barcodes', `This barcode belongs to ${rival.name}`);
    row.barcodes.forEach((code) => ownerOf.set(code, beer ?? row));

    if (!beer) return additions.push(row);
    if (byKey.get(key) === beer) byKey.delete(key);
    row.externalId ??= beer.externalId;
    // A sheet adds barcodes and removes none: others may have come from scans.
    row.barcodes = [...new Set([...beer.barcodes, ...row.barcodes])].sort();
    const changed = row.fields.filter((field) => differs(row, beer, field));
    if (changed.length > 0) updates.push(updateOf(beer, row, changed));
  }

  await inBatches(rows, 5000, (batch) => batch.forEach(place));
  const zero = rows.filter(({ zeroForUnknown }) => zeroForUnknown).length;
  const notes =
    zero > 0
      ? [`Rows whose ABV of 0 was read as unknown: ${zero}. For an alcohol-free beer, write "alcohol-free".`]
      : [];
  return { additions, updates, notes };
}

/** A spreadsheet that took a barcode for a number may add ".0", and drops a UPC-A's leading 0. */
const asDigits = (cell) => cell.replace(/\.0$/, '').replace(/^\d{11}$/, '0$&');

function asTyped({ abv, ibu, barcodes, ...cells }) {
  // Databases export an unknown strength as 0, and nobody should be told that a porter is alcohol-free.
  const zeroForUnknown = /^0([.,]0+)?$/.test(abv);
  return {
    ...cells,
    zeroForUnknown,
    abv: zeroForUnknown ? '' : withDecimalPoint(abv?.replace(/^(无醇|alcohol.free)$/i, '0')),
    ibu: withDecimalPoint(ibu?.replace(/^(\d)[,.](?=\d{3}$)/, '$1')),
    barcodes: barcodes && asDigits(barcodes),
  };
}

/** What `importSheet` needs for a file of beers. */
export const beerSheet = {
  columns: {
    externalId: 'id, 编号, beer id, external id, sku, 编码',
    name: 'name, 名称, beer, beer name, 酒名, 酒款, 品名, 啤酒名称',
    brewery: 'brewery, 酒厂, brewery name, brewer, brand, 厂牌, 品牌, 酒厂名称',
    country: 'country, 国家, 产地, 原产国',
    city: 'city, 城市',
    style: 'style, 风格, beer style, type, 类型, 种类',
    abv: 'abv, 酒精度, alcohol, 酒精含量',
    ibu: 'ibu, 苦度, bitterness, 苦度值',
    barcodes: 'barcode, 条码, barcodes, ean, ean13, upc, gtin, 条形码, 商品条码',
    description: 'description, 简介, about, 介绍, 描述',
  },
  required: ['name', 'brewery'],
  schema: z.preprocess(asTyped, beerFacts.extend({ country, city, externalId, zeroForUnknown: z.boolean() })),
  plan,
  add: writeBeers,
  update: writeBeers,
  tables: 'beers, breweries, beer_terms, beer_barcodes',
};
