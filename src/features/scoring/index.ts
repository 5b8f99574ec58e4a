export { expectedStress } from './expectedStress';
export { measureStress } from './loudness';
export { createScorer, type Scorer } from './scorer';
export type { HeardWord, Pronounce } from './types';
export { judgeWords } from './wordResults';
