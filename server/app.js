import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { notFound } from './lib/refusal.js';
import { replyWithError } from './middleware/errors.js';
import { limitPerAddress } from './middleware/limits.js';
import { requestLog } from './middleware/requestLog.js';
import { operatorsOnly, readSession, signedIn } from './middleware/session.js';
import { adminRoutes } from './routes/admin/index.js';
import { consoleRoutes } from './routes/console.js';
import { featureRoutes } from './routes/index.js';
import { nearbyRoutes } from './routes/nearby.js';
import { streetRoutes } from './routes/streets.js';

/** `parts` holds everything that the routes and features use; start.js puts it together. */
export function createApp(parts) {
  const { settings, log, extraRoutes = [] } = parts;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(requestLog(log));
  // Tokens travel in a header and never in a cookie, so any origin may call; the map's WebView has none at all.
  app.use(cors({ maxAge: 7200 }));
  app.use(limitPerAddress(settings));
  app.use(compression());

  // The map's answers are the same for everyone, so they skip the session look-up.
  app.use(nearbyRoutes(parts), streetRoutes(parts));

  app.use('/console', consoleRoutes());
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(express.json({ limit: '256kb' }), readSession(parts));
  app.use('/admin', signedIn, operatorsOnly, adminRoutes(parts));
  app.use([...featureRoutes(parts), ...extraRoutes.map((routes) => routes(parts))]);

  app.use((req, res, next) => next(notFound()));
  app.use(replyWithError(log));
  return app;
}
