import type { Line } from '../../types/library';
import type { Connection } from './connection';

export interface LineStore {
  /** The ids of a movie's lines that have a star or an attempt. */
  withProgress(movieId: string): Promise<string[]>;
  list(movieId: string): Promise<Line[]>;
  find(id: string): Promise<Line | null>;
}

/** A movie's lines. A line is starred exactly when it has a review. */
export function createLineStore(connection: Connection): LineStore {
  const linesWhere = (column: 'movieId' | 'id', value: string): Promise<Line[]> =>
    connection.json(
      `SELECT json_group_array(json_object(
         'id', id, 'movieId', movieId, 'index', position, 'startMs', startMs, 'endMs', endMs,
         'textEn', textEn, 'textKo', textKo, 'bestScore', bestScore,
         'starred', json(iif(lineId IS NULL, 'false', 'true'))
       ) ORDER BY position) AS json
       FROM lines LEFT JOIN reviews ON lineId = id WHERE ${column} = ?`,
      value,
    );

  return {
    withProgress: (movieId) =>
      connection.json(
        `SELECT json_group_array(id) AS json FROM lines WHERE movieId = ? AND (
           EXISTS (SELECT 1 FROM reviews WHERE lineId = lines.id) OR
           EXISTS (SELECT 1 FROM attempts WHERE lineId = lines.id))`,
        movieId,
      ),

    list: (movieId) => linesWhere('movieId', movieId),
    find: async (id) => (await linesWhere('id', id))[0] ?? null,
  };
}
