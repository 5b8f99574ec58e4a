import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';

import { prepareDatabase } from '../../src/services/database';

/** Real SQLite, in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlJs(bytes?) {
  const { Database } = await initSqlJs();
  const raw = new Database(bytes);
  const rows = async (source, params = []) => {
    const statement = raw.prepare(source, params);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  };
  return { raw, execAsync: async (source) => void raw.exec(source), runAsync: rows, getAllAsync: rows };
}

/** The app's stores on a new database, with `sql` for looking underneath them. */
export async function openTestDatabase() {
  const sql = await openSqlJs();
  return { ...(await prepareDatabase(sql, randomUUID)), sql };
}
