import * as tf from '@tensorflow/tfjs';

import type { Random } from '../random';

/** A layer's fitted numbers, with a row of weights for each input. */
export interface LayerWeights {
  weights: Float32Array;
  biases: Float32Array;
}

/** A fully connected layer. */
export class Dense {
  readonly weights: tf.Variable;
  readonly biases: tf.Variable;

  constructor(inputs: number, outputs: number, random: Random, gain = 1) {
    const reach = gain * Math.sqrt(3 / inputs);
    const initial = new Float32Array(inputs * outputs).map(() => random.between(-reach, reach));
    this.weights = tf.variable(tf.tensor(initial, [inputs, outputs]));
    this.biases = tf.variable(tf.zeros([1, outputs]));
  }

  apply(rows: tf.Tensor2D): tf.Tensor2D {
    // A product, since broadcasting and its gradient are slow on this backend.
    return tf.add(tf.matMul(rows, this.weights), tf.matMul(tf.ones([rows.shape[0], 1]), this.biases));
  }

  fitted(): LayerWeights {
    return { weights: this.weights.dataSync<'float32'>(), biases: this.biases.dataSync<'float32'>() };
  }
}

/** How long and how hard a network is trained. */
export interface Schedule {
  steps: number;
  peakRate: number;
  weightDecay: number;
}

const WARM_UP_STEPS = 100;

class ScheduledAdam extends tf.AdamOptimizer {
  set rate(rate: number) {
    this.learningRate = rate;
  }
}

/** Minimises the loss on a fresh batch at each step, by AdamW with a rate that warms up and then falls to 0. */
export function descend(
  layers: Dense[],
  batchLoss: () => tf.Scalar,
  { steps, peakRate, weightDecay }: Schedule,
): void {
  const optimiser = new ScheduledAdam(0, 0.9, 0.99);
  const variables = layers.flatMap(({ weights, biases }) => [weights, biases]);
  for (let step = 1; step <= steps; step++) {
    const rate = peakRate * Math.min(step / WARM_UP_STEPS, 1 - step / (steps + 1));
    optimiser.rate = rate;
    tf.tidy(() => {
      optimiser.minimize(batchLoss, false, variables);
      for (const { weights } of layers) weights.assign(tf.mul(weights, 1 - rate * weightDecay));
    });
  }
  optimiser.dispose();
}
