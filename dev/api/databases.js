import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { devSettings } from './settings.js';

const NO_SUCH_DATABASE = '3D000';

const withName = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

async function runOn(url, sql) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

function explain(url, error) {
  const shown = new URL(url);
  shown.password &&= '***';
  return new Error(
    [
      `Could not use PostgreSQL at ${shown}`,
      `  ${error.message || error.code}`,
      'Start PostgreSQL 15 or later, or set DATABASE_URL (in the environment or in .env) to one that is running:',
      '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/hopward_dev',
      'The user must be allowed to create databases.',
    ].join('\n'),
  );
}

export async function createIfMissing(url) {
  try {
    await runOn(url, 'select').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
      return runOn(withName(url, 'postgres'), `create database ${name} encoding 'UTF8' template template0`);
    });
  } catch (error) {
    throw explain(url, error);
  }
}

/** An empty database for one test or benchmark, on the server that DATABASE_URL names. */
export async function scratchDatabase() {
  const { DATABASE_URL } = devSettings();
  const name = `hopward_scratch_${randomBytes(6).toString('hex')}`;
  const url = withName(DATABASE_URL, name);
  await createIfMissing(url);
  return { url, drop: () => runOn(withName(url, 'postgres'), `drop database ${name} with (force)`) };
}
