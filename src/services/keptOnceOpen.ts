/** Shares one result among all calls, but lets the call after a failure try again. */
export function keptOnceOpen<Result>(open: () => Promise<Result>): () => Promise<Result> {
  let kept: Promise<Result> | null = null;
  return () =>
    (kept ??= open().catch((error: unknown) => {
      kept = null;
      throw error;
    }));
}
