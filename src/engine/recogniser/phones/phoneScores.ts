import { PHONES, SILENCE } from '../sounds/phones';

/** The phone model's outputs for a frame: the phones, then these two. */
export const BADLY_SAID = PHONES.length;
/** The output that guesses the rating of the whole take. */
export const TAKE_RATING = PHONES.length + 1;
/** How many outputs the phone model has for each frame. */
export const OUTPUT_COUNT = PHONES.length + 2;

/** What the phone model heard in each frame of a take. */
export class PhoneScores {
  readonly frameCount: number;
  private readonly best: Float32Array;
  private readonly bestOfSpeech: Float32Array;
  private readonly normaliser: Float32Array;

  constructor(private readonly outputs: Float32Array) {
    this.frameCount = outputs.length / OUTPUT_COUNT;
    this.best = new Float32Array(this.frameCount);
    this.bestOfSpeech = new Float32Array(this.frameCount);
    this.normaliser = new Float32Array(this.frameCount);
    for (let frame = 0; frame < this.frameCount; frame++) {
      const logits = outputs.subarray(frame * OUTPUT_COUNT, frame * OUTPUT_COUNT + PHONES.length);
      this.bestOfSpeech[frame] = Math.max(...logits.subarray(SILENCE + 1));
      this.best[frame] = Math.max(this.bestOfSpeech[frame], logits[SILENCE]);
      this.normaliser[frame] = Math.log(logits.reduce((total, logit) => total + Math.exp(logit), 0));
    }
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

  /** The fit of whichever sound of speech fits best. */
  speechFit(frame: number): number {
    return this.bestOfSpeech[frame] - this.best[frame];
  }
}
