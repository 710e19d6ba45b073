import { picture } from '@hopward/server/test/support/records.js';
import { rowsOf, venueAt } from './support/street.js';
import { expect, expectAccessible, test } from './support/test.js';

const ASPECTS = ['Service', 'Environment', 'Events', 'Beer range', 'Perks'];

test('a guest taps Review, signs in, and returns to finish it with a photo whose first upload fails', async ({
  api,
  app,
}) => {
  await venueAt(api, 100, 0);
  await app.open();
  await app.tap('List');
  await rowsOf(app).click();
  await app.tap('Review');
  for (const aspect of ASPECTS) await app.radio(`${aspect}, 4 out of 5`).click();
  await app.field('What was it like?').fill('<b>Thirty</b> taps');
  await expectAccessible(app.page);
  await app.tap('Save');

  await app.field('E-mail address').fill(' Mei@Example.com');
  await app.tap('Send code');
  await app.field('6-digit code').fill('12345');
  await app.tap('Sign in');
  await expect(app.text('Enter the 6-digit code')).toBeVisible();
  const wrong = api.lastCode() === '000000' ? '111111' : '000000';
  await app.field('6-digit code').fill(wrong);
  await app.tap('Sign in');
  await expect(app.toast).toContainText('That code is wrong or has expired');
  await expect(app.field('6-digit code')).toHaveValue(wrong);
  await app.field('6-digit code').fill(api.lastCode());
  await app.tap('Sign in');
  await app.field('Nickname').fill('小麦');
  await app.tap('Save');

  await app.page.route('**/media', (route) => route.abort(), { times: 1 });
  await expect(app.heading('Your review')).toBeVisible();
  await app.pickPhoto(await picture().toBuffer());
  await expect(app.text(/^Couldn't reach Hopward/)).toBeVisible();
  await app.tap('Save');
  await expect(app.toast).toContainText('Check the marked fields');
  await expect(app.field('What was it like?')).toHaveValue('<b>Thirty</b> taps');
  await Promise.all([app.page.waitForResponse('**/media'), app.tap('Upload photo 1 again')]);
  await expect(app.page.getByRole('progressbar')).toBeHidden();
  await app.tap('Save');

  await expect(app.text('小麦')).toBeVisible();
  await expect(app.text('<b>Thirty</b> taps')).toBeVisible();
  await expect(app.button('Photo 1 of 1').locator('img')).toHaveAttribute('src', /size=small/);
  await app.tap('Photo 1 of 1');
  await expect(app.page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveAttribute('src', /size=large/);
  await app.tap('Close');
  await app.tap('Back');
  await expect(rowsOf(app)).toHaveAccessibleName(/4.0 out of 5/);
});

test('a draft is not lost without a question', async ({ api, app }) => {
  await app.open(`/venues/${(await venueAt(api, 0, 0)).id}/review`);
  await app.field('What was it like?').fill('Half a thought');
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('What was it like?')).toHaveValue('Half a thought');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.tab('Map')).toBeVisible();
});

test('signing in by phone, changing language, and signing out, which leaves nothing behind', async ({ api, app }) => {
  await api.signIn({ phone: '+8613800138000', nickname: 'Nora' });
  await app.open('/me');
  await app.tap('Sign in');
  await app.tab('Phone').click();
  await app.field('Phone number').fill('138 0013 8000');
  await app.tap('Send code');
  await expect(app.text(/We sent a code to \+8613800138000/)).toBeVisible();
  await app.field('6-digit code').fill(api.lastCode());
  await app.tap('Sign in');
  await app.page.waitForFunction(() => localStorage['hopward.cache']?.includes('Nora'));

  await app.tap('Settings');
  await app.radio('简体中文').click();
  await app.tap('退出登录');
  await app.confirm('退出登录');
  await app.tap('返回');
  await expect(app.text('你还没有登录')).toBeVisible();
  await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Nora|token/);
});

test('notifications are switched off, and the account deleted, in Settings', async ({ api, app }) => {
  const user = await api.signIn();
  await app.open('/settings', { as: user });
  await app.page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(async () => (await user.ok.get('/me')).notifications).toBe(false);
  await app.tap('Delete account');
  await app.confirm('Delete account');
  await expect(app.toast).toContainText('Your account has been deleted');
  expect((await user.get('/me')).status).toBe(401);
});

test('when the session has expired, Save leads to Sign in and back to the draft', async ({ api, app }) => {
  await app.open(`/venues/${(await venueAt(api, 0, 0)).id}/review`, {
    as: await api.signIn({ email: 'mei@example.com' }),
  });
  for (const aspect of ASPECTS) await app.radio(`${aspect}, 3 out of 5`).click();
  await app.field('What was it like?').fill('Still here');
  await api.db.run('delete from sessions');
  await app.tap('Save');
  await app.field('E-mail address').fill('mei@example.com');
  await app.tap('Send code');
  await app.field('6-digit code').waitFor();
  await app.field('6-digit code').fill(api.lastCode());
  await app.tap('Sign in');
  await expect(app.field('What was it like?')).toHaveValue('Still here');
  await app.tap('Save');
  await expect(app.toast).toContainText('Review saved');
});
