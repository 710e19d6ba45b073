import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem } from './support/caller.js';
import { addBeer } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, operator } = await serverFor();

const CATALOGUE = [
  ['Pale', 'Hill', 'Pale Ale', 4.2],
  ['Pale Rider Pale Ale', 'Pale Moon', 'Pale Ale', 5.1],
  ['Amber Ale', 'Pale Moon', 'Amber', 5.1],
  ['Beyond the Pale', 'Hill', 'IPA', 7],
  ['Kölsch Weißbier', 'Brauhaus Müller', 'Kölsch', null],
  ['Hefeweizen', "O'Hara", 'Wheat', 5],
  ['午夜燕麦世涛', '慢船酿造', 'Stout', 6],
  ['浑浊IPA', '慢船酿造', 'ipa', 6.5],
];
for (const [name, brewery, style, abv] of CATALOGUE) await addBeer(operator, { name, brewery, style, abv });

const find = async (query) =>
  (await everyItem(guest, `/beers?${new URLSearchParams({ limit: 1, ...query })}`)).map(({ name }) => name);

test('the best match is first, and a beer that matches twice is listed once', async () => {
  assert.deepEqual(await find({ q: 'pale' }), ['Pale', 'Pale Rider Pale Ale', 'Beyond the Pale', 'Amber Ale']);
  assert.deepEqual(await find({ q: 'pale ale' }), ['Pale Rider Pale Ale', 'Amber Ale']);
});

test('case, accents, full-width forms, word order and spacing do not matter', async () => {
  const expected = {
    'Kölsch Weißbier': ['KOLSCH', 'weissbier', 'ｍｕｌｌｅｒ', 'muller kol'],
    Hefeweizen: ['weizen', 'ohara'],
    午夜燕麦世涛: ['世涛', '燕麦', '慢船 世涛', '慢船世涛'],
    浑浊IPA: ['浑浊 ipa', 'IPA'],
  };
  for (const [name, queries] of Object.entries(expected)) {
    for (const q of queries) assert.deepEqual(await find({ q }), [name], q);
  }
  assert.deepEqual(await find({ q: '%_' }), []);
});

test('style and ABV filter, with text or without, and both ends of the range count', async () => {
  assert.deepEqual((await find({ style: 'Ipa' })).sort(), ['Beyond the Pale', '浑浊IPA']);
  assert.deepEqual(await find({ q: 'pale', abvMin: 5.1, abvMax: 5.1 }), ['Pale Rider Pale Ale', 'Amber Ale']);
  assert.deepEqual(await find({ abvMax: 4.2 }), ['Pale']);
  assert.equal((await guest.ok.get('/beers/styles')).items.length, 6);
});

test('renaming a brewery changes what finds its beers', async () => {
  const [{ id }] = (await operator.ok.get('/admin/breweries?q=hara')).items;
  await operator.ok.put(`/admin/breweries/${id}`, { name: 'Riverside' });
  assert.deepEqual([await find({ q: 'ohara' }), await find({ q: 'river' })], [[], ['Hefeweizen']]);
  assert.equal((await operator.put(`/admin/breweries/${id}`, { name: 'HILL' })).status, 422);
});
