import path from 'node:path';

import { once, uniq } from 'es-toolkit';

import { decodeAudio, readRows } from '../../lib/takes';
import { Random } from '../random';
import { inNoise } from './noise';
import type { Teacher } from './teacher';
import { type Clip, FOLDS, type Rendering } from './types';

const NOISY_COPY_EVERY = 4;

interface RatedTake {
  id: string;
  audio: string;
  text: string;
  speaker: string;
  accuracy: number;
  wordAccuracy: number[];
}

/** The rated takes of a corpus file, and noisy copies of some. */
export function learnerClips(file: string, teacher: Teacher): Clip[] {
  const takes = readRows<RatedTake>(file);
  const speakers = uniq(takes.map(({ speaker }) => speaker));
  return takes.flatMap(({ id, audio, text, speaker, accuracy, wordAccuracy }, index) => {
    const words = text.toLowerCase().split(' ');
    const findPhones = once((samples: Float32Array) => teacher(samples, words));
    const clip: Clip = {
      id,
      fold: speakers.indexOf(speaker) % FOLDS,
      source: 'learner',
      words,
      wordAccuracy,
      accuracy,
      render() {
        const samples = decodeAudio(path.resolve(path.dirname(file), audio));
        return { samples, phones: findPhones(samples) };
      },
    };
    if (index % NOISY_COPY_EVERY !== 0) return [clip];
    const render = (): Rendering => {
      const { samples, phones } = clip.render();
      return { samples: inNoise(samples, new Random(id)), phones };
    };
    return [clip, { ...clip, id: `${id}-noisy`, variant: 'noisy', render }];
  });
}
