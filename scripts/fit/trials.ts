import { capitalize, groupBy } from 'es-toolkit';

import { tokenise } from '../../src/engine/recogniser/moonshine';
import type { Dictionary } from '../../src/engine/recogniser/sounds/dictionary';
import { likeness } from '../../src/engine/recogniser/sounds/phones';
import { rivalsOf } from '../../src/engine/recogniser/sounds/swaps';
import { type Clip, inventName } from './clips';
import { Random } from './random';

/** A clip held against a line: its own, or one altered so that the clip has a known fault. */
export interface Trial {
  clip: Clip;
  kind: 'own' | 'missing' | 'extra' | 'replaced' | 'swap' | 'wrong';
  words: string[];
  /** The altered words of the line, from `at` on. For an extra, `at` is the gap that it falls in. */
  at: number;
  count: number;
  /** The hint that a swap deserves. */
  hint?: string;
}

/** How often a good clip is also tried with each fault. */
const CHANCES = { missing: 0.7, extra: 0.55, replaced: 0.2, swap: 0.3 };
const WRONG_LINE_CHANCE = 0.35;
const LEAST_ACCURACY_TO_ALTER = 7;

const spliced = (words: string[], at: number, count: number, added: string[]): string[] => [
  ...words.slice(0, at),
  ...added,
  ...words.slice(at + count),
];

/** Makes each clip's trials. */
export class TrialMaker {
  private readonly lines: string[][];
  /** Common words, by the phones of their swapped forms. */
  private readonly dueFor: Record<string, { word: string; hint: string }[] | undefined>;

  constructor(
    clips: Clip[],
    private readonly vocabulary: string[],
    private readonly dictionary: Dictionary,
  ) {
    this.lines = clips.filter(({ source }) => source === 'learner').map(({ words }) => words);
    const common = new Set([
      ...this.lines.flat(),
      ...vocabulary.filter((word) => tokenise(word).length === 1),
    ]);
    const swaps = [...common].flatMap((word) =>
      rivalsOf(word, dictionary.soundsOf(word)[0], dictionary).map(({ phones, rule }) => ({
        word,
        hint: rule.hint,
        phones,
      })),
    );
    this.dueFor = groupBy(swaps, ({ phones }) => phones.join(' '));
  }

  trialsOf(clip: Clip): Trial[] {
    const random = new Random(`trials-${clip.id}`);
    if (clip.variant === 'jumble') return [];
    if (clip.source === 'noise') return [this.wrong(clip, random), this.wrong(clip, random)].flat();
    if (clip.swap) {
      const { at, intended, hint } = clip.swap;
      return [{ clip, kind: 'swap', words: spliced(clip.words, at, 1, [intended]), at, count: 1, hint }];
    }
    const trials: Trial[] = [{ clip, kind: 'own', words: clip.words, at: 0, count: 0 }];
    if (random.chance(WRONG_LINE_CHANCE)) trials.push(...this.wrong(clip, random));
    if (clip.accuracy < LEAST_ACCURACY_TO_ALTER || clip.variant) return trials;
    for (const fault of ['missing', 'extra', 'replaced', 'swap'] as const) {
      if (random.chance(CHANCES[fault])) trials.push(...this[fault](clip, random));
    }
    return trials;
  }

  /** A trial's line as a subtitle would have it, with rare words sometimes written as names. */
  textOf({ clip, words }: Trial): string {
    const isName = (word: string): boolean =>
      clip.source === 'synthetic' && tokenise(word).length > 2 && new Random(word).chance(0.6);
    return words.map((word, at) => (at === 0 || isName(word) ? capitalize(word) : word)).join(' ');
  }

  private anyWord(random: Random): string {
    if (random.chance(0.9)) return random.pick(random.pick(this.lines));
    return random.chance(0.5)
      ? random.pick(this.vocabulary)
      : inventName(this.vocabulary, this.dictionary, random);
  }

  /** One word is left out, or now and then the line's whole beginning or end. */
  private missing(clip: Clip, random: Random): Trial[] {
    const isRun = random.chance(0.2) && clip.words.length > 1;
    const added = isRun
      ? random.pick(this.lines).slice(0, 2 + random.below(clip.words.length - 1))
      : [this.anyWord(random)];
    const at = isRun
      ? random.pick([0, clip.words.length, clip.words.length])
      : random.below(clip.words.length + 1);
    if (added.some((word) => [clip.words[at - 1], clip.words[at]].includes(word))) return [];
    return [{ clip, kind: 'missing', words: spliced(clip.words, at, 0, added), at, count: added.length }];
  }

  private extra(clip: Clip, random: Random): Trial[] {
    const removed = clip.words.length > 5 && random.chance(0.15) ? 2 : 1;
    if (clip.words.length < 2) return [];
    const at = random.below(clip.words.length + 1 - removed);
    return [{ clip, kind: 'extra', words: spliced(clip.words, at, removed, []), at, count: 0 }];
  }

  private replaced(clip: Clip, random: Random): Trial[] {
    const at = random.below(clip.words.length);
    const word = this.anyWord(random);
    const alike = likeness(this.dictionary.soundsOf(word), this.dictionary.soundsOf(clip.words[at]));
    if (clip.words.length < 3 || alike > 0.6) return [];
    return [{ clip, kind: 'replaced', words: spliced(clip.words, at, 1, [word]), at, count: 1 }];
  }

  /** A well-said "light" is a swap when the line has "right". */
  private swap(clip: Clip, random: Random): Trial[] {
    const options = clip.words.flatMap((said, at) => {
      const due =
        clip.wordAccuracy[at] === 10 ? this.dueFor[this.dictionary.soundsOf(said)[0].join(' ')] : [];
      return (due ?? []).map((it) => ({ ...it, at }));
    });
    if (options.length === 0) return [];
    // Dropped endings are by far the easiest to come by, so the kind of swap is chosen first.
    const { word, hint, at } = random.pick(random.pick(Object.values(groupBy(options, (it) => it.hint))));
    return [{ clip, kind: 'swap', words: spliced(clip.words, at, 1, [word]), at, count: 1, hint }];
  }

  private wrong(clip: Clip, random: Random): Trial[] {
    const line = random.pick(this.lines);
    const isShort = random.chance(clip.words.length <= 3 ? 0.6 : 0.15);
    const words = isShort ? line.slice(-1 - random.below(3)) : line;
    const shared = words.filter((word) => clip.words.includes(word)).length;
    return shared < words.length / 2 ? [{ clip, kind: 'wrong', words, at: 0, count: words.length }] : [];
  }
}
