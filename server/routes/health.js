import { createRouter } from '../lib/router.js';

export function healthRoutes({ db, smsSender, pushSender, payments }) {
  const router = createRouter();

  router.get('/', (req, res) => res.redirect('/console/'));

  router.get('/health', async (req, res) => {
    await db.run('select 1');
    res.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  router.get('/capabilities', (req, res) => {
    res.json({ phoneSignIn: Boolean(smsSender), notifications: Boolean(pushSender), payments: Boolean(payments) });
  });

  return router;
}
