import type { TakeSlot } from '../../features/practice';
import { atPlaybackLevel, decodeWav, encodeWav, type Take } from '../../features/recording';
import type { Database } from '../database';
import { FOLDERS, type FileStore } from '../files/types';

export interface TakeKeeper {
  /** A place for a new take, which becomes an unscored attempt when it is first saved. */
  newTake(lineId: string, part: string | null): TakeSlot;
  samplesOf(attemptId: string): Promise<Int16Array>;
  uriOf(attemptId: string): Promise<string>;
}

/** The learner's recordings: a WAV file and a row for each. */
export function createTakeKeeper(
  { attempts, looseFiles }: Database,
  files: FileStore,
  newId: () => string,
): TakeKeeper {
  // Saves run in order, and a read waits for them, since a take can be replayed the moment that it ends.
  let saving: Promise<unknown> = Promise.resolve();

  /** A file that resists is left to the next launch's sweep. */
  const discard = (path: string): Promise<void> =>
    files
      .remove(path)
      .then(() => looseFiles.forget([path]))
      .catch(() => undefined);

  async function locate(attemptId: string): Promise<{ path: string; uri: string }> {
    await saving;
    const path = (await attempts.find(attemptId))?.audioPath;
    const uri = path && (await files.playableUri(path));
    if (!path || !uri) throw new Error('This recording is no longer on the device.');
    return { path, uri };
  }

  function newTake(lineId: string, part: string | null): TakeSlot {
    const attempt = { id: newId(), lineId, part, createdAt: new Date().toISOString() };
    let savedPath: string | undefined;

    // Each save has a file of its own, so that being cut off leaves the one before it whole.
    async function write(take: Take): Promise<void> {
      const audioPath = `${FOLDERS.takes}/${newId()}.wav`;
      let unwanted: string | undefined = audioPath;
      try {
        await files.write(audioPath, encodeWav(atPlaybackLevel(take)));
        await attempts.add({ ...attempt, audioPath, durationMs: take.durationMs, ending: take.ending });
        [unwanted, savedPath] = [savedPath, audioPath];
      } finally {
        if (unwanted) await discard(unwanted);
      }
    }

    return {
      attemptId: attempt.id,
      save(take) {
        const written = saving.then(() => write(take));
        saving = written.catch(() => undefined);
        return written;
      },
    };
  }

  return {
    newTake,
    samplesOf: async (attemptId) => decodeWav(await files.read((await locate(attemptId)).path)),
    uriOf: async (attemptId) => (await locate(attemptId)).uri,
  };
}
