import { expect, test } from '@playwright/test';
import * as tf from '@tensorflow/tfjs';
import { range } from 'es-toolkit';
import fs from 'node:fs';

import { fingerprint } from '../../scripts/fit/cache';
import { ctc } from '../../scripts/fit/phones/ctc';
import { phoneModelFile, PhoneNetwork } from '../../scripts/fit/phones/network';
import { Random } from '../../scripts/fit/random';
import { readModelFile } from '../../scripts/lib/modelFiles';
import { loadMoonshine } from '../../src/engine/recogniser/moonshine';
import { FEATURE_COUNT, FEATURE_SCALE } from '../../src/engine/recogniser/phones/frameFeatures';
import { likelihoodIn } from '../../src/engine/recogniser/phones/likelihood';
import { loadPhoneModel } from '../../src/engine/recogniser/phones/phoneModel';
import { OUTPUT_COUNT, PhoneScores } from '../../src/engine/recogniser/phones/phoneScores';
import { classOf, PHONE_CLASSES } from '../../src/engine/recogniser/sounds/phones';

const random = new Random('fit test');

test('the CTC targets give the numerical gradient of the likelihood that the app computes', () => {
  const aligned = ['SIL', 'B', 'IY', 'SIL'].map(classOf);
  const logits = new Float32Array(aligned.length * OUTPUT_COUNT).map(() => random.between(-2, 2));
  const logLikelihood = (at: number, nudge: number) => {
    const scores = new PhoneScores(logits.with(at, logits[at] + nudge));
    const relative = likelihoodIn(scores, { start: 0, end: aligned.length })(['B', 'IY']);
    return aligned.reduce(
      (total, _, frame) => total + scores.logProbability(frame, 0) - scores.fit(frame, 0),
      relative,
    );
  };

  const [targets, scores] = [ctc(logits, aligned), new PhoneScores(logits)];
  for (const frame of range(aligned.length)) {
    for (const phone of ['SIL', 'B', 'IY', 'K'].map(classOf)) {
      const at = frame * OUTPUT_COUNT + phone;
      const gradient =
        targets[frame * PHONE_CLASSES.length + phone] - Math.exp(scores.logProbability(frame, phone));
      expect(gradient).toBeCloseTo((logLikelihood(at, 0.01) - logLikelihood(at, -0.01)) / 0.02, 3);
    }
  }
});

test('the exported phone model computes what the trained network does', async () => {
  await Promise.all([tf.setBackend('cpu'), loadMoonshine(readModelFile)]);
  const [frames, columns] = [9, [3, 100, 700]];
  const network = new PhoneNetwork({ columns, width: 5, dilations: [1, 3] }, random);
  for (const { biases } of network.layers) biases.assign(tf.fill(biases.shape, 0.3));
  const features = new Int8Array(frames * FEATURE_COUNT).map(() => random.between(-60, 60));
  const inputs = range(frames).map((frame) =>
    columns.map((at) => features[frame * FEATURE_COUNT + at] / FEATURE_SCALE),
  );

  const fitted = network.fitted();
  const model = await loadPhoneModel(phoneModelFile({ native: [fitted], tolerant: [fitted, fitted] }));
  const { native, tolerant } = await model({ features, faint: [] });

  network
    .apply(tf.tensor2d(inputs))
    .arraySync()
    .forEach((outputs, frame) =>
      outputs.forEach((output, at) => {
        expect(native.output(frame, at)).toBeCloseTo(output, 1);
        expect(tolerant.output(frame, at)).toBeCloseTo(output, 1);
      }),
    );
});

test('the cache is keyed on the code that a stage imports, and on the recordings', () => {
  const { outputDir } = test.info();
  fs.mkdirSync(outputDir, { recursive: true });
  const keyOf = (steps: number, text: string) => {
    fs.writeFileSync(`${outputDir}/stage.ts`, "export * from './recipe';");
    fs.writeFileSync(`${outputDir}/recipe.ts`, `export const steps = ${steps};`);
    return fingerprint(`${outputDir}/stage.ts`, [
      { id: 'a', corpus: 'b', fold: 0, audio: null, text, copies: 1 },
    ]);
  };
  expect(keyOf(1, 'hello')).toBe(keyOf(1, 'hello'));
  expect(new Set([keyOf(1, 'hello'), keyOf(2, 'hello'), keyOf(1, 'goodbye')]).size).toBe(3);
});
