import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE } from '../../../src/constants/audio';
import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { rivalsOf, spellRival, SWAP_RULES } from '../../../src/engine/recogniser/sounds/swaps';
import { FLITE_VOICES } from '../../lib/flite';
import { decodeAudio } from '../../lib/takes';
import { Random } from '../random';
import { inNoise } from './noise';
import { type Clip, FOLDS, type Rendering, type TimedPhone } from './types';

const FLITE_PHONES: Record<string, string> = { PAU: 'SIL', AX: 'AH', AXR: 'ER' };

/** Speaks with flite, which prints when each phone ends. Playing it faster or slower makes other voices. */
function speak(words: string[], random: Random): Rendering {
  const file = path.join(os.tmpdir(), `fit-${process.pid}.wav`);
  const isPlain = random.chance(0.35);
  const [speed, stretch] = isPlain ? [1, 1] : [random.between(0.86, 1.18), random.between(0.75, 1.35)];
  const pace = isPlain ? [] : ['--setf', `duration_stretch=${stretch}`];
  const timings = execFileSync(
    'flite',
    ['-voice', random.pick(FLITE_VOICES), ...pace, '-psdur', '-t', words.join(' '), '-o', file],
    { encoding: 'utf8' },
  );
  const samples = decodeAudio(file, `asetrate=${Math.round(SAMPLE_RATE * speed)}`);
  rmSync(file);
  const phones = [...timings.toUpperCase().matchAll(/(\w+):([\d.]+)/g)].map(([, phone, end]): TimedPhone => ({
    phone: FLITE_PHONES[phone] ?? phone,
    endMs: (1000 * Number(end)) / speed,
  }));
  return { samples: !isPlain && random.chance(0.6) ? inNoise(samples, random) : samples, phones };
}

/** A word that no dictionary holds, made of the halves of two that it does. */
export function inventName(vocabulary: string[], dictionary: Dictionary, random: Random): string {
  for (;;) {
    const head = /^[^aeiou']*[aeiou]+[^aeiou']/.exec(random.pick(vocabulary))?.[0];
    const tail = /[aeiou][a-z]{1,4}$/.exec(random.pick(vocabulary))?.[0];
    const name = `${head}${random.chance(0.2) ? random.pick([...'aio']) : tail}`;
    if (head && tail && dictionary.lookUp(name).length === 0) return name;
  }
}

/** Writes and speaks lines: whole, cut short, with rare words, jumbled, or with one sound swapped. */
export class SyntheticClips {
  constructor(
    private readonly lines: string[][],
    private readonly vocabulary: string[],
    private readonly dictionary: Dictionary,
  ) {}

  wellSaid(index: number): Clip {
    const random = new Random(`said-${index}`);
    const line = [...random.pick(this.lines)];
    const start = random.below(line.length);
    const words = random.chance(0.3) ? line.slice(start, start + 1 + random.below(3)) : line;
    if (random.chance(0.35)) words[random.below(words.length)] = this.rareWord(random);
    return this.clip(`said-${index}`, index, words, random);
  }

  /** With no sense to lean on, the phone model has to listen. */
  jumbled(index: number): Clip {
    const random = new Random(`jumble-${index}`);
    const words = Array.from({ length: 5 }, () =>
      random.chance(0.6) ? this.rareWord(random) : random.pick(random.pick(this.lines)),
    );
    return { ...this.clip(`jumble-${index}`, index, words, random), variant: 'jumble' };
  }

  swapped(index: number): Clip {
    const random = new Random(`swap-${index}`);
    const rule = random.pick(SWAP_RULES);
    for (;;) {
      const words = [...random.pick(this.lines)];
      const at = random.below(words.length);
      const intended = words[at];
      const rivals = rivalsOf(intended, this.dictionary.soundsOf(intended)[0], this.dictionary);
      const rival = rivals.find((it) => it.rule === rule);
      if (!rival) continue;
      words[at] = spellRival(rival, this.dictionary);
      return { ...this.clip(`swap-${index}`, index, words, random), swap: { at, intended, hint: rule.hint } };
    }
  }

  private rareWord(random: Random): string {
    return random.chance(0.4)
      ? inventName(this.vocabulary, this.dictionary, random)
      : random.pick(this.vocabulary);
  }

  private clip(id: string, index: number, words: string[], random: Random): Clip {
    return {
      id,
      fold: index % FOLDS,
      source: 'synthetic',
      words,
      wordAccuracy: words.map(() => 10),
      accuracy: 10,
      render: () => speak(words, random),
    };
  }
}
