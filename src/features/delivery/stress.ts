import { max, median, quantile } from 'd3-array';
import { clamp, maxBy, sumBy } from 'es-toolkit';

import type { WordProsody } from '../../types/delivery';
import { rises } from './ending';
import { endsPhrase } from './timing';
import type { DeliveredWord, Fault, SharedWord } from './types';

/** A word stands out against others, so fewer than this have no stress to compare. */
const LEAST_WORDS = 3;
/** Each of these differences is half of what a listener hears as another stress. */
const HALF_STRESS = { semitones: 3, doublings: 0.7, decibels: 7.5 };
/** Speakers differ widely in any one of them, so no one alone can earn a tip. */
const MOST_FROM_ONE_CUE = 0.65;
/** A word's edges are known no better than this, which matters for a short word. */
const EDGE_DOUBT_MS = 30;
/** A stressed word is at least this far above the speaker's middle, and this near to the loudest. */
const STRESSED = { semitones: 3, decibels: -5 };

/** Words that are hardly ever stressed. A pronoun, a modal or a question word may be, for its meaning. */
const LITTLE_WORDS = new Set(
  'a an the and or as than at by for from in of on to with am is are was were be been has have had'.split(
    ' ',
  ),
);
/** A little word is stressed once it is this far above both its neighbours, and lasts this long. */
const STRESSED_LITTLE_WORD = { semitones: 2.5, lengthMs: 180 };

/** The top of a word's pitch, bar a blip. With too little voice to have one, it is at the speaker's middle. */
const heightOf = ({ pitch }: WordProsody): number => quantile(pitch, 0.7) ?? 0;

const isStressed = (word: WordProsody): boolean =>
  heightOf(word) >= STRESSED.semitones && word.loudnessDb >= STRESSED.decibels;

/** Creak or music hid its pitch, so it may be stressed after all. */
const isLoudWithoutPitch = ({ pitch, loudnessDb }: WordProsody): boolean =>
  pitch.length === 0 && loudnessDb >= STRESSED.decibels;

const stretchOf = ({ user, actor }: SharedWord): number =>
  Math.log2((user.lengthMs + EDGE_DOUBT_MS) / (actor.lengthMs + EDGE_DOUBT_MS));

const gainOf = ({ user, actor }: SharedWord): number => user.loudnessDb - actor.loudnessDb;

/** How much more the learner stresses each word than the actor does, where 1 is just noticed. */
function excessStress(words: SharedWord[]): number[] {
  const [usualStretch, usualGain] = [median(words, stretchOf)!, median(words, gainOf)!];
  return words.map((word) => {
    const { user, actor } = word;
    if ([user, actor].some(isLoudWithoutPitch)) return 0;
    // The end of a phrase draws a word out, and may lift it, without stressing it.
    if ([user, actor].some((said) => endsPhrase(said) && rises(said))) return 0;
    const cues = [
      (heightOf(user) - heightOf(actor)) / HALF_STRESS.semitones,
      endsPhrase(user) === endsPhrase(actor) ? (stretchOf(word) - usualStretch) / HALF_STRESS.doublings : 0,
      (gainOf(word) - usualGain) / HALF_STRESS.decibels,
    ];
    return sumBy(cues, (cue) => clamp(cue / 2, -MOST_FROM_ONE_CUE, MOST_FROM_ONE_CUE));
  });
}

/** How much higher even the low part of the learner's word is than the actor's. */
const baseRiseOf = ({ user, actor }: SharedWord): number =>
  (quantile(user.pitch, 0.25) ?? 0) - (quantile(actor.pitch, 0.25) ?? 0);

/** The words that one speaker stresses, and the other makes lower, shorter and softer. */
export function stressFaults(words: SharedWord[]): Fault[] {
  const pitched = words.filter(({ user, actor }) => user.pitch.length > 0 && actor.pitch.length > 0);
  if (pitched.length < LEAST_WORDS) return [];
  const suspects = excessStress(words)
    .map((excess, index) => ({ ...words[index], excess }))
    .filter(
      ({ excess, user, actor }) =>
        Math.abs(excess) > MOST_FROM_ONE_CUE && isStressed(excess > 0 ? user : actor),
    );

  return suspects.map(({ at, excess }) => {
    // Between two vowels a stress spills into the next word's window. It is on the word that is high throughout.
    const rivals = suspects.filter((other) => Math.abs(other.at - at) <= 1 && other.excess * excess > 0);
    const stressed = maxBy(rivals, (rival) => Math.sign(excess) * baseRiseOf(rival))!;
    return {
      tip: { kind: 'stress', at: stressed.at, needs: excess > 0 ? 'less' : 'more' },
      audibility: Math.abs(excess),
    };
  });
}

/** For a line with no actor: the weak little words that are long, and higher and louder than those beside them. */
export function littleWordFaults(words: DeliveredWord[]): Fault[] {
  return words.flatMap(({ text, mark, expected, user }, at): Fault[] => {
    const isLittle = expected === 0 && LITTLE_WORDS.has(text.toLowerCase());
    // Last in its clause, it has its full form: "Yes, I am."
    if (!isLittle || !user || !isStressed(user) || mark || !words[at + 1]?.user) return [];
    const neighbours = [words[at - 1], words[at + 1]].flatMap((word) => word?.user ?? []);
    if (neighbours.some(({ loudnessDb }) => loudnessDb > user.loudnessDb)) return [];
    const audibility = Math.min(
      (heightOf(user) - max(neighbours, heightOf)!) / STRESSED_LITTLE_WORD.semitones,
      user.lengthMs / STRESSED_LITTLE_WORD.lengthMs,
    );
    return [{ tip: { kind: 'stress', at, needs: 'less' }, audibility }];
  });
}
