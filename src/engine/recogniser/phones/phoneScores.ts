import { PHONE_CLASSES, SILENCE } from '../sounds/phones';

/** The phone model's outputs for a frame: the phones, then the log-odds that experts would rate its word 6 or less. */
export const BADLY_SAID = PHONE_CLASSES.length;
/** The output that guesses the rating of the whole take. */
export const TAKE_RATING = PHONE_CLASSES.length + 1;
/** The log-odds that experts would mark the frame's own sound. */
export const MARKED = PHONE_CLASSES.length + 2;
/** How many outputs the phone model has for each frame. */
export const OUTPUT_COUNT = PHONE_CLASSES.length + 3;

/** Poor enough that the line's own words, softly said, still fit better than a pause. */
const FAINT_PAUSE_FIT = -1.5;

/** Frames from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** What the phone model heard in each frame of a take. */
export class PhoneScores {
  readonly frameCount: number;
  private readonly best: Float32Array;
  private readonly bestOfSpeech: Float32Array;
  private readonly normaliser: Float32Array;

  constructor(
    private readonly outputs: Float32Array,
    readonly faint: boolean[] = [],
  ) {
    this.frameCount = outputs.length / OUTPUT_COUNT;
    this.best = new Float32Array(this.frameCount);
    this.bestOfSpeech = new Float32Array(this.frameCount);
    this.normaliser = new Float32Array(this.frameCount);
    for (let frame = 0; frame < this.frameCount; frame++) {
      const logits = outputs.subarray(frame * OUTPUT_COUNT, frame * OUTPUT_COUNT + PHONE_CLASSES.length);
      let [best, total] = [-Infinity, Math.exp(logits[SILENCE])];
      for (let phone = SILENCE + 1; phone < logits.length; phone++) {
        best = Math.max(best, logits[phone]);
        total += Math.exp(logits[phone]);
      }
      this.bestOfSpeech[frame] = best;
      this.best[frame] = Math.max(best, logits[SILENCE]);
      this.normaliser[frame] = Math.log(total);
    }
  }

  /** The scores of some of the frames. */
  slice({ start, end }: Span): PhoneScores {
    return new PhoneScores(
      this.outputs.subarray(start * OUTPUT_COUNT, end * OUTPUT_COUNT),
      this.faint.slice(start, end),
    );
  }

  /** One raw output. */
  output(frame: number, index: number): number {
    return this.outputs[frame * OUTPUT_COUNT + index];
  }

  /** The log-probability of a phone. */
  logProbability(frame: number, phone: number): number {
    return this.output(frame, phone) - this.normaliser[frame];
  }

  /** How far a phone falls short of the likeliest one, in nats: 0 or less. */
  fit(frame: number, phone: number): number {
    return this.output(frame, phone) - this.best[frame];
  }

  /** The fit of a pause in the learner's speech, through which a faint voice may talk on. */
  pauseFit(frame: number): number {
    return Math.max(this.fit(frame, SILENCE), this.faint[frame] ? FAINT_PAUSE_FIT : -Infinity);
  }

  /** The fit of whichever sound of speech fits best. */
  speechFit(frame: number): number {
    return this.bestOfSpeech[frame] - this.best[frame];
  }
}
