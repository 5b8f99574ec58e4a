import type { Connection, Sql } from '../connection';
import { VERSION_1 } from './version1';
import { toVersion2 } from './version2';

/** Entry n takes the database from version n to n + 1. Released entries never change. */
const MIGRATIONS = [(sql: Sql): Promise<void> => sql.execAsync(VERSION_1), toVersion2];

/** Brings the database up to this release's version, wholly or not at all. */
export function migrate(connection: Connection): Promise<void> {
  return connection.transaction(async (sql) => {
    const [{ user_version: version }] = await sql.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (version > MIGRATIONS.length) {
      throw new Error('Your library was saved by a newer version of this app. Update the app to open it.');
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await migration(sql);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
