import { chunk, range } from 'es-toolkit';

import { withoutStress } from '../../../src/features/phones';
import { FEATURE_COUNT } from '../../../src/engine/recogniser/phones/frameFeatures';
import { PHONE_CLASSES } from '../../../src/engine/recogniser/sounds/phones';
import { type Clip, encode } from '../corpus/encode';
import { FOLDS } from '../corpus/manifest';
import type { Context, Stage } from '../stage';
import { align, type ClipAlignment, labelled } from './alignment';
import { ctc } from './ctc';
import { type FittedNetwork, phoneModelFile } from './network';
import { type FrameTarget, framewise, type Recipe, trainPhoneNetwork } from './training';

/** More context, width or training teaches it whole words, and it starts to hear what should have been said. */
const NATIVE: Recipe = {
  columns: range(FEATURE_COUNT),
  width: 160,
  dilations: [1, 1],
  objective: ctc,
  dropout: 0.25,
  steps: 4000,
  peakRate: 0.003,
  weightDecay: 0.05,
};

/** It sees a third of a second to either side, which rates a whole take better than a shorter reach does. */
const TOLERANT: Recipe = {
  columns: range(FEATURE_COUNT),
  width: 128,
  dilations: [1, 2, 4, 8],
  objective: framewise,
  dropout: 0.2,
  steps: 4000,
  peakRate: 0.003,
  weightDecay: 0.1,
};

/** Learners are what the tolerant networks are for, and garbled speech is all that the native one knows of faults. */
function repeatsOf({ ratings, corpus }: Clip, recipe: Recipe): number {
  if (recipe === TOLERANT) return ratings ? 3 : 1;
  return ratings ? 0 : corpus === 'garbled' ? 3 : 1;
}

/** Only well-said words teach what a phone sounds like. A native speaker's words all are. */
function targetOf({ ratings }: Clip, { classes, words }: ClipAlignment, frame: number): FrameTarget {
  const [phone, word] = [classes[frame], words[frame]];
  if (phone === 0) return { phone };
  if (!ratings) return { phone, ratings: [0, 1, 0] };
  const rating = ratings.wordAccuracy[word];
  const isMarked = ratings.faults[word]?.some(
    ({ expected }) => expected === withoutStress(PHONE_CLASSES[phone]),
  );
  return {
    phone: rating === 10 ? phone : null,
    ratings: [Number(rating <= 6), ratings.accuracy / 10, isMarked === undefined ? null : Number(isMarked)],
  };
}

/** Trains a native and a tolerant network for each fold, on the speakers of the other folds. */
export const trainNetworks: Stage<FittedNetwork> = {
  name: 'networks',
  source: __filename,
  jobs: 2 * FOLDS,
  run(job, context) {
    const [recipe, leftOut] = [job < FOLDS ? NATIVE : TOLERANT, job % FOLDS];
    const [alignments] = context.resultsOf(align);
    const examples = context
      .resultsOf(encode)
      .flat()
      .flatMap((clip) => {
        const alignment = alignments.get(clip.id);
        if (!alignment || clip.fold === leftOut) return [];
        const repeats = repeatsOf(clip, recipe);
        return range(repeats).map(() => labelled(clip, context, (frame) => targetOf(clip, alignment, frame)));
      });
    return trainPhoneNetwork(examples, recipe, `network ${job}`);
  },
};

/** The phone model that ships or, given a fold, one that has not heard that fold. */
export function assemblePhoneModel(context: Pick<Context, 'resultsOf'>, fold?: number): Uint8Array {
  const [native, tolerant] = chunk(context.resultsOf(trainNetworks), FOLDS).map((networks) =>
    fold === undefined ? networks : [networks[fold]],
  );
  return phoneModelFile({ native, tolerant });
}
