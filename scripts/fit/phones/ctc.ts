import { range } from 'es-toolkit';

import { advance, ctcStates, SLACK_FRAMES } from '../../../src/engine/recogniser/phones/likelihood';
import { PhoneScores, type Span } from '../../../src/engine/recogniser/phones/phoneScores';
import { PHONE_CLASSES, SILENCE } from '../../../src/engine/recogniser/sounds/phones';
import type { Objective } from './training';

/** A crop's first and last phones may have been cut, so a path may begin or end in any of this many states. */
const EDGE_STATES = 3;

/** The runs of one phone in an alignment. A phone that is said twice running counts once. */
function runsOf(aligned: number[]): (Span & { phone: number })[] {
  const runs: ReturnType<typeof runsOf> = [];
  aligned.forEach((phone, frame) => {
    const last = runs.at(-1);
    if (last?.phone === phone) last.end = frame + 1;
    else if (phone !== SILENCE) runs.push({ phone, start: frame, end: frame + 1 });
  });
  return runs;
}

function normalise(chances: Float64Array): Float64Array {
  let total = Number.MIN_VALUE;
  for (let at = 0; at < chances.length; at++) total += chances[at];
  for (let at = 0; at < chances.length; at++) chances[at] /= total;
  return chances;
}

/** For each frame, the chance of arriving in each state. */
function arrivals(emissions: Float64Array[], isCut: boolean): Float64Array[] {
  const reached = new Float64Array(emissions[0].length).fill(1, 0, isCut ? EDGE_STATES : 1);
  return emissions.map((emission) => {
    advance(reached);
    const arriving = reached.slice();
    for (let state = 0; state < reached.length; state++) reached[state] *= emission[state];
    normalise(reached);
    return arriving;
  });
}

/**
 * The chance of each class in each frame of a crop, given its phones, by the forward-backward algorithm.
 * Cross-entropy against these has the gradient of the CTC loss, which TensorFlow.js lacks.
 */
export const ctc: Objective = (outputs, phones) => {
  const scores = new PhoneScores(outputs);
  const aligned = phones.map((phone) => phone ?? SILENCE);
  const runs = runsOf(aligned);
  const states = ctcStates(runs.map(({ phone }) => phone));
  const emissions = range(aligned.length).map((frame) =>
    new Float64Array(states.length).map((_, state) => {
      const run = state % 2 === 1 && runs[state >> 1];
      const isBarred = run && (frame < run.start - SLACK_FRAMES || frame >= run.end + SLACK_FRAMES);
      return isBarred ? 0 : Math.exp(scores.fit(frame, states[state]));
    }),
  );
  const forward = arrivals(emissions, aligned[0] !== SILENCE);
  const backward = arrivals(
    emissions.map((row) => row.toReversed()).reverse(),
    aligned.at(-1) !== SILENCE,
  ).reverse();

  const width = PHONE_CLASSES.length;
  const targets = new Float32Array(aligned.length * width);
  emissions.forEach((row, frame) => {
    for (let state = 0; state < row.length; state++)
      row[state] *= forward[frame][state] * backward[frame][row.length - 1 - state];
    normalise(row).forEach((chance, state) => (targets[frame * width + states[state]] += chance));
  });
  return targets;
};
