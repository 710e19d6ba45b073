import { metresBetween } from '@hopward/common/distance';
import { runScript } from '@hopward/server/test/support/commands.js';
import { picture } from '@hopward/server/test/support/records.js';
import { STANDING } from './support/phone.js';
import { rowsOf } from './support/street.js';
import { expect, expectAccessible, press, test } from './support/test.js';

test('only an operator, made by the command, gets into the console', async ({ api, newPage }) => {
  const page = await newPage();
  async function signIn() {
    await page.goto('/');
    await page.getByLabel('E-mail address').fill('Owner@example.com');
    await press(page, 'Send code');
    await page.getByLabel('6-digit code').waitFor();
    await page.getByLabel('6-digit code').fill(api.lastCode());
    await press(page, 'Sign in');
  }
  await signIn();
  await expect(page.getByRole('alert')).toContainText('not an operator');
  await expectAccessible(page);
  await runScript(api, 'addOperator', ['owner@example.com']);
  await signIn();
  await expect(page.getByText('No venues yet')).toBeVisible();
});

test('an operator imports a sheet and moves a pin, and a drinker sees both', async ({ desk, app }) => {
  const csv = `名称,类型,城市,纬度,经度\n麦浪,酒吧,上海,${STANDING.lat},${STANDING.lng}\n倒置,酒吧,上海,121.4,31.2`;
  await desk.goto('/console/venues/import');
  await desk.getByLabel('File').setInputFiles({ name: 'bars.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await press(desk, 'Check the file');
  await expect(desk.getByLabel('Datum')).toHaveAccessibleDescription('Required');
  await desk.getByLabel('Datum').selectOption('wgs84');
  await press(desk, 'Check the file');
  await expect(desk.getByText('To add 1')).toBeVisible();
  await expect(desk.getByRole('row', { name: /3 纬度 .*swapped/ })).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Import the good rows');
  await expect(desk.getByText('Added 1')).toBeVisible();

  await desk.getByRole('link', { name: 'Venues' }).click();
  await desk.getByRole('link', { name: '麦浪' }).click();
  const pin = desk.locator('.maplibregl-marker');
  await pin.hover();
  await expectAccessible(desk);
  const { x, y } = await pin.boundingBox();
  await desk.mouse.down();
  await desk.mouse.move(x + 160, y + 20, { steps: 4 });
  await desk.mouse.up();
  await expect(desk.getByLabel('Longitude')).not.toHaveValue(`${STANDING.lng}`);
  await press(desk, 'Save');
  await expect(desk.getByRole('heading', { name: 'Venues' })).toBeVisible();
  await expectAccessible(desk);

  await app.open();
  await app.tap('List');
  await expect(rowsOf(app)).toHaveAccessibleName(/^麦浪, Bar, 2\d0 m/);
});

test('a venue is added with a pasted position, typed hours and a photo, then exported and retired', async ({
  api,
  desk,
}) => {
  await desk.goto('/console/venues/new');
  await desk.getByLabel('Name on the sign').fill('Cask');
  await desk.getByLabel('Type').selectOption('shop');
  await desk.getByLabel('City').fill('上海');
  await desk.getByLabel('Latitude').evaluate((input) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', '121.473701，31.230415');
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await desk.getByLabel('Datum').selectOption('gcj02');
  await desk.getByLabel('Hours').fill('看老板心情');
  await expect(desk.getByLabel('Hours')).toHaveAccessibleDescription(/Cannot read "看老板心情"/);
  await desk.getByLabel('Hours').fill('每天 18:00-次日02:00，周一休息');
  await expect(desk.getByRole('definition')).toHaveText(['Closed', ...Array(6).fill('18:00–02:00')]);
  await desk
    .getByLabel('Photos')
    .setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await picture().toBuffer() });
  await expect(desk.getByRole('button', { name: 'Remove' })).toBeEnabled();
  await press(desk, 'Save');
  await desk.getByRole('searchbox').fill('cas');

  const nearby = () => api.guest.ok.get('/venues?lat=31.23&lng=121.47');
  const [venue] = (await nearby()).items;
  expect(metresBetween(venue, { lat: 31.232344, lng: 121.469163 })).toBeLessThan(2);
  expect(venue.photoUrl).toMatch(/^\/media\//);

  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Export')]);
  expect(download.suggestedFilename()).toBe('hopward-venues-wgs84.xlsx');
  await desk.getByRole('link', { name: 'Cask' }).click();
  await press(desk, 'Retire');
  await expect.poll(async () => (await nearby()).total).toBe(0);
});
