import { randomUUID } from 'node:crypto';
import { addBeer } from '@hopward/server/test/support/records.js';
import { expect, test } from './support/test.js';

const savedLists = (drinker) => async () =>
  (await drinker.ok.get('/lists')).items.map(({ name, items }) => [name, ...items.map(({ beer }) => beer.name)]);

test('acceptance 1: a new list "Stouts" with a beer added shows 1 item', async ({ api, app }) => {
  await addBeer(api.operator);
  const drinker = await api.signIn();
  await app.open('/me', { as: drinker });
  await app.tap('My lists');
  await expect(app.text('No lists yet')).toBeVisible();
  await app.tap('New list');
  await app.field('List name').fill('Stouts');
  await app.tap('Save');
  await app.tap('Stouts 0 items');
  await app.tap('Search');
  await app.tap(/^Night Ferry/);
  await app.tap('Add to list');
  await app.checkbox(/^Stouts/).click();
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.text('1 item')).toBeVisible();
  await expect.poll(savedLists(drinker)).toEqual([['Stouts', 'Night Ferry']]);
});

test('list edits made offline survive a restart, and reach the server in order', async ({ api, app }) => {
  const drinker = await api.signIn();
  const path = `/lists/${randomUUID()}`;
  await drinker.ok.put(path, { name: 'Dark' });
  await drinker.ok.put(`/lists/${randomUUID()}`, { name: 'Spare' });
  for (const name of ['A', 'B', 'C'])
    await drinker.ok.put(`${path}/beers/${(await addBeer(api.operator, { name })).id}`);
  await app.open(path, { as: drinker });
  await app.tap('Edit');
  await app.goOffline();
  await app.tap('Remove B');
  await app.tap('Move C up');
  await app.tap('Rename');
  await app.field('List name').fill('Winter');
  await app.tap('Save');
  await expect(app.heading('Winter')).toBeVisible();

  await app.open('/lists');
  await expect(app.button('Winter 2 items')).toBeVisible();
  await app.tap(/^Spare/);
  await app.tap('Edit');
  await app.tap('Delete list');
  await app.tap('Delete');
  await app.tap('New list');
  await app.field('List name').fill('Summer');
  await app.tap('Save');
  await expect(app.text(/will sync/)).toBeVisible();
  await app.goOnline();
  await expect.poll(savedLists(drinker)).toEqual([['Winter', 'C', 'A'], ['Summer']]);
});
