import dayjs from 'dayjs';

import type { Day } from '../../types/library';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The local calendar day. In Seoul the UTC one is yesterday until 09:00. */
export const today = (): Day => dayjs().format(DAY_FORMAT);

/** Counts calendar days, so a daylight-saving change cannot shift the result. */
export const addDays = (day: Day, count: number): Day => dayjs(day).add(count, 'day').format(DAY_FORMAT);

/** How long until the next local midnight. */
export const msUntilTomorrow = (): number => dayjs().add(1, 'day').startOf('day').diff(dayjs());

const shortDate = (day: Day): string => dayjs(day).format('MMM D');

/** A day that has not passed, as a learner would say it on `from`. */
export function describeDay(day: Day, from: Day): string {
  if (day === from) return 'today';
  if (day === addDays(from, 1)) return 'tomorrow';
  return `in ${dayjs(day).diff(from, 'day')} days, ${shortDate(day)}`;
}

/** A due date as a learner would say it. */
export const describeDue = (due: Day, day: Day): string =>
  due < day ? `Due since ${shortDate(due)}` : `Due ${describeDay(due, day)}`;
