import initSqlJs, { type Database } from 'sql.js';

import type { Sql, SqlValue } from '../../src/services/database/connection';

/** Real SQLite, in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlJs(bytes?: Uint8Array): Promise<Sql & { raw: Database }> {
  const raw = new (await initSqlJs()).Database(bytes);
  const rows = async <Row>(source: string, params: SqlValue[] = []): Promise<Row[]> => {
    const statement = raw.prepare(source, params);
    try {
      const found: Row[] = [];
      while (statement.step()) found.push(statement.getAsObject() as Row);
      return found;
    } finally {
      statement.free();
    }
  };
  return { raw, execAsync: async (source) => void raw.exec(source), runAsync: rows, getAllAsync: rows };
}
