import { addDemoData } from '@hopward/dev/demo/index.js';
import { startTestServer } from '@hopward/server/test/support/server.js';
import { chromium } from '@playwright/test';
import { serveBrowserBuild } from './builds.js';
import { launchOptions } from './chromium.js';
import { drive, PHONE_SCREEN } from './phone.js';

/** For scripts: gives `work` a server with demo data, and a way to open phones on the last browser build. */
export async function withDemoApp(work) {
  const [api, site, browser] = await Promise.all([
    startTestServer(),
    serveBrowserBuild(),
    chromium.launch(launchOptions),
  ]);
  const newPhone = async (options) =>
    drive(await browser.newPage({ viewport: PHONE_SCREEN, ...options }), { appUrl: site.url, apiUrl: api.url });
  try {
    await addDemoData(api);
    await work({ api, newPhone });
  } finally {
    await browser.close();
    site.close();
    await api.stop();
  }
}
