export { SchedulePills } from './SchedulePills';
export { Tally } from './Tally';
