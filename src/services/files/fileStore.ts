import { File, FileMode, Paths } from 'expo-file-system';

import { StorageFullError } from './storageFull';
import type { FileStore, OutsideFile } from './types';

/** A phone refuses writes a little before its disk is wholly full. */
const NEARLY_FULL_BYTES = 16 * 1024 * 1024;

const fileAt = (path: string): File => new File(Paths.document, path);

/** iOS gives null when it cannot tell. */
const freeBytes = (): number => Paths.availableDiskSpace ?? Infinity;

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** Makes a file whole, or leaves none. */
async function create(path: string, size: number, fill: (file: File) => Promise<void> | void): Promise<void> {
  const file = fileAt(path);
  try {
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    await fill(file);
  } catch (error) {
    removeIfPresent(file);
    // Native errors carry only prose, which differs by platform and language.
    throw freeBytes() < size + NEARLY_FULL_BYTES ? new StorageFullError() : error;
  }
}

async function copyIn({ uri, size }: OutsideFile, file: File): Promise<void> {
  await new File(uri).copy(file);
  // An Android provider that streams its file through a pipe gives an empty copy and no error.
  if (size > 0 && file.size === 0) throw new Error('The copy is empty.');
}

/** App storage on a phone: the document directory. */
export const fileStore: FileStore = {
  write: (path, bytes) =>
    create(path, bytes.length, (file) => {
      file.write(bytes);
      // On Android a disk that fills part-way gives a short file and no error.
      if (file.size !== bytes.length) throw new StorageFullError();
    }),

  read: async (path) => fileAt(path).bytes(),

  bringIn: (outside, path) =>
    outside.isOwnCopy
      ? create(path, 0, (file) => new File(outside.uri).move(file))
      : create(path, outside.size, (file) => copyIn(outside, file)),

  giveBack: async ({ uri, isOwnCopy }, path) =>
    isOwnCopy ? fileAt(path).move(new File(uri)) : removeIfPresent(fileAt(path)),

  readOutside: async ({ uri }) => new File(uri).bytes(),

  // File.slice() would read the whole file.
  async open(path) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    return {
      size: handle.size ?? 0,
      async read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close: () => handle.close(),
    };
  },

  async playableUri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  remove: async (path) => removeIfPresent(fileAt(path)),

  freeBytes: async () => freeBytes(),
};
