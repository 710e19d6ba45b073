import { AxeBuilder } from '@axe-core/playwright';
import { startTestServer } from '@hopward/server/test/support/server.js';
import { test as base, expect } from '@playwright/test';
import { serveBrowserBuild } from './builds.js';
import { drive } from './phone.js';

export { expect };

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await serveBrowserBuild();
      await use(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern
  async api({}, use) {
    const api = await startTestServer();
    await use(api);
    await api.stop();
  },

  /** Opens pages in contexts of their own. Any page error, or request to another host, fails the test. */
  async newPage({ browser, api }, use) {
    const faults = [];
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: api.url, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on('console', (message) => {
        if (
          message.type() === 'error' &&
          !/Failed to load resource|WebSocket connection|navigator.vibrate/.test(message.text())
        )
          faults.push(message.text());
      });
      context.on('request', (request) => {
        if (/^https?:\/\/(?!localhost[:/])/.test(request.url())) faults.push(`Requested ${request.url()}`);
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  newPhone: ({ newPage, site, api }, use) =>
    use(async (options) => drive(await newPage(options), { appUrl: site.url, apiUrl: api.url })),

  app: async ({ newPhone }, use) => use(await newPhone()),

  /** The console's page, signed in as the operator, agreeing to every question. */
  async desk({ newPage, api }, use) {
    const page = await newPage({ viewport: { width: 1280, height: 900 } });
    await page.addInitScript((token) => localStorage.setItem('hopward.console.token', token), api.operator.token);
    page.on('dialog', (dialog) => dialog.accept());
    await use(page);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Puts the server's clock and the phone's at the same time. */
export async function setClocks(api, app, time) {
  await api.moveClock(time);
  await app.page.clock.setSystemTime(time);
}

/** Clicks a button in the console. */
export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Fills the console's fields, by their labels. */
export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label, { exact: true }).fill(value);
}
