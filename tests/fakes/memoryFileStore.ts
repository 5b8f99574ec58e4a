import { StorageFullError } from '../../src/services/files/storageFull';
import type { FileStore, OutsideFile } from '../../src/services/files/types';

/**
 * App storage in memory. `stored` holds its files, `offer` makes a file as a picker would give it,
 * and `capacity` is the size of the disk.
 */
export function createMemoryFileStore({ capacity = Infinity } = {}) {
  const stored = new Map<string, Uint8Array>();
  const outside = new Map<string, Uint8Array>();
  const usage = { bytesRead: 0, openReaders: 0 };

  const freeBytes = () => [...stored.values()].reduce((free, bytes) => free - bytes.length, capacity);
  const take = (files: Map<string, Uint8Array>, key: string) => {
    if (!files.has(key)) throw new Error(`No such file: ${key}`);
    return files.get(key)!;
  };

  const store: FileStore = {
    async write(path, bytes) {
      if (bytes.length > freeBytes()) throw new StorageFullError();
      stored.set(path, bytes);
    },
    read: async (path) => take(stored, path),
    async bringIn(file, path) {
      await store.write(path, take(outside, file.uri));
      if (file.isOwnCopy) outside.delete(file.uri);
    },
    async giveBack(file, path) {
      if (file.isOwnCopy) outside.set(file.uri, take(stored, path));
      stored.delete(path);
    },
    readOutside: async (file) => take(outside, file.uri),
    async open(path) {
      const bytes = take(stored, path);
      usage.openReaders += 1;
      return {
        size: bytes.length,
        async read(start, end) {
          usage.bytesRead += end - start;
          return bytes.slice(start, end);
        },
        close: () => void (usage.openReaders -= 1),
      };
    },
    playableUri: async (path) => (stored.has(path) ? `memory://${path}` : null),
    remove: async (path) => void stored.delete(path),
    freeBytes: async () => freeBytes(),
  };

  let offered = 0;
  function offer(name: string, content: Uint8Array | string): OutsideFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
    const uri = `picked://${offered++}`;
    outside.set(uri, bytes);
    return { name, uri, size: bytes.length };
  }

  return Object.assign(store, { stored, usage, offer });
}
