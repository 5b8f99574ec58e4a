import { countBy, isEqual, orderBy, uniqBy } from 'es-toolkit';

import type { Score, WordResult } from '../../types/scoring';
import type { Finding } from '../../types/sounds';
import { adviseOnDelivery, isTypicalFault, markLetters, type MarkedText } from '../coaching';
import { scoredWords, type ScoredWord } from './lineWords';

/** One thing to do better in the next take. */
export interface Fix {
  title: MarkedText;
  detail: string;
  /** The word whose sheet says more, if it is about one. */
  word: ScoredWord | null;
}

/**
 * How much a fault is worth telling. A named sound can be taught; one missing word already shows in the line,
 * but two together outweigh anything.
 */
const WORTH: Record<Finding['kind'] | 'missing' | 'extra', number> = {
  sounds: 4,
  'other-words': 3.5,
  worded: 3.5,
  missing: 3,
  unclear: 2,
  extra: 1,
};
/** Listeners go by the strong words, a typical fault is likelier to be real, and one that recurs is a habit. */
const BONUS = { strongWord: 0.2, typical: 0.5, recurring: 0.8 };

/** Neighbours share a fault when both are missing, both are extra, or both were said as one word ("I'll"). */
function shareFault(first: WordResult, second: WordResult): boolean {
  if (first.status !== second.status) return false;
  return (
    first.status !== 'mispronounced' ||
    (first.heard === second.heard && isEqual(first.finding, second.finding))
  );
}

/** The faulty words, in runs that are one fault each. */
function faultsOf(words: ScoredWord[]): ScoredWord[][] {
  const faults: ScoredWord[][] = [];
  words.forEach((word, at) => {
    if (word.result.status === 'correct') return;
    if (at > 0 && shareFault(words[at - 1].result, word.result)) faults.at(-1)?.push(word);
    else faults.push([word]);
  });
  return faults;
}

/** A fix for a fault, with what it is worth and a key that is shared by faults of one habit. */
function rate(fault: ScoredWord[], index: number): { fix: Fix; worth: number; habit: string } {
  const [word] = fault;
  const { status, finding, confidence } = word.result;
  const kind = status === 'missing' || status === 'extra' ? status : (finding?.kind ?? 'unclear');
  const sound = finding?.kind === 'sounds' ? finding.sounds[0] : null;
  const size = status === 'mispronounced' ? 1 : fault.length;
  const bonus =
    (word.stress?.expected ? BONUS.strongWord : 0) + (sound && isTypicalFault(sound) ? BONUS.typical : 0);
  return {
    fix: {
      title: markLetters(fault.map(({ text }) => text).join(' '), word.result),
      detail: word.advice[0].heard,
      word,
    },
    // The likelier that the word was said well after all, the less there is to tell.
    worth: WORTH[kind] * size + bonus - confidence,
    habit: sound ? `${sound.kind} ${sound.expected} ${sound.heard}` : String(index),
  };
}

/** The most useful first. A habit comes once, and its other words only after every other fault. */
function wordFixes(words: ScoredWord[]): Fix[] {
  const rated = faultsOf(words).map(rate);
  const counts = countBy(rated, ({ habit }) => habit);
  const ranked = orderBy(
    rated,
    [({ worth, habit }) => worth + (counts[habit] > 1 ? BONUS.recurring : 0)],
    ['desc'],
  );
  return [...new Set([...uniqBy(ranked, ({ habit }) => habit), ...ranked])].map(({ fix }) => fix);
}

/** Everything to fix, the most useful first: the worst word and the most audible tip lead. */
export function listFixes(line: string, score: Score): Fix[] {
  const words = scoredWords(line, score);
  const written = words.filter(({ result }) => result.status !== 'extra');
  const inWords = wordFixes(words);
  const inDelivery = (score.delivery?.tips ?? []).map((tip): Fix => {
    const { heard, remedy } = adviseOnDelivery(tip, score);
    return {
      title: [{ text: heard, marked: false }],
      detail: remedy.replace(/\.$/, ''),
      word: tip.at === null ? null : written[tip.at],
    };
  });
  return [...inWords.slice(0, 1), ...inDelivery, ...inWords.slice(1)];
}

/** Under this stress match, most of the dots on show would contradict "close to the actor". */
const LEAST_CLOSE_MATCH = 50;

/** What went well, claiming only what was measured. Null when there is nothing to say. */
export function praiseFor({ words, stress, delivery }: Score): string | null {
  const clear = words.every(({ status }) => status === 'correct');
  const whole = words.every(({ status }) => status !== 'missing');
  const stressAgrees = stress.match === null || stress.match >= LEAST_CLOSE_MATCH;
  const close = whole && stressAgrees && stress.source === 'actor' && delivery?.tips.length === 0;
  const subject = words.length > 1 ? 'Every word' : 'That';
  if (clear) return `${subject} was clear${close ? ', and close to the actor' : ''}`;
  return close ? 'Your delivery was close to the actor' : null;
}
