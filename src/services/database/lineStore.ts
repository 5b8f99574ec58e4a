import type { Line, Movie } from '../../types/library';
import type { ActorWord } from '../../types/scoring';
import type { Connection } from './connection';

/** What the actor's reading depends on: a change to either makes a stored one stale. */
type Footage = Pick<Movie, 'videoPath' | 'subtitleOffsetMs'>;

export interface LineStore {
  list(movieId: string): Promise<Line[]>;
  find(id: string): Promise<Line | null>;
  /** Undefined when the line is yet to be studied; null when its audio does not say it. */
  actorReading(id: string, footage: Footage): Promise<ActorWord[] | null | undefined>;
  saveActorReading(id: string, footage: Footage, words: ActorWord[] | null): Promise<void>;
}

/** Lines, and the actor's reading of each. A line is starred exactly when it has a review. */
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
    list: (movieId) => linesWhere('movieId', movieId),
    find: async (id) => (await linesWhere('id', id))[0] ?? null,

    async actorReading(id, { videoPath, subtitleOffsetMs }) {
      const row = await connection.first<{ words: string }>(
        'SELECT words FROM actorReadings WHERE lineId = ? AND videoPath = ? AND subtitleOffsetMs = ?',
        id,
        videoPath,
        subtitleOffsetMs,
      );
      return row ? (JSON.parse(row.words) as ActorWord[] | null) : undefined;
    },

    saveActorReading: (id, { videoPath, subtitleOffsetMs }, words) =>
      connection.run(
        'REPLACE INTO actorReadings SELECT id, ?, ?, ? FROM lines WHERE id = ?',
        videoPath,
        subtitleOffsetMs,
        JSON.stringify(words),
        id,
      ),
  };
}
