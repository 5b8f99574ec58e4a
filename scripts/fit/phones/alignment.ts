import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit';

import { alignWords } from '../../../src/engine/recogniser/phones/align';
import { FEATURE_COUNT, SPECTRUM_SIZE } from '../../../src/engine/recogniser/phones/frameFeatures';
import { loadPhoneModel, type PhoneModel } from '../../../src/engine/recogniser/phones/phoneModel';
import { classOf } from '../../../src/engine/recogniser/sounds/phones';
import { type Clip, encode } from '../corpus/encode';
import type { Context, Stage } from '../stage';
import { type FittedNetwork, phoneModelFile } from './network';
import { framewise, type LabelledClip, type Recipe, trainPhoneNetwork } from './training';

/** It sees no neighbouring frames, so that boundaries cannot drift from one round to the next. */
const ALIGNER: Recipe = {
  columns: range(SPECTRUM_SIZE, FEATURE_COUNT),
  width: 128,
  dilations: [],
  objective: framewise,
  dropout: 0.15,
  steps: 1000,
  peakRate: 0.003,
  weightDecay: 0.05,
};
/** Each round aligns this share of the clips with the network of the round before. */
const ROUNDS = [1 / 8, 1 / 4, 1];

/** Where a clip's phones lie. */
export interface ClipAlignment {
  /** For each frame, its phone's class, and its word or else -1. */
  classes: Uint8Array;
  words: Int8Array;
}

/** A stored clip, as a phone model reads it. */
export function storedFrames({ id, faint }: Clip, { fileOf }: Context): Parameters<PhoneModel>[0] {
  return { features: new Int8Array(readFileSync(fileOf(encode, `${id}.features`))), faint };
}

/** A clip for training, with the given target for each frame. */
export function labelled(clip: Clip, { fileOf }: Context, targetAt: LabelledClip['targetAt']): LabelledClip {
  return { file: fileOf(encode, `${clip.id}.features`), frameCount: clip.faint.length, targetAt };
}

async function alignClip(clip: Clip, model: PhoneModel, context: Context): Promise<ClipAlignment | null> {
  const classes = Uint8Array.from(clip.classes ?? clip.faint.map(() => 0));
  const words = new Int8Array(classes.length).fill(-1);
  if (clip.classes) return { classes, words };
  const spoken = clip.text.toLowerCase().match(/[a-z][a-z']*/g) ?? [];
  const { native } = await model(storedFrames(clip, context));
  const { path } = alignWords(
    native,
    spoken.map((word) => context.dictionary.soundsOf(word)),
  );
  for (const { arc, place } of path) {
    for (const { phone, start, end } of place?.phones ?? []) {
      classes.fill(classOf(phone), start, end);
      words.fill(arc, start, end);
    }
  }
  return path.length > 0 ? { classes, words } : null;
}

/** Places every clip's phones by Viterbi training, starting from the synthesiser's, whose times are known. */
export const align: Stage<Map<string, ClipAlignment>> = {
  name: 'align',
  source: __filename,
  jobs: 1,
  async run(_, context) {
    const clips = context.resultsOf(encode).flat();
    const alignments = new Map<string, ClipAlignment>();
    for (const share of ROUNDS) {
      const examples = clips.flatMap((clip) => {
        const classes = alignments.size > 0 ? alignments.get(clip.id)?.classes : clip.classes;
        return classes ? labelled(clip, context, (frame) => ({ phone: classes[frame] })) : [];
      });
      const networks: FittedNetwork[] = [await trainPhoneNetwork(examples, ALIGNER, `aligner ${share}`)];
      const model = await loadPhoneModel(phoneModelFile({ tolerant: networks, native: networks }));
      for (const clip of clips.slice(0, share * clips.length)) {
        const alignment = await alignClip(clip, model, context);
        if (alignment) alignments.set(clip.id, alignment);
      }
    }
    return alignments;
  },
};
