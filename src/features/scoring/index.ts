export { measureStress } from './loudness';
export { createScorer, type Scorer } from './scorer';
export type { HeardWord, Pronounce } from './types';
export { typicalStress } from './typicalStress';
export { judgeWords } from './wordResults';
