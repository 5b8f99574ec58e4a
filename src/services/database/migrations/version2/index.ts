import { LIBRARY } from './library';
import { RESULTS } from './results';
import { REVIEW } from './review';
import { TARGETS } from './targets';
import { TIMING } from './timing';

export const VERSION_2 = [RESULTS, TARGETS, TIMING, REVIEW, LIBRARY].join('\n');
