import { integer } from '@hopward/common/fields';
import { environment, readSettings, serverSettings } from '@hopward/server/config.js';
import { z } from 'zod';

const port = integer({ min: 1, max: 65535 });

const schema = serverSettings.extend({
  APP_PORT: port.default(8081),
  CONSOLE_PORT: port.default(5173),
  DEMO_DATA: z.enum(['on', 'off']).default('on'),
});

const DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/hopward_dev',
  APP_SECRET: 'for development only',
  LOG_LEVEL: 'warn',
};

export const devSettings = (overrides) => readSettings(schema, { ...DEFAULTS, ...environment(), ...overrides });
