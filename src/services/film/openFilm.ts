import { CustomSource, Input, MP4, QTFF } from 'mediabunny';

import type { FileStore, RangeReader } from '../files/types';

interface Film {
  files: FileStore;
  path: string;
  input: Input;
}

/** Room for a line's packets. The film's index is held apart from this. */
const CACHE_BYTES = 1024 * 1024;

let lastFilm: Film | null = null;
let reader: RangeReader;
let queue: Promise<unknown> = Promise.resolve();

function forgetLastFilm(): void {
  lastFilm?.input.dispose();
  lastFilm = null;
}

function inputFor(files: FileStore, path: string): Input {
  if (lastFilm?.files === files && lastFilm.path === path) return lastFilm.input;
  forgetLastFilm();
  const source = new CustomSource({
    getSize: () => reader.size,
    read: (start, end) => reader.read(start, end),
    maxCacheSize: CACHE_BYTES,
    // A line is some 200 tiny packets, and a browser takes milliseconds over each read.
    prefetchProfile: 'fileSystem',
    // Reading ahead may outlast the open file, and nothing waits for it.
    handleUnhandledError: () => undefined,
  });
  lastFilm = { files, path, input: new Input({ source, formats: [MP4, QTFF] }) };
  return lastFilm.input;
}

/**
 * Lends out a stored film, to one caller at a time. The last film's index is kept, because parsing it is
 * most of a cut's cost. Its file is not: an open handle would stop a deleted film from freeing its space.
 */
export function withFilm<Result>(
  files: FileStore,
  path: string,
  work: (input: Input) => Promise<Result>,
): Promise<Result> {
  const result = queue.then(async () => {
    reader = await files.open(path);
    try {
      return await work(inputFor(files, path));
    } finally {
      reader.close();
    }
  });
  queue = result.catch(forgetLastFilm);
  return result;
}
