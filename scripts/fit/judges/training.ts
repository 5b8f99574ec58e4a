import * as tf from '@tensorflow/tfjs';
import { bisect, cumsum, deviation, mean } from 'd3-array';
import { range, sum, sumBy } from 'es-toolkit';

import { type JudgeWeights, logOddsOf } from '../../../src/engine/recogniser/judges/judge';
import { FOLDS } from '../corpus/manifest';
import { startBackend } from '../learning/backend';
import { Dense, descend } from '../learning/descent';
import { Random } from '../random';
import type { Example } from './gather';
import { weightsOf } from './weighting';

const HIDDEN_UNITS = 24;
const BATCH_SIZE = 512;
const SCHEDULE = { steps: 4000, peakRate: 0.01, weightDecay: 0.3 };

const rounded = (value: number): number => Number(value.toFixed(4));

function trainJudge(examples: Example[], random: Random): JudgeWeights {
  const { features } = examples[0];
  const means = features.map((_, at) => mean(examples, ({ values }) => values[at]) ?? 0);
  const spreads = features.map((_, at) => deviation(examples, ({ values }) => values[at]) || 1);
  const weightUpTo = cumsum(weightsOf(examples));
  const layers = [new Dense(features.length, HIDDEN_UNITS, random), new Dense(HIDDEN_UNITS, 1, random)];
  descend(
    layers,
    () => {
      const [inputs, answers] = [features.length, 1].map((width) => new Float32Array(BATCH_SIZE * width));
      for (let row = 0; row < BATCH_SIZE; row++) {
        const { values, answer } =
          examples[bisect(weightUpTo, random.next() * weightUpTo[examples.length - 1])];
        values.forEach((value, at) => (inputs[row * values.length + at] = (value - means[at]) / spreads[at]));
        answers[row] = answer;
      }
      const logOdds = layers[1].apply(
        tf.relu(layers[0].apply(tf.tensor2d(inputs, [BATCH_SIZE, features.length]))),
      );
      return tf.losses.sigmoidCrossEntropy(tf.tensor(answers, logOdds.shape), logOdds);
    },
    SCHEDULE,
  );

  // The scaling of the inputs is folded into the weights, so that the app need not know of it.
  const [hidden, last] = layers.map((layer) => layer.fitted());
  const units = range(HIDDEN_UNITS).map((unit) => {
    const weights = spreads.map((spread, at) => rounded(hidden.weights[at * HIDDEN_UNITS + unit] / spread));
    const bias = hidden.biases[unit] - sum(weights.map((weight, at) => weight * means[at]));
    return { weights, bias: rounded(bias), output: last.weights[unit] };
  });
  return { features, units, bias: last.biases[0] };
}

/** An example, and the log-odds given it by a judge that did not learn from it. */
export interface Scored extends Example {
  logOdds: number;
}

/** Trains a judge for each fold on the other folds' examples. Gives their mean, and every example scored. */
export async function crossValidate(examples: Example[]): Promise<{ judge: JudgeWeights; scored: Scored[] }> {
  await startBackend();
  const judges = range(FOLDS).map((fold) =>
    trainJudge(
      examples.filter((example) => example.fold !== fold),
      new Random(`${examples[0].question} ${fold}`),
    ),
  );
  return {
    judge: {
      features: judges[0].features,
      units: judges.flatMap(({ units }) =>
        units.map((unit) => ({ ...unit, output: rounded(unit.output / FOLDS) })),
      ),
      bias: sumBy(judges, ({ bias }) => bias) / FOLDS,
    },
    scored: examples.map((example) => ({
      ...example,
      logOdds: logOddsOf(judges[example.fold], example.values),
    })),
  };
}
