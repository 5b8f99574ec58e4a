import { writeFileSync } from 'node:fs';

import { chunk, range } from 'es-toolkit';

import { SAMPLE_RATE } from '../../../src/constants/audio';
import { encodeFrames } from '../../../src/engine/recogniser/frames';
import { FIRST_FRAME_MS, FRAME_MS } from '../../../src/engine/recogniser/moonshine/encoding';
import { classOf } from '../../../src/engine/recogniser/sounds/phones';
import { cropToSpeech } from '../../../src/engine/recogniser/speech';
import { decodeAll } from '../../lib/takes';
import { Random } from '../random';
import type { Context, Stage } from '../stage';
import { FOLDS, type Recording } from './manifest';
import { inNoise, noiseAlone, withTalker } from './noise';
import { synthesise } from './synthetic';

const JOBS = 12;
const FILES_A_DECODING = 40;
const NOISE_CLIPS = 120;
/** Film lines are short, and the decoder is slow. */
const MOST_JUDGED_WORDS = 18;

/** One augmented copy of a recording, encoded. */
export interface Clip extends Pick<Recording, 'id' | 'corpus' | 'fold' | 'text' | 'ratings'> {
  /** From 0. A learner's first copy is the take as it was rated. */
  copy: number;
  background: 'none' | 'noise' | 'talker';
  /** One for each frame. */
  faint: boolean[];
  /** Each frame's phone class, where that is known without aligning. */
  classes?: number[];
  /** The judges may learn from it, so the decoder's input is kept too. */
  isJudged: boolean;
}

interface Augmentation {
  recording: Recording;
  id: string;
  copy: number;
  random: Random;
  background: Clip['background'];
  /** How much faster it plays, and the ffmpeg filter that makes it so. */
  speed: number;
  filter: string;
}

/** Resampling makes another voice, stretching a learner's slow pace, and filtering another microphone. */
function augment(recording: Recording, copy: number): Augmentation {
  const id = `${recording.id}-${copy}`;
  const random = new Random(id);
  if (copy === 0 && (recording.ratings || random.chance(0.4))) {
    return { recording, id, copy, random, background: 'none', speed: 1, filter: 'anull' };
  }
  const pitch = Math.round(random.between(88, 115)) / 100;
  const tempo =
    !recording.ratings && !recording.phones && random.chance(0.35) ? random.between(0.72, 0.95) : 1;
  const filters = [
    `aresample=${SAMPLE_RATE},asetrate=${Math.round(SAMPLE_RATE * pitch)},aresample=${SAMPLE_RATE}`,
    `equalizer=f=${random.between(200, 5000)}:g=${random.between(-9, 9)}`,
    ...(tempo < 1 ? [`atempo=${tempo}`] : []),
    ...(random.chance(0.2)
      ? [`lowpass=f=${random.between(3500, 7000)},highpass=f=${random.between(80, 300)}`]
      : []),
  ];
  const background = random.chance(0.15) ? 'talker' : random.chance(0.7) ? 'noise' : 'none';
  return { recording, id, copy, random, background, speed: pitch * tempo, filter: filters.join() };
}

async function store(plan: Augmentation, samples: Float32Array, context: Context): Promise<Clip[]> {
  const { id, copy, background, speed, recording } = plan;
  const { corpus, fold, text, ratings, phones } = recording;
  const speech = cropToSpeech(samples);
  if (!speech) return [];
  const { features, encoded, faint } = await encodeFrames(speech.samples, context.moonshine);
  const isJudged = corpus !== 'garbled' && text.split(' ').length <= MOST_JUDGED_WORDS;
  writeFileSync(context.fileOf(encode, `${id}.features`), features);
  if (isJudged) writeFileSync(context.fileOf(encode, `${id}.encoded`), encoded);
  const classAt = (frame: number): number => {
    const middleMs = speed * (speech.startMs + FIRST_FRAME_MS + (frame + 0.5) * FRAME_MS);
    return classOf(phones?.find(({ endMs }) => middleMs < endMs)?.phone ?? 'SIL');
  };
  const classes = phones && faint.map((_, frame) => classAt(frame));
  return [{ id, corpus, fold, text, ratings, copy, background, faint, classes, isJudged }];
}

/** Augments every recording, and stores what Moonshine's encoder makes of it. */
export const encode: Stage<Clip[]> = {
  name: 'encode',
  source: __filename,
  jobs: JOBS,
  async run(job, context) {
    const recordings = [...context.manifests, ...context.resultsOf(synthesise).flat()];
    const plans = recordings
      .filter((_, at) => at % JOBS === job)
      .flatMap((recording) => range(recording.copies).map((copy) => augment(recording, copy)));

    const clips: Clip[] = [];
    for (const batch of chunk(new Random(`batches ${job}`).shuffled(plans), FILES_A_DECODING)) {
      const decoded = decodeAll(
        batch.flatMap(({ recording }) => recording.audio ?? []),
        batch.map(({ filter }) => filter),
      );
      for (const [at, plan] of batch.entries()) {
        const { background, random, recording } = plan;
        const [clean, other] = [decoded[at], decoded[(at + 1) % batch.length]];
        // A talker would shift the times of a synthesiser's phones.
        const hasTalker = background === 'talker' && !recording.phones;
        const samples = hasTalker
          ? withTalker(clean, other, random)
          : background === 'none'
            ? clean
            : inNoise(clean, random);
        clips.push(...(await store(plan, samples, context)));
      }
    }
    for (const index of range(NOISE_CLIPS / JOBS)) {
      const noise = {
        id: `noise-${job}`,
        corpus: 'noise',
        fold: index % FOLDS,
        audio: null,
        text: '',
        copies: 1,
        phones: [],
      };
      const plan = augment(noise, index);
      clips.push(...(await store(plan, noiseAlone(plan.random), context)));
    }
    return clips;
  },
};
