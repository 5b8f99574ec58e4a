/** One thing about how a line was delivered that a listener would notice. `at` is a written word, from 0. */
export type DeliveryTip =
  | { kind: 'stress'; at: number; needs: 'more' | 'less' }
  | { kind: 'ending'; at: number; needs: 'rise' | 'fall' }
  /** The pause came before the word `at`, which is never the first. */
  | { kind: 'pause'; at: number }
  | { kind: 'flat' | 'slow' | 'fast'; at: number | null };

/** A word's pitch at even steps, in semitones from the speaker's own middle. Empty where it is unknown. */
export type PitchContour = number[];

/** How a take's stress, melody and pace compare with the actor's. It never changes the overall score. */
export interface Delivery {
  /** The learner's speed over the actor's, or null with no actor. */
  pace: number | null;
  /** At most two, the most audible first. */
  tips: DeliveryTip[];
  /** One for each written word. */
  melody: { actor: PitchContour; user: PitchContour }[];
}

/** How one word was said. */
export interface WordProsody {
  pitch: PitchContour;
  /** It has no pitch because the voice sank into creak. */
  creaky: boolean;
  lengthMs: number;
  /** Against the loudest moment of its line. */
  loudnessDb: number;
  /** The time until the next word that was found, less any voice in it. Null for a line's last word. */
  pauseAfterMs: number | null;
}
