import { offsetBy } from '@hopward/common/distance';
import { addVenue } from '@hopward/server/test/support/records.js';
import { STANDING } from './phone.js';

export const FRIDAY_2310 = '2027-01-01T23:10:00+08:00';

/** Adds a venue so many metres east and north of where the user stands. */
export const venueAt = (api, east, north, facts) =>
  addVenue(api.operator, { ...offsetBy(STANDING, east, north), ...facts });

export const rowsOf = (app) => app.page.getByTestId('venue-list').getByRole('button', { name: /, / });

export const pinOf = (app, name) => app.page.locator('.pin').and(app.button(name));
