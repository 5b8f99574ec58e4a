import { chunk, range, sum } from 'es-toolkit';

import { ask, type JudgeWeights } from '../../src/engine/recogniser/judges/judge';
import { sigmoid } from '../../src/engine/recogniser/maths';
import { FOLDS } from './clips';
import type { Matrix } from './learning/matrix';
import { measureColumns, Network } from './learning/network';
import type { Lesson } from './lessons';
import { Random } from './random';

const HIDDEN_UNITS = 12;
const STEPS = 3000;
const BATCH_SIZE = 128;
const FIRST_RATE = 0.01;
const WEIGHT_DECAY = 0.15;

const rounded = (value: number): number => Number(value.toFixed(4));

async function trainJudge(lessons: Lesson[], random: Random): Promise<JudgeWeights> {
  const features = Object.keys(lessons[0].features);
  const asMatrix = (batch: Lesson[]): Matrix => ({
    values: Float32Array.from(batch.flatMap((lesson) => features.map((name) => lesson.features[name]))),
    rows: batch.length,
    columns: features.length,
  });
  const { means, spreads } = measureColumns(asMatrix(lessons));
  const shapes = [HIDDEN_UNITS, 1].map((outputs) => ({ outputs, offsets: [0] }));
  const network = new Network(features.length, shapes, random);

  const epochs = range(Math.ceil((STEPS * BATCH_SIZE) / lessons.length));
  const batches = epochs.flatMap(() => chunk(random.shuffled(lessons), BATCH_SIZE));
  for (const [step, batch] of batches.entries()) {
    const input = asMatrix(batch);
    input.values = input.values.map(
      (value, at) => (value - means[at % input.columns]) / spreads[at % input.columns],
    );
    const output = await network.forward(input);
    const values = output.values.map(
      (logOdds, at) => sigmoid(logOdds) - batch[at].answer * batch[at].certainty,
    );
    await network.learn({ ...output, values }, FIRST_RATE * (1 - step / batches.length), WEIGHT_DECAY);
  }

  // The scaling of the inputs is folded into the weights, so that the app need not know of it.
  const [hidden, last] = network.layers;
  const units = chunk([...hidden.weights.values], features.length).map((scaled, unit) => {
    const weights = scaled.map((weight, at) => rounded(weight / spreads[at]));
    const bias = hidden.biases.values[unit] - sum(weights.map((weight, at) => weight * means[at]));
    return { weights, bias: rounded(bias), output: last.weights.values[unit] };
  });
  return { features, units, bias: last.biases.values[0] };
}

/** A lesson, and the log-odds given it by the judge that did not learn from its fold. */
export interface Marked extends Lesson {
  logOdds: number;
}

/** Trains one judge for each fold on the other folds' lessons, and marks every lesson. */
export async function crossValidate(
  lessons: Lesson[],
): Promise<{ judges: JudgeWeights[]; marked: Marked[] }> {
  const judges: JudgeWeights[] = [];
  for (const fold of range(FOLDS)) {
    const others = lessons.filter((lesson) => lesson.fold !== fold);
    judges.push(await trainJudge(others, new Random(`${lessons[0].question} ${fold}`)));
  }
  return {
    judges,
    marked: lessons.map((lesson) => ({ ...lesson, logOdds: ask(judges[lesson.fold], lesson.features) })),
  };
}

/** One judge whose log-odds are the mean of these judges', less a threshold. */
export function combine(judges: JudgeWeights[], threshold: number): JudgeWeights {
  const units = judges.flatMap((judge) => judge.units);
  return {
    features: judges[0].features,
    units: units.map((unit) => ({ ...unit, output: rounded(unit.output / judges.length) })),
    bias: rounded(sum(judges.map(({ bias }) => bias)) / judges.length - threshold),
  };
}
