import { databaseSettings, readSettings } from '../config.js';
import { openDatabase } from '../db.js';
import { migrate } from '../migrate.js';

/** Gives an operator's command the migrated database, and closes it afterwards. */
export async function withDatabase(work) {
  const { DATABASE_URL } = readSettings(databaseSettings);
  await migrate(DATABASE_URL);
  const db = openDatabase(DATABASE_URL);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
