import { randomUUID } from 'node:crypto';

import { openSqlJs } from '../../scripts/lib/sqlJs';
import { prepareDatabase } from '../../src/services/database';

export { openSqlJs };

/** The app's stores on a new database, with `sql` for looking underneath them. */
export async function openTestDatabase() {
  const sql = await openSqlJs();
  return { ...(await prepareDatabase(sql, randomUUID)), sql };
}
