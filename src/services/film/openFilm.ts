import { CustomSource, Input, MP4, QTFF } from 'mediabunny';

import type { FileStore, RangeReader } from '../files/types';
import { readTrackBoxes, type TrackBox } from './trackBoxes';

/** A film's index: mediabunny's reading of it, and what that leaves out, by track id. */
export interface Film {
  input: Input;
  trackBoxes: Map<number, TrackBox>;
}

/** Room for a line's packets. The film's index is held apart from this. */
const CACHE_BYTES = 1024 * 1024;

let lastFilm: (Film & { files: FileStore; path: string }) | null = null;
let reader: RangeReader;
let queue: Promise<unknown> = Promise.resolve();

function forgetLastFilm(): void {
  lastFilm?.input.dispose();
  lastFilm = null;
}

async function filmAt(files: FileStore, path: string): Promise<Film> {
  if (lastFilm?.files === files && lastFilm.path === path) return lastFilm;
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
  const trackBoxes = await readTrackBoxes(reader);
  lastFilm = { files, path, trackBoxes, input: new Input({ source, formats: [MP4, QTFF] }) };
  return lastFilm;
}

/**
 * Lends out a stored film, to one caller at a time. The last film's index is kept, because parsing it is
 * most of a cut's cost. Its file is not: an open handle would stop a deleted film from freeing its space.
 */
export function withFilm<Result>(
  files: FileStore,
  path: string,
  work: (film: Film, file: RangeReader) => Promise<Result>,
): Promise<Result> {
  const result = queue.then(async () => {
    reader = await files.open(path);
    try {
      return await work(await filmAt(files, path), reader);
    } finally {
      reader.close();
    }
  });
  queue = result.catch(forgetLastFilm);
  return result;
}
