import type { PlayerPlaces } from '../../features/looping';
import type { Connection } from './connection';

export interface PlayerPlaceStore {
  find(movieId: string): Promise<PlayerPlaces>;
  save(movieId: string, places: PlayerPlaces): Promise<void>;
}

/** Where the Landscape Player had got to in each movie. */
export function createPlayerPlaceStore(connection: Connection): PlayerPlaceStore {
  return {
    find: async (movieId) =>
      (await connection.first<PlayerPlaces>(
        'SELECT inAll AS "all", inStarred AS starred FROM playerPlaces WHERE movieId = ?',
        movieId,
      )) ?? { all: 0, starred: 0 },

    save: (movieId, { all, starred }) =>
      connection.run('REPLACE INTO playerPlaces VALUES (?, ?, ?)', movieId, all, starred),
  };
}
