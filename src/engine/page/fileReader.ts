import { transfer } from 'comlink';

import type { ReadModelFile } from '../types';

/** Reads a whole file, or gives null if it is missing or empty. `fetch` cannot read `file:` addresses. */
function readUrl(url: string): Promise<ArrayBuffer | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      // A file has no status, whether it was read or not.
      const isRead = [0, 200].includes(request.status) && request.response?.byteLength > 0;
      resolve(isRead ? request.response : null);
    };
    request.send();
  });
}

/** Reads the model files for the worker, which may not. All are begun at once, while it is still starting. */
export function createFileReader(fileUrls: Record<string, string>): ReadModelFile {
  const readAhead = new Map(Object.entries(fileUrls).map(([name, url]) => [name, readUrl(url)]));

  return async (name) => {
    const reading = readAhead.get(name) ?? (name in fileUrls ? readUrl(fileUrls[name]) : null);
    // A buffer can be handed over only once.
    readAhead.delete(name);
    const buffer = await reading;
    if (!buffer) throw new Error(`The model file ${name} could not be read.`);
    return transfer(new Uint8Array(buffer), [buffer]);
  };
}
