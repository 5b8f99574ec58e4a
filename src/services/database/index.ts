import { createAttemptStore, type AttemptStore } from './attemptStore';
import { connect, type Sql } from './connection';
import { createLineStore, type LineStore } from './lineStore';
import { migrate } from './migrations';
import { createMovieStore, type MovieStore } from './movieStore';
import { createReviewStore, type ReviewStore } from './reviewStore';

export type { MovieStore };

export interface Database {
  movies: MovieStore;
  lines: LineStore;
  attempts: AttemptStore;
  reviews: ReviewStore;
  /** Every movie id and file path that a row holds. */
  references(): Promise<{ movieIds: string[]; paths: string[] }>;
}

/** Migrates an open SQLite database and gives its stores. */
export async function prepareDatabase(sql: Sql, newId: () => string): Promise<Database> {
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL');
  const connection = connect(sql);
  await migrate(connection);

  return {
    movies: createMovieStore(connection, newId),
    lines: createLineStore(connection),
    attempts: createAttemptStore(connection),
    reviews: createReviewStore(connection),
    async references() {
      const [{ movieIds, paths }] = await connection.all<{ movieIds: string; paths: string }>(
        `SELECT (SELECT json_group_array(id) FROM movies) AS movieIds, json_group_array(path) AS paths
         FROM (SELECT videoPath AS path FROM movies UNION ALL SELECT audioPath FROM attempts)
         WHERE path IS NOT NULL`,
      );
      return { movieIds: JSON.parse(movieIds) as string[], paths: JSON.parse(paths) as string[] };
    },
  };
}
