/**
 * Waits until `watch` calls `done` or `fail`, or the signal aborts, and then calls any clean-up that
 * `watch` returned. Aborting counts as done: it is how a sound is told to stop.
 */
export async function waitFor(
  signal: AbortSignal,
  watch: (done: () => void, fail: (error: Error) => void) => (() => void) | undefined,
): Promise<void> {
  if (signal.aborted) return;
  let cleanUp: (() => void) | undefined;
  let onAbort = (): void => undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      onAbort = () => resolve();
      signal.addEventListener('abort', onAbort);
      cleanUp = watch(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', onAbort);
    cleanUp?.();
  }
}
