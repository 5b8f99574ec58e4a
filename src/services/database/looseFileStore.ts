import type { Connection } from './connection';

/**
 * Files that no row points to. A file is noted here before it is written, and the schema's triggers strike it
 * off, or note it again, in the same transaction as the row that gains or loses it.
 */
export interface LooseFileStore {
  note(path: string): Promise<void>;
  list(): Promise<string[]>;
  forget(paths: string[]): Promise<void>;
}

/** The list that lets a launch clear up after a crash without looking through every file. */
export function createLooseFileStore(connection: Connection): LooseFileStore {
  return {
    note: (path) => connection.run('REPLACE INTO looseFiles VALUES (?)', path),
    list: async () =>
      (await connection.all<{ path: string }>('SELECT path FROM looseFiles')).map(({ path }) => path),
    forget: (paths) =>
      connection.run(
        'DELETE FROM looseFiles WHERE path IN (SELECT value FROM json_each(?))',
        JSON.stringify(paths),
      ),
  };
}
