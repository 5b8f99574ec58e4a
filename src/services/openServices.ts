import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { prepareDatabase, type Database } from './database';
import { fileStore } from './files';
import type { FileStore } from './files/types';
import { cutAudio, listSoundTracks } from './film';
import { createImporter } from './importing';
import { keptOnceOpen } from './keptOnceOpen';
import { createLibrary, withNotedWrites, type Library } from './library';
import { clearPickedCopies } from './pickers';
import { createRecogniserHost } from './recogniserHost';
import { claimStorage } from './storageLock';
import { createSoundOwner, restorePlaybackSession, type SoundOwner } from './sound';
import { createSync, type Sync } from './sync';
import { createTakeKeeper, type TakeKeeper } from './takes';

/** Everything that lives as long as the app does. */
export interface Services {
  database: Database;
  files: FileStore;
  library: Library;
  importer: ReturnType<typeof createImporter>;
  recogniser: ReturnType<typeof createRecogniserHost>;
  takes: TakeKeeper;
  sync: Sync;
  sound: SoundOwner;
}

// On Android a second opening shares the first one's native handle, and collecting either destroys it.
const openSql = keptOnceOpen(() => openDatabaseAsync('library.db'));

async function wireServices(): Promise<Services> {
  await claimStorage();
  const database = await prepareDatabase(await openSql(), randomUUID);
  const files = withNotedWrites(fileStore, database);
  const library = createLibrary(database, files, randomUUID);
  const recogniser = createRecogniserHost();

  // Launch waits for neither. If one fails, the next launch or take does it again.
  restorePlaybackSession().catch(() => undefined);
  library.sweep().catch(() => undefined);
  clearPickedCopies();

  return {
    database,
    files,
    library,
    recogniser,
    importer: createImporter({ files, movies: database.movies }),
    takes: createTakeKeeper(database, files, randomUUID),
    sync: createSync({
      database,
      recogniser,
      cutAudio: (...args) => cutAudio(files, ...args),
      listSoundTracks: (videoPath) => listSoundTracks(files, videoPath, Platform.OS),
    }),
    sound: createSoundOwner(),
  };
}

/**
 * Opens the learner's library and wires the services together, leaving the engine unstarted. They outlive the
 * screens, which "Try again" and a new Android activity both mount afresh, perhaps in the middle of an import.
 */
export const openServices: () => Promise<Services> = keptOnceOpen(wireServices);
