import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);

export const camelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

/** Queries on a pool or a client. Rows come back with camelCase keys. */
function queriesOn(connection) {
  /** A query given a `name` is prepared once per connection. */
  async function rows(text, values, name) {
    const result = await connection.query({ text, values, name, rowMode: 'array' });
    const keys = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      for (let i = 0; i < keys.length; i++) row[keys[i]] = cells[i];
      return row;
    });
  }
  return {
    rows,
    /** The first row, or undefined. */
    one: async (text, values, name) => (await rows(text, values, name))[0],
    /** How many rows were changed. */
    run: async (text, values) => (await connection.query(text, values)).rowCount,
  };
}

export function openDatabase(url, { connections = 10, queryTimeoutMs, log } = {}) {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: connections,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: queryTimeoutMs,
  });
  // Without these listeners a dropped connection, idle or in use, would end the process.
  pool.on('error', (err) => log?.warn({ err }, 'Lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));

  async function transaction(work) {
    const client = await pool.connect();
    try {
      await client.query('begin');
      const result = await work(queriesOn(client));
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { ...queriesOn(pool), url, transaction, close: () => pool.end() };
}
