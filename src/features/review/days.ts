import dayjs from 'dayjs';

import type { Day } from '../../types/library';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The local calendar day. In Seoul the UTC one is yesterday until 09:00. */
export const today = (): Day => dayjs().format(DAY_FORMAT);

/** Counts calendar days, so a daylight-saving change cannot shift the result. */
export const addDays = (day: Day, count: number): Day => dayjs(day).add(count, 'day').format(DAY_FORMAT);

/** How long until the next local midnight. */
export const msUntilTomorrow = (): number => dayjs().add(1, 'day').startOf('day').diff(dayjs());

/** A due date as a learner would say it. */
export function describeDue(due: Day, day: Day): string {
  const date = dayjs(due).format('MMM D');
  if (due < day) return `Due since ${date}`;
  if (due === day) return 'Due today';
  if (due === addDays(day, 1)) return 'Due tomorrow';
  return `Due in ${dayjs(due).diff(day, 'day')} days, ${date}`;
}
