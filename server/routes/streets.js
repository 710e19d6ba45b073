import { gunzipSync } from 'node:zlib';
import { Router } from 'express';
import { readTile, streetFiles } from '../features/streets/streets.js';

export function streetRoutes({ db }) {
  const router = Router();

  router.get('/streets', async (req, res) => res.json({ items: await streetFiles(db), next: null }));

  router.get(/^\/streets\/(\d{1,2}\/\d{1,8}\/\d{1,8})\.pbf$/, async (req, res) => {
    const body = await readTile(db, req.params[0]);
    // Maps put the newest file's id in `v`, so an import gives every tile a new address.
    res.set('Cache-Control', req.query.v ? 'public, max-age=2592000' : 'no-cache').vary('Accept-Encoding');
    if (!body) return res.status(204).end();
    res.type('application/vnd.mapbox-vector-tile');
    if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(body);
    else res.send(gunzipSync(body));
  });

  return router;
}
