import { decodeWav, encodeWav, type Take } from '../../features/recording';
import type { Attempt } from '../../types/library';
import type { Database } from '../database';
import { FOLDERS, type FileStore } from '../files/types';

export interface TakeKeeper {
  /** Stores a take as an unscored attempt, and gives its id. */
  keep(lineId: string, take: Take): Promise<string>;
  samplesOf(attempt: Attempt): Promise<Int16Array>;
  uriOf(attempt: Attempt): Promise<string>;
}

/** The learner's recordings: a WAV file and a row for each. */
export function createTakeKeeper({ attempts }: Database, files: FileStore, newId: () => string): TakeKeeper {
  async function locate({ audioPath }: Attempt): Promise<{ path: string; uri: string }> {
    const uri = audioPath && (await files.playableUri(audioPath));
    if (!audioPath || !uri) throw new Error('This recording is no longer on the device.');
    return { path: audioPath, uri };
  }

  return {
    async keep(lineId, { samples, durationMs }) {
      const id = newId();
      const audioPath = `${FOLDERS.takes}/${id}.wav`;
      try {
        await files.write(audioPath, encodeWav(samples));
        await attempts.add({ id, lineId, audioPath, durationMs, createdAt: new Date().toISOString() });
      } catch (error) {
        await files.remove(audioPath);
        throw error;
      }
      return id;
    },
    samplesOf: async (attempt) => decodeWav(await files.read((await locate(attempt)).path)),
    uriOf: async (attempt) => (await locate(attempt)).uri,
  };
}
