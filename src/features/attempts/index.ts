export {
  bestBefore,
  describeDots,
  describeStressMatch,
  summariseAttempt,
  UNSCORED_TITLES,
} from './descriptions';
export { listFixes, praiseFor, type Fix } from './fixes';
export { linePieces, scoredPieces, splitTurns, type LinePiece } from './linePieces';
export type { LineWord } from './lineWords';
export { melodyPath, pitchRange, type PitchRange } from './melody';
