import { keptOnceOpen } from '../keptOnceOpen';

/** A page that is reloading lets go of the lock a moment after the new one starts. */
const HANDOVER_MS = 1500;

function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('library', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new Error('Shadowing Coach is open in another tab. Close that tab, then try again.')),
      );
  });
}

/** Holds the library for this tab until it closes, since SQLite's web build serves one tab only. */
export const claimStorage: () => Promise<void> = keptOnceOpen(takeLock);
