import type { Score } from '../../../../types/scoring';

/** Which written word is being said. Each word listens for itself, so that lighting one redraws no other. */
export interface LitWord {
  subscribe: (listener: () => void) => () => void;
  current: () => number | null;
}

/** A score on show, and the way to hear it against the original. */
export interface ShownResult {
  score: Score;
  earlierBest: number | null;
  /** What the next take is waiting for. Until it comes, the figures give way to this. */
  awaiting: 'Listening…' | 'Scoring…' | null;
  comparing: boolean;
  /** Null when there is no recording to play. */
  onCompare: (() => void) | null;
}
