import { createActorReadingStore, type ActorReadingStore } from './actorReadingStore';
import { createAttemptStore, type AttemptStore } from './attemptStore';
import { connect, type Sql } from './connection';
import { createLineStore, type LineStore } from './lineStore';
import { createLooseFileStore, type LooseFileStore } from './looseFileStore';
import { migrate } from './migrations';
import { createMovieStore, type MovieStore } from './movieStore';
import { createPlayerPlaceStore, type PlayerPlaceStore } from './playerPlaceStore';
import { createReviewStore, type ReviewStore } from './reviewStore';
import { createTimingStore, type TimingStore } from './timingStore';

export type { MovieStore };

export interface Database {
  movies: MovieStore;
  lines: LineStore;
  attempts: AttemptStore;
  reviews: ReviewStore;
  timings: TimingStore;
  actorReadings: ActorReadingStore;
  playerPlaces: PlayerPlaceStore;
  looseFiles: LooseFileStore;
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
    timings: createTimingStore(connection),
    actorReadings: createActorReadingStore(connection),
    playerPlaces: createPlayerPlaceStore(connection),
    looseFiles: createLooseFileStore(connection),
  };
}
