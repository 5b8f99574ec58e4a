const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A time in a film, to a tenth of a second: "0:04.2" or "1:02:03.4". */
export function formatFilmTime(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(seconds % 60)}.${Math.floor((ms % 1000) / 100)}`;
}

/** "1 line", "12 lines". */
export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What went wrong, in words that can be shown. */
export const describeFailure = (failure: unknown): string =>
  failure instanceof Error ? failure.message : String(failure);
