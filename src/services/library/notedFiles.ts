import type { Database } from '../database';
import type { FileStore } from '../files/types';

/** App storage in which every new file counts as loose until a row points to it. */
export const withNotedWrites = (files: FileStore, { looseFiles }: Database): FileStore => ({
  ...files,
  write: (path, bytes) => looseFiles.note(path).then(() => files.write(path, bytes)),
  bringIn: (file, path) => looseFiles.note(path).then(() => files.bringIn(file, path)),
});
