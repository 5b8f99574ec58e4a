import { classOf, PHONE_CLASSES, type Phones, SILENCE } from '../sounds/phones';
import type { PhoneScores, Span } from './phoneScores';

/** One frame can count only so much against a pronunciation, in nats. */
const WORST_FIT = -12;

/** How far from its aligned frames the native network may report a phone. Left free, CTC drifts out of the word. */
export const SLACK_FRAMES = 2;

/** The log-likelihood that some phones were said, summed over every way to align them. */
export type Likelihood = (phones: Phones) => number;

/** The states of connectionist temporal classification (CTC): phones' classes between blanks, for which silence serves. */
export function ctcStates(classes: number[]): number[] {
  const states = [SILENCE];
  for (const phone of classes) if (phone !== states[states.length - 2]) states.push(phone, SILENCE);
  return states;
}

/** Moves the chance of being in each state on by a frame. A path may stay, step, or leap over a blank. */
export function advance(reached: Float64Array): void {
  for (let state = reached.length - 1; state > 0; state--) {
    reached[state] += reached[state - 1] + (state % 2 === 1 && state > 1 ? reached[state - 2] : 0);
  }
}

const knownChances = new WeakMap<PhoneScores, Float64Array>();

/** Each frame's chance of each class, against the likeliest's. Every word and gap of a take asks for them. */
function chancesOf(scores: PhoneScores): Float64Array {
  const chances =
    knownChances.get(scores) ??
    new Float64Array(scores.frameCount * PHONE_CLASSES.length).map((_, at) => {
      const [frame, phone] = [Math.floor(at / PHONE_CLASSES.length), at % PHONE_CLASSES.length];
      const fit = phone === SILENCE ? scores.pauseFit(frame) : scores.fit(frame, phone);
      return Math.exp(Math.max(WORST_FIT, fit));
    });
  knownChances.set(scores, chances);
  return chances;
}

/** Prepares to score many rival pronunciations of the same frames, by the forward algorithm. */
export function likelihoodIn(scores: PhoneScores, { start, end }: Span): Likelihood {
  const width = PHONE_CLASSES.length;
  const chances = chancesOf(scores).subarray(start * width, end * width);

  return (phones) => {
    const states = ctcStates(phones.map(classOf));
    const reached = new Float64Array(states.length).fill(1, 0, 1);
    let logScale = 0;
    for (let row = 0; row < chances.length; row += width) {
      advance(reached);
      let total = 0;
      for (let state = 0; state < states.length; state++)
        total += reached[state] *= chances[row + states[state]];
      if (total > 1e-100) continue;
      for (let state = 0; state < states.length; state++) reached[state] /= total;
      logScale += Math.log(total);
    }
    return logScale + Math.log(reached[states.length - 1] + (reached[states.length - 2] ?? 0));
  };
}
