import { groupBy, uniq } from 'es-toolkit';

import { withoutStress } from '../../../src/features/phones';
import { tokenise } from '../../../src/engine/recogniser/moonshine/vocabulary';
import type { Dictionary } from '../../../src/engine/recogniser/sounds/dictionary';
import { applyEdit, editsOf } from '../../../src/engine/recogniser/sounds/edits';
import type { WordInContext } from '../../../src/engine/recogniser/sounds/nativeVariants';
import { likeness, type Phones, SCHWA } from '../../../src/engine/recogniser/sounds/phones';
import type { Clip } from '../corpus/encode';
import { rareWord, vocabularyOf } from '../corpus/words';
import { Random } from '../random';
import { explain, inventMisreading, type Misreading } from './misreading';

/** One word of a trial's line. */
export interface TrialWord {
  text: string;
  /** Which of the clip's words was said here, or null if none was. */
  source: number | null;
  /** A different word was said here. */
  isReplaced?: boolean;
  misreading?: Misreading;
}

/** A clip held against a line: its own, or one altered so that the clip has a known fault. */
export interface Trial {
  clip: Clip;
  kind: 'own' | 'wrong' | keyof typeof CHANCES;
  words: TrialWord[];
  /** For an extra, the word that it comes before. */
  extraAt?: number;
}

type Alteration = Pick<Trial, 'words' | 'extraAt'> | null;

/** How often a good clip is also tried with each fault. */
const CHANCES = { missing: 0.6, extra: 0.55, replaced: 0.15, near: 0.3, misread: 0.8, vowel: 1 };
/** A sentence can be misread in several words at once. A word alone needs a trial for each fault. */
const LONE_WORD_TRIALS = ['near', 'misread', 'misread'];
const WRONG_LINE_CHANCE = 0.3;
const MISREAD_WORD_CHANCE = 0.4;
const LEAST_ACCURACY_TO_ALTER = 7;

const wordsOf = ({ text }: Clip): TrialWord[] =>
  text.split(' ').map((word, source) => ({ text: word, source }));
