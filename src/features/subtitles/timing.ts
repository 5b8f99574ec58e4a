import type { TimeRange } from '../../types/scoring';

/** "[hours:]minutes:seconds[,fraction]", where a dot or colon may stand for the comma. */
const TIME = '(?:(\\d{1,3}):)?(\\d{1,3}):(\\d{1,3})(?:[,.:](\\d*))?';
/** Settings may follow, but only after a space: anything else means that the time is damaged. */
const TIMING_ROW = new RegExp(`^${TIME}[\\s–—-]*>\\s*${TIME}(?!\\S)`);

const msOf = ([hours = '0', minutes, seconds, fraction = '']: string[]): number =>
  Math.round(1000 * (Number(hours) * 3600 + Number(minutes) * 60 + Number(`${seconds}.${fraction}`)));

/** The times of a row that starts "time --> time", or null for any other row. */
export function timingOf(row: string): TimeRange | null {
  const fields = TIMING_ROW.exec(row);
  return fields && { startMs: msOf(fields.slice(1, 5)), endMs: msOf(fields.slice(5)) };
}
