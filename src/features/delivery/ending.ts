import { quantile } from 'd3-array';
import { mean, takeRightWhile } from 'es-toolkit';

import type { PitchContour, WordProsody } from '../../types/delivery';
import { endsPhrase } from './timing';
import type { Fault, SharedWord } from './types';

// These are in semitones.
const RISING_LIFT = 2.2;
/** Two endings just either side of that sound alike. */
const NOTICED_LIFT_GAP = 3;
/** Music or a last consonant can hide the end of a tune, so one that goes against the words must be plain. */
const PLAIN_LIFT = 6;
const PLAIN_DESCENT = 3;

const QUESTION_WORD = /^(?:who|whom|whose|what|which|when|where|why|how)\b/i;

const endsSentence = ({ mark }: SharedWord): boolean => /[.!?]/.test(mark);

/** The throat closing for a last consonant can throw the very last point up or down. */
const endOf = (pitch: PitchContour): number => mean(pitch.slice(-2));

const descentOf = (pitch: PitchContour): number => Math.max(...pitch) - endOf(pitch);

/**
 * How much a word sounds like the end of a question, which climbs out of a dip, often to no great height,
 * and does not come down again. Creak has no lift, and an unknown pitch gives null.
 */
function liftOf({ pitch, creaky }: WordProsody): number | null {
  if (pitch.length === 0) return creaky ? 0 : null;
  const end = endOf(pitch);
  const climb = end - quantile(pitch, 0.2)!;
  return climb + (end - descentOf(pitch)) / 2;
}

/** Whether a word's pitch ends by going up. */
export function rises(word: WordProsody): boolean {
  return (liftOf(word) ?? 0) >= RISING_LIFT;
}

/** Whether these words end in a yes-or-no question: the one kind of sentence that usually rises. */
function asksYesOrNo(words: SharedWord[]): boolean {
  const last = words.at(-1)!;
  const sentence = [...takeRightWhile(words.slice(0, -1), (word) => !endsSentence(word)), last];
  const clauseOpeners = sentence.filter((_, at) => at === 0 || sentence[at - 1].mark);
  return last.mark === '?' && !clauseOpeners.some(({ text }) => QUESTION_WORD.test(text));
}

/** The ends of sentences, and of the actor's line, at which one speaker's voice rises and the other's does not. */
export function endingFaults(words: SharedWord[]): Fault[] {
  return words.flatMap((word, index): Fault[] => {
    const { at, user, actor } = word;
    const endsLine = actor.pauseAfterMs === null && endsPhrase(user);
    if (!endsSentence(word) && !endsLine) return [];
    const [said, expected] = [liftOf(user), liftOf(actor)];
    if (said === null || expected === null) return [];

    const usuallyRises = asksYesOrNo(words.slice(0, index + 1));
    const actorRises = expected >= (usuallyRises ? RISING_LIFT : PLAIN_LIFT);
    const actorFalls = expected < RISING_LIFT && (!usuallyRises || descentOf(actor.pitch) >= PLAIN_DESCENT);
    const differs = actorRises ? said < RISING_LIFT : actorFalls && said >= RISING_LIFT;
    const audibility = Math.abs(expected - said) / NOTICED_LIFT_GAP;
    return differs ? [{ tip: { kind: 'ending', at, needs: actorRises ? 'rise' : 'fall' }, audibility }] : [];
  });
}