const unsaid = (text: string): TrialWord => ({ text, source: null });
/** A word as the dictionary lists it. */
export const headword = ({ text }: TrialWord): string => text.toLowerCase().replace(/[^a-z']/g, '');

/** Makes each clip's trials. */
export class TrialMaker {
  private readonly lines: string[][];
  /** Common words, by the phones that one wrong sound makes of them. */
  private readonly nearWords: Partial<Record<string, { word: string }[]>>;

  constructor(
    clips: Clip[],
    private readonly dictionary: Dictionary,
  ) {
    this.lines = clips.filter(({ ratings }) => ratings).map((clip) => wordsOf(clip).map(headword));
    const common = vocabularyOf(dictionary).filter((word) => word.length > 2 && tokenise(word).length === 1);
    const edited = uniq([...this.lines.flat(), ...common]).flatMap((word) => {
      const [phones] = dictionary.soundsOf(word);
      return editsOf(phones).map((edit) => ({
        word,
        said: applyEdit(phones, edit).map(withoutStress).join(),
      }));
    });
    this.nearWords = groupBy(edited, ({ said }) => said);
  }

  trialsOf(clip: Clip): Trial[] {
    const random = new Random(`trials ${clip.id}`);
    const isGood = !clip.ratings || clip.ratings.accuracy >= LEAST_ACCURACY_TO_ALTER;
    const faults = Object.entries(CHANCES).flatMap(([kind, chance]) =>
      isGood && random.chance(chance) ? kind : [],
    );
    if (!clip.text.includes(' ')) faults.push(...LONE_WORD_TRIALS);
    const kinds = clip.text
      ? ['own', ...faults, ...(random.chance(WRONG_LINE_CHANCE) ? ['wrong'] : [])]
      : ['wrong', 'wrong'];
    return (kinds as Trial['kind'][]).flatMap((kind) => {
      const line = kind === 'own' ? { words: wordsOf(clip) } : this[kind](wordsOf(clip), random, clip);
      return line ? { clip, kind, ...line } : [];
    });
  }

  private anyWord(random: Random): string {
    return random.chance(0.9) ? random.pick(random.pick(this.lines)) : rareWord(this.dictionary, random);
  }

  /** A word with its neighbours' sounds, if it is certain which phones were said. */
  private asSaid(words: TrialWord[], at: number, { ratings }: Clip): WordInContext | null {
    const soundsAt = (place: number): Phones[] =>
      words[place] ? this.dictionary.lookUp(headword(words[place])) : [];
    if (soundsAt(at).length !== 1 || (ratings && ratings.faults[at]?.length !== 0)) return null;
    const [before, after] = [soundsAt(at - 1)[0]?.at(-1), soundsAt(at + 1)[0]?.[0]];
    return { text: headword(words[at]), phones: soundsAt(at)[0], before, after };
  }

  /** One word is left out, or now and then the line's whole beginning or end. */
  private missing(words: TrialWord[], random: Random): Alteration {
    const isRun = random.chance(0.2) && words.length > 1;
    const added = isRun
      ? random.pick(this.lines).slice(0, 2 + random.below(words.length - 1))
      : [this.anyWord(random)];
    const at = isRun ? random.pick([0, words.length, words.length]) : random.below(words.length + 1);
    const neighbours = words.slice(Math.max(0, at - 1), at + 1).map(headword);
    return added.some((word) => neighbours.includes(word))
      ? null
      : { words: words.toSpliced(at, 0, ...added.map(unsaid)) };
  }

  private extra(words: TrialWord[], random: Random): Alteration {
    const removed = words.length > 5 && random.chance(0.15) ? 2 : 1;
    const extraAt = random.below(words.length + 1 - removed);
    return words.length < 2 ? null : { words: words.toSpliced(extraAt, removed), extraAt };
  }

  private replaced(words: TrialWord[], random: Random): Alteration {
    const [at, text] = [random.below(words.length), this.anyWord(random)];
    const alike = likeness(this.dictionary.soundsOf(text), this.dictionary.soundsOf(headword(words[at])));
    return words.length < 3 || alike > 0.6
      ? null
      : { words: words.with(at, { text, source: at, isReplaced: true }) };
  }

  /** A well-said "light" is a fault when the line has "right". */
  private near(words: TrialWord[], random: Random, clip: Clip): Alteration {
    const options = words.flatMap((_, source) => {
      const said = this.asSaid(words, source, clip);
      if (!said) return [];
      return (this.nearWords[said.phones.map(withoutStress).join()] ?? [])
        .filter(({ word }) => likeness(this.dictionary.soundsOf(word), [said.phones]) < 1)
        .flatMap(({ word: text }) =>
          explain(this.dictionary.soundsOf(text)[0], { ...said, text }).map((misreading) => ({
            text,
            source,
            misreading,
            isReplaced: true,
          })),
        );
    });
    if (options.length === 0) return null;
    // A misremembered word need not be a likely accent, so the odds are flattened.
    const word = random.pickBy(options, ({ misreading }) => Math.sqrt(misreading.edit.prior));
    return { words: words.with(word.source, word) };
  }

  /** The words stay and their sounds change, as when dictation repairs a learner's word from its context. */
  private misread(words: TrialWord[], random: Random, clip: Clip): Alteration {
    const altered = words.map((word, at): TrialWord => {
      const said = this.asSaid(words, at, clip);
      const isOnce = words.filter((other) => headword(other) === said?.text).length === 1;
      const isChosen = said && isOnce && (words.length === 1 || random.chance(MISREAD_WORD_CHANCE));
      return { ...word, misreading: (isChosen && inventMisreading(said, random)) || undefined };
    });
    return altered.some(({ misreading }) => misreading) ? { words: altered } : null;
  }

  /** "Like a" is "like" with a vowel added, when the line lacks the "a". */
  private vowel(words: TrialWord[], _: Random, clip: Clip): Alteration {
    const at = words.slice(1).map(headword).indexOf('a');
    const line = words.toSpliced(at + 1, 1);
    const due = this.asSaid(line, at, clip);
    const misreading = due && explain(due.phones, { ...due, phones: [...due.phones, SCHWA] }).at(0);
    return misreading ? { words: line.with(at, { ...line[at], misreading }) } : null;
  }

  private wrong(words: TrialWord[], random: Random): Alteration {
    const line = random.pick(this.lines);
    const isShort = random.chance(words.length <= 3 ? 0.6 : 0.15);
    const other = isShort ? line.slice(-1 - random.below(3)) : line;
    const shared = other.filter((word) => words.map(headword).includes(word)).length;
    return shared < other.length / 2 ? { words: other.map(unsaid) } : null;
  }
}
