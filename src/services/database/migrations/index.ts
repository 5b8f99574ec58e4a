import type { Connection } from '../connection';
import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/** Entry n takes the database from version n to n + 1. Released entries never change. */
const MIGRATIONS = [VERSION_1, VERSION_2];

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
    if (version < MIGRATIONS.length) {
      await sql.execAsync(
        `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
      );
    }
  });
}
