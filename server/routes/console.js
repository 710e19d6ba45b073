import { fileURLToPath } from 'node:url';
import express from 'express';
import helmet from 'helmet';
import { Refusal } from '../lib/refusal.js';

const root = fileURLToPath(new URL('../../console/dist', import.meta.url));

// The map runs a worker and draws from blobs. Requests are not upgraded, so the console also works without TLS.
const directives = {
  workerSrc: ["'self'", 'blob:'],
  imgSrc: ["'self'", 'data:', 'blob:'],
  upgradeInsecureRequests: null,
};

const notBuilt = () => new Refusal(404, 'not_built', 'Build the console with: npm run build', '请先运行 npm run build');

/** The operator's console, as `npm run build` leaves it. */
export function consoleRoutes() {
  const router = express.Router();
  router.use(helmet({ contentSecurityPolicy: { directives } }), express.static(root));
  router.get('/{*page}', (req, res, next) =>
    res.sendFile('index.html', { root }, (error) => error && next(notBuilt())),
  );
  return router;
}
