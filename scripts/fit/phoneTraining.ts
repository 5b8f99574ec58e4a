import { chunk, range, sumBy } from 'es-toolkit';

import { sigmoid } from '../../src/engine/recogniser/maths';
import { INPUT_SIZE, phoneModelInput } from '../../src/engine/recogniser/phones/phoneModel';
import {
  BADLY_SAID,
  OUTPUT_COUNT,
  PhoneScores,
  TAKE_RATING,
} from '../../src/engine/recogniser/phones/phoneScores';
import { PHONES, SILENCE } from '../../src/engine/recogniser/sounds/phones';
import type { Cache } from './cache';
import type { Clip } from './clips';
import { type FrameLabel, readEncoding, readLabels } from './encodings';
import { type Matrix, zeros } from './learning/matrix';
import { type LayerShape, measureColumns, Network } from './learning/network';
import { Random } from './random';

/** Each frame's verdict draws on about 170 ms around it. */
export const PHONE_LAYERS: LayerShape[] = [
  { outputs: 128, offsets: [0] },
  { outputs: 128, offsets: [-1, 0, 1] },
  { outputs: 128, offsets: [-2, 0, 2] },
  { outputs: OUTPUT_COUNT, offsets: [0] },
];
const EPOCHS = 4;
const CLIPS_A_BATCH = 4;
const FIRST_RATE = 0.002;
const WEIGHT_DECAY = 0.1;
const DROPOUT = 0.15;
const LABEL_SMOOTHING = 0.01;
const RATING_WEIGHT = 0.5;

/** A trained network, and how its inputs are scaled. */
export interface PhoneNetwork {
  means: number[];
  spreads: number[];
  layers: { weights: number[]; biases: number[] }[];
}

interface Example {
  input: Float32Array;
  labels: FrameLabel[];
  accuracy: number;
}

/** The gradient of the loss at one clip's outputs. Only well-said words teach what a phone sounds like. */
function writeGradient({ labels, accuracy }: Example, scores: PhoneScores, gradient: Float32Array): void {
  const phoneCount = PHONES.length;
  labels.forEach(([spoken, rating], frame) => {
    const row = gradient.subarray(frame * OUTPUT_COUNT);
    for (let phone = 0; rating === 10 && phone < phoneCount; phone++) {
      const target = (phone === spoken ? 1 - LABEL_SMOOTHING : 0) + LABEL_SMOOTHING / phoneCount;
      row[phone] = Math.exp(scores.logProbability(frame, phone)) - target;
    }
    if (spoken === SILENCE) return;
    row[BADLY_SAID] = RATING_WEIGHT * (sigmoid(scores.output(frame, BADLY_SAID)) - Number(rating <= 6));
    row[TAKE_RATING] = RATING_WEIGHT * (sigmoid(scores.output(frame, TAKE_RATING)) - accuracy / 10);
  });
}

function stack(examples: Example[]): Matrix {
  const stacked = zeros(sumBy(examples, ({ input }) => input.length) / INPUT_SIZE, INPUT_SIZE);
  examples.reduce((at, { input }) => (stacked.values.set(input, at), at + input.length), 0);
  return stacked;
}

/** Trains a network to tell each frame's phone, and how experts would rate its word and its take. */
export async function trainPhoneNetwork(clips: Clip[], seed: string, cache: Cache): Promise<PhoneNetwork> {
  const random = new Random(seed);
  const examples = clips.map((clip): Example => ({
    input: phoneModelInput(readEncoding(clip, cache)),
    labels: readLabels(clip, cache),
    accuracy: clip.accuracy,
  }));
  const { means, spreads } = measureColumns(stack(random.shuffled(examples).slice(0, 200)));
  for (const { input } of examples) {
    for (let at = 0; at < input.length; at++) {
      input[at] = (input[at] - means[at % means.length]) / spreads[at % means.length];
    }
  }

  const network = new Network(INPUT_SIZE, PHONE_LAYERS, random);
  const mask = new Float32Array(2 ** 20).map(() => (random.chance(DROPOUT) ? 0 : 1 / (1 - DROPOUT)));
  const batches = range(EPOCHS).flatMap(() => chunk(random.shuffled(examples), CLIPS_A_BATCH));
  for (const [step, batch] of batches.entries()) {
    const input = stack(batch);
    const shift = random.below(mask.length);
    for (let at = 0; at < input.values.length; at++)
      input.values[at] *= mask[(at + shift) & (mask.length - 1)];
    const outputs = await network.forward(input);
    const gradient = zeros(outputs.rows, OUTPUT_COUNT);
    let start = 0;
    for (const example of batch) {
      const end = start + (example.input.length / INPUT_SIZE) * OUTPUT_COUNT;
      const scores = new PhoneScores(outputs.values.subarray(start, end));
      writeGradient(example, scores, gradient.values.subarray(start, end));
      start = end;
    }
    await network.learn(gradient, FIRST_RATE * (1 - step / batches.length), WEIGHT_DECAY);
    if (step % 500 === 0) console.error(`${seed}: step ${step} of ${batches.length}`);
  }
  const layers = network.layers.map(({ weights, biases }) => ({
    weights: [...weights.values],
    biases: [...biases.values],
  }));
  return { means, spreads, layers };
}
