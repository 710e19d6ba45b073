import { integer, optional, text } from '@hopward/common/fields';
import { check, says } from '@hopward/common/validation';
import dotenv from 'dotenv';
import { z } from 'zod';

const address = (pattern, example) =>
  z.string().refine((value) => pattern.test(value), says(`Must look like ${example}`));

export const databaseSettings = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host:5432/hopward'),
});

export const serverSettings = databaseSettings.extend({
  PORT: integer({ min: 0, max: 65535 }).default(4000),
  APP_SECRET: text({ min: 16, max: 500 }),
  TRUST_PROXY: integer({ min: 0, max: 10 }).default(0),
  REQUESTS_PER_MINUTE: integer({ min: 1, max: 1e12 }).default(6000),
  LOG_LEVEL: optional(z.enum(['info', 'warn', 'error', 'silent'])).transform((level) => level ?? 'info'),
});

export const productionSettings = serverSettings.extend({
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host:465'),
  MAIL_FROM: text({ max: 200 }),
});

/** The process's environment over the `.env` file's. */
export function environment() {
  dotenv.config({ quiet: true });
  return process.env;
}

export function readSettings(schema, source = environment()) {
  const { data, problems } = check(schema, source);
  if (data) return data;
  const lines = Object.entries(problems).map(([name, words]) => `  ${name}: ${words.en}`);
  throw new Error(['Set these in the environment or in .env:', ...lines].join('\n'));
}
