// Takes the README's picture, on demo data at 23:10.
import { fileURLToPath } from 'node:url';
import { chinaDay, fromChinaLocal } from '@hopward/common/chinaTime';
import sharp from 'sharp';
import { buildForBrowser } from './support/builds.js';
import { withDemoApp } from './support/demoApp.js';

const SETTLE_MS = 2500;
const TONIGHT = fromChinaLocal(`${chinaDay(Date.now())}T23:10`);

await buildForBrowser();
await withDemoApp(async ({ api, newPhone }) => {
  await api.moveClock(TONIGHT);
  const shots = [];

  async function open(options) {
    const app = await newPhone({ deviceScaleFactor: 1.5, ...options });
    await app.page.clock.setSystemTime(TONIGHT);
    await app.open();
    await app.page.waitForTimeout(SETTLE_MS);
    return app;
  }

  async function shoot({ page }) {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }

  const night = await open({ colorScheme: 'dark' });
  await night.tap(/^Night Breeze Taproom/);
  await shoot(night);

  const day = await open();
  await day.checkbox('Open now').click();
  await day.tap('List');
  await shoot(day);

  const chinese = await open({ colorScheme: 'dark', locale: 'zh-CN' });
  await chinese.tap('列表');
  await chinese.tap(/^晚风精酿/);
  await shoot(chinese);

  await day.tab('Discover').click();
  await shoot(day);

  await sharp(shots, { join: { across: shots.length, shim: 24, background: '#0000' } })
    .png({ palette: true })
    .toFile(fileURLToPath(new URL('../docs/screens.png', import.meta.url)));
});
