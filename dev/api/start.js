import { startServer } from '@hopward/server/start.js';
import { addDemoData } from '../demo/index.js';
import { LOGINS } from '../logins.js';
import { createIfMissing } from './databases.js';
import { devRoutes } from './routes.js';
import { createStandIns } from './standIns.js';

/** Starts the API with stand-ins, on a database that it creates, migrates and fills as needed. Gives its `stop`. */
export async function startDevApi(settings) {
  await createIfMissing(settings.DATABASE_URL);
  const standIns = createStandIns(({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`));
  const { parts, port, stop } = await startServer({
    settings,
    ...standIns,
    extraRoutes: [devRoutes],
    async prepare(ready) {
      const { used } = await ready.db.one(
        'select exists (table users) or exists (table venues) or exists (table street_files) as used',
      );
      if (settings.DEMO_DATA === 'on' && !used) await addDemoData(ready);
    },
  });

  console.log(`API       http://localhost:${port}`);
  if (await parts.db.one('select from users where email = $1', [LOGINS.operator])) {
    console.log(`Logins    ${Object.values(LOGINS).join(', ')}`);
  }
  console.log('          Any address or number signs in; its code is printed here.');
  return stop;
}
