import { closeSync, openSync, readSync } from 'node:fs';

import * as tf from '@tensorflow/tfjs';
import { bisect, cumsum } from 'd3-array';
import { clamp, range } from 'es-toolkit';

import { FEATURE_COUNT, FEATURE_SCALE } from '../../../src/engine/recogniser/phones/frameFeatures';
import { OUTPUT_COUNT } from '../../../src/engine/recogniser/phones/phoneScores';
import { PHONE_CLASSES } from '../../../src/engine/recogniser/sounds/phones';
import { startBackend } from '../learning/backend';
import { descend, type Schedule } from '../learning/descent';
import { Random } from '../random';
import { type Architecture, type FittedNetwork, PhoneNetwork } from './network';

const CROP_FRAMES = 64;
const BATCH_FRAMES = 1024;
const LABEL_SMOOTHING = 0.02;
const RATING_WEIGHT = 0.5;
const CLASSES = PHONE_CLASSES.length;
const RATINGS = OUTPUT_COUNT - CLASSES;
const UNRATED = range(RATINGS).map(() => null);

/** What a network should say of one frame. Null is unknown, and teaches nothing. */
export interface FrameTarget {
  phone: number | null;
  /** The outputs that follow the phones, each from 0 to 1. */
  ratings?: (number | null)[];
}

/** A clip's file of features, and a target for each of its frames. */
export interface LabelledClip {
  file: string;
  frameCount: number;
  targetAt(frame: number): FrameTarget;
}

/** How a phone network is built and trained. */
export interface Recipe extends Architecture, Schedule {
  objective: Objective;
  dropout: number;
}

function readFrames(file: string, start: number, count: number): Int8Array {
  const features = new Int8Array(count * FEATURE_COUNT);
  const handle = openSync(file, 'r');
  readSync(handle, features, 0, features.length, start * FEATURE_COUNT);
  closeSync(handle);
  return features;
}

/** Fills `inputs` with short crops of many clips, end to end, and gives each crop's targets. */
function drawBatch(
  drawClip: () => LabelledClip,
  columns: Int32Array,
  inputs: Float32Array,
  random: Random,
): FrameTarget[][] {
  const unit = 1 / FEATURE_SCALE;
  const crops: FrameTarget[][] = [];
  for (let next = 0; next < inputs.length;) {
    const { file, frameCount, targetAt } = drawClip();
    const count = Math.min(CROP_FRAMES, frameCount, (inputs.length - next) / columns.length);
    const start = clamp(random.below(frameCount) - (count >> 1), 0, frameCount - count);
    const features = readFrames(file, start, count);
    for (let row = 0; row < features.length; row += FEATURE_COUNT) {
      for (let at = 0; at < columns.length; at++) inputs[next++] = unit * features[row + columns[at]];
    }
    crops.push(range(start, start + count).map(targetAt));
  }
  return crops;
}

/** Gives the chance that a crop's outputs should put on each class in each frame. */
export type Objective = (outputs: Float32Array, phones: FrameTarget['phone'][]) => Float32Array;

/** Every frame should say its own phone, which keeps boundaries sharp. */
export const framewise: Objective = (_, phones) => {
  const targets = new Float32Array(phones.length * CLASSES);
  phones.forEach((phone, frame) => {
    if (phone === null) return;
    targets.fill(LABEL_SMOOTHING / CLASSES, frame * CLASSES, (frame + 1) * CLASSES);
    targets[frame * CLASSES + phone] += 1 - LABEL_SMOOTHING;
  });
  return targets;
};

/** Cross-entropy over the phones, and over each rating, where they are known. */
function lossOf(outputs: tf.Tensor2D, crops: FrameTarget[][], objective: Objective): tf.Scalar {
  const values = outputs.dataSync<'float32'>();
  const phones = new Float32Array(BATCH_FRAMES * CLASSES);
  let start = 0;
  for (const crop of crops) {
    const own = values.subarray(start * OUTPUT_COUNT, (start + crop.length) * OUTPUT_COUNT);
    phones.set(
      objective(
        own,
        crop.map(({ phone }) => phone),
      ),
      start * CLASSES,
    );
    start += crop.length;
  }
  const [phoneLogits, ratingLogits] = tf.split(outputs, [CLASSES, RATINGS], 1);
  const phoneLoss = tf.neg(tf.sum(tf.mul(tf.logSoftmax(phoneLogits), tf.tensor(phones, phoneLogits.shape))));

  const ratings = crops.flat().flatMap((target) => target.ratings ?? UNRATED);
  const labels = tf.tensor(Float32Array.from(ratings, Number), ratingLogits.shape);
  const weights = tf.tensor(
    Float32Array.from(ratings, (it) => (it === null ? 0 : RATING_WEIGHT)),
    ratingLogits.shape,
  );
  const ratingLoss = tf.losses.sigmoidCrossEntropy(labels, ratingLogits, weights, 0, tf.Reduction.SUM);
  return tf.div(tf.add(phoneLoss, ratingLoss), BATCH_FRAMES);
}

/** Trains a network to give each frame's target. */
export async function trainPhoneNetwork(
  clips: LabelledClip[],
  recipe: Recipe,
  seed: string,
): Promise<FittedNetwork> {
  await startBackend();
  const random = new Random(seed);
  const network = new PhoneNetwork(recipe, random);
  const columns = Int32Array.from(recipe.columns);
  const framesUpTo = cumsum(clips, ({ frameCount }) => frameCount);
  const drawClip = (): LabelledClip => clips[bisect(framesUpTo, random.below(framesUpTo[clips.length - 1]))];

  // Frames fall on a batch's rows at random, so one dropout mask for each layer is as good as a fresh one each step.
  const masks = network.layers.map((_, depth) => {
    const shape: [number, number] = [BATCH_FRAMES, depth === 0 ? columns.length : recipe.width];
    const kept = (): number => (random.chance(recipe.dropout) ? 0 : 1 / (1 - recipe.dropout));
    return tf.tensor2d(new Float32Array(shape[0] * shape[1]).map(kept), shape);
  });
  const inputs = new Float32Array(BATCH_FRAMES * columns.length);
  const batchLoss = (): tf.Scalar => {
    const crops = drawBatch(drawClip, columns, inputs, random);
    return lossOf(network.apply(tf.tensor2d(inputs, masks[0].shape), masks), crops, recipe.objective);
  };
  descend(network.layers, batchLoss, recipe);
  tf.dispose(masks);
  return network.fitted();
}
