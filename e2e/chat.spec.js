import { picture } from '@hopward/server/test/support/records.js';
import { drive } from './support/phone.js';
import { expect, test } from './support/test.js';

async function say(app, text) {
  await app.field('Message').fill(text);
  await app.tap('Send');
  await expect(app.field('Message')).toHaveValue('');
}

test('two windows on two servers chat through a restart, and every message arrives once, in order', async ({
  api,
  app,
  newPage,
  site,
}) => {
  const [mei, li] = [await api.signIn({ nickname: 'Mei' }), await api.signIn({ nickname: 'Li' })];
  const second = await api.addServer();
  const other = drive(await newPage(), { appUrl: site.url, apiUrl: second.url });
  await other.open('/community', { as: li });
  await app.open(`/people/${li.id}`, { as: mei });
  await app.tap('Message');
  await say(app, 'one');
  await other.tap('Chats, 1 unread');
  await other.tap(/^Mei one/);
  await say(other, 'two');
  await expect(app.text('two')).toBeVisible();

  await second.stop();
  await say(app, 'three');
  await say(app, 'four');
  await expect(app.text('Sending…')).toBeHidden();
  await say(other, 'five');
  await expect(other.text('Sending…')).toBeVisible();
  await api.addServer(second.port);

  for (const { page } of [app, other]) {
    await expect(page.getByTestId('message')).toHaveText(['five', 'four', 'three', 'two', 'one'], { timeout: 40_000 });
  }
  await app.pickPhoto(await picture().toBuffer(), 'Send a photo');
  await expect(other.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect.poll(async () => (await li.ok.get('/chats')).items[0].unread).toBe(0);
});
