import type { TimeRange } from '../../types/scoring';
import type { Finding } from '../../types/sounds';

/** One word as the learner said it. */
export interface HeardWord {
  /** Lower case. A word of the line, however badly said, has the spelling of its reading. */
  text: string;
  /** For a word of the line, how well it was said, where a half passes; for an extra, the chance that it was said. */
  confidence: number;
  window: TimeRange | null;
  /** What a doubtful word sounded like instead, when another word was clearly said. */
  soundedLike: string | null;
  wrongSounds: Extract<Finding, { kind: 'sounds' }> | null;
}

/** The dictionary's pronunciations of a lower-case word, as space-separated phones. */
export type Pronounce = (word: string) => string[];
