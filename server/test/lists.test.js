import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addBeer } from './support/records.js';
import { serverFor } from './support/suite.js';

const { operator, signIn } = await serverFor();

test('every edit can be sent twice', async () => {
  const drinker = await signIn();
  const [a, b, c, d] = await Promise.all(
    ['A', 'B', 'C', 'D'].map(async (name) => (await addBeer(operator, { name })).id),
  );
  const [list, spare] = [`/lists/${randomUUID()}`, `/lists/${randomUUID()}`];
  const edits = [
    ['put', list, { name: 'Dark' }],
    ['put', spare, { name: 'Spare' }],
    ...[a, b, c, d].map((id) => ['put', `${list}/beers/${id}`]),
    ['patch', list, { name: 'Stouts' }],
    ['delete', `${list}/beers/${b}`],
    ['put', `${list}/order`, { beerIds: [d, b, c] }],
    ['delete', spare],
  ];
  for (const [method, ...request] of edits.flatMap((edit) => [edit, edit])) await drinker.ok[method](...request);

  const { items } = await drinker.ok.get('/lists');
  assert.deepEqual(
    items.map((each) => [each.name, each.items.map(({ beer }) => beer.name)]),
    [['Stouts', ['D', 'C', 'A']]],
  );
});
