import type { ActorWord, TimeRange } from '../../types/scoring';
import type { Connection } from './connection';

/** What came of studying one line in its film. */
export interface ActorReading {
  /** Null when the film does not say the line there. */
  words: ActorWord[] | null;
  /** The line's times in the film once it had been studied. */
  times: TimeRange;
  /** False while a search of the film might yet move the line. */
  isSettled: boolean;
}

/** What a reading was made from and by. */
export interface ReadingSource {
  engineVersion: string;
  audioTrack: number | null;
  text: string;
}

export interface ActorReadingStore {
  /** Null unless the line has been studied from this very source. */
  find(lineId: string, source: ReadingSource): Promise<ActorReading | null>;
  save(lineId: string, source: ReadingSource, reading: ActorReading): Promise<void>;
}

const keyOf = ({ engineVersion, audioTrack, text }: ReadingSource): string =>
  JSON.stringify([engineVersion, audioTrack, text]);

/** The latest reading of each line. */
export function createActorReadingStore(connection: Connection): ActorReadingStore {
  return {
    async find(lineId, source) {
      const row = await connection.first<{ reading: string }>(
        'SELECT reading FROM actorReadings WHERE lineId = ? AND source = ?',
        lineId,
        keyOf(source),
      );
      return row && JSON.parse(row.reading);
    },

    save: (lineId, source, reading) =>
      connection.run(
        'REPLACE INTO actorReadings SELECT id, ?, ? FROM lines WHERE id = ?',
        keyOf(source),
        JSON.stringify(reading),
        lineId,
      ),
  };
}
