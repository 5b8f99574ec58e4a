import { open } from 'node:fs/promises';

import type { FileStore, RangeReader } from '../../src/services/files/types';

async function openRanges(path: string): Promise<RangeReader> {
  const handle = await open(path);
  return {
    size: (await handle.stat()).size,
    read: async (start, end) =>
      (await handle.read(new Uint8Array(end - start), 0, end - start, start)).buffer,
    close: () => void handle.close(),
  };
}

/** As much of app storage as reading a film takes, on this machine's own paths. */
export const disk = { open: openRanges } as FileStore;
