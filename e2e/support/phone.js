export const PHONE_SCREEN = { width: 390, height: 844 };

/** Where the location stand-in puts the user. */
export const STANDING = { lat: 31.2206, lng: 121.4562 };

const kept = (state, version = 1) => JSON.stringify({ state, version });

/** Drives the app in a Playwright page, against the server at `apiUrl`. */
export function drive(page, { appUrl, apiUrl }) {
  const visible = (locator) => locator.filter({ visible: true });
  const byRole = (role) => (name) => visible(page.getByRole(role, { name, exact: true }));

  async function flip(switches) {
    await page.evaluate((change) => {
      const { state, version } = JSON.parse(localStorage['dev.switches']);
      localStorage['dev.switches'] = JSON.stringify({ state: { ...state, ...change }, version });
      dispatchEvent(new StorageEvent('storage', { key: 'dev.switches' }));
    }, switches);
  }

  return {
    page,
    button: byRole('button'),
    tab: byRole('tab'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    field: byRole('textbox'),
    text: (text) => visible(page.getByText(text, { exact: true })),
    toast: page.getByRole('alert'),
    handedOff: page.locator('.handed-off'),
    tap: (name) => byRole('button')(name).last().click(),
    confirm: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),

    /** Opens the app past the age gate and the location prompt, unless it is `fresh`. */
    async open(path = '/', { as, fresh, preferences, ...switches } = {}) {
      const stored = {
        'dev.switches': kept({ locationAsked: !fresh, ...switches }, 0),
        'hopward.preferences': kept({ ofAge: !fresh, ...preferences }),
        ...(as && { 'hopward.session': JSON.stringify({ token: as.token, userId: as.id }) }),
      };
      await page.addInitScript(
        ([url, entries]) => {
          window.HOPWARD_API_URL = url;
          if (localStorage.length === 0) Object.assign(localStorage, entries);
        },
        [apiUrl, stored],
      );
      await page.goto(appUrl + path);
    },

    async goOffline() {
      await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
      await flip({ network: 'offline' });
    },

    async goOnline() {
      await page.unroute(`${apiUrl}/**`);
      await flip({ network: 'online' });
    },

    async pickPhoto(buffer, button = 'Add photo') {
      const chooser = page.waitForEvent('filechooser');
      await byRole('button')(button).click();
      await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
  };
}
