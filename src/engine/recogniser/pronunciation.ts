import { sumBy } from 'es-toolkit';

import { withoutStress } from '../../features/phones';
import type { HeardWord } from '../../features/scoring/types';
import type { WrongSound } from '../../types/sounds';
import type { Analysis } from './analysis';
import { examineSounds, type SoundEvidence, type SuspectSound } from './evidence/sounds';
import { wordFeatures } from './evidence/words';
import { ask, type Features, type Judge, type Judges } from './judges/judge';
import { sigmoid } from './maths';
import type { SaidWord } from './presence';

/** Just under the pass mark, which is about where experts rate a word with one wrong sound. */
const BEST_WITH_WRONG_SOUND = 0.49;
/** A line rated above this sounds native, and each point more adds this much doubt of a wrong vowel, in log-odds. */
const NATIVE_LIKE = { rating: 3, doubt: 0.45 };
/** In a word that is surely wrong somewhere, a sound is named on this much less evidence, as log-odds. */
const NAMING_ALLOWANCE = 5;
/** Experts agree with a third only one time in ten. */
const MOST_NAMED = 2;
/** What a sound became is said only if that is this certain. */
const LEAST_CERTAINTY = 0.6;
/** Other words were clearly said when Moonshine is this sure of them, and their phones fit this much better. */
const CLEARLY_SAID = { logProbability: -1.2, contrast: 12 };

/** How one word was said. */
export type Verdict = Pick<HeardWord, 'confidence' | 'soundedLike' | 'wrongSounds'>;

/** The evidence on each word's pronunciation, from both models. */
export function examinePronunciation(analysis: Analysis, words: SaidWord[]): SoundEvidence[] {
  const general = wordFeatures(analysis, words);
  return examineSounds(analysis, words).map((sounds, at) => ({
    ...sounds,
    features: { ...general[at], ...sounds.features },
  }));
}

/** Native accents differ most in their vowels, so in a line that sounds native an odd one is seldom a fault. */
function doubtOf({ isDictated, features }: SuspectSound): number {
  if (!features.expectedVowel || isDictated) return 0;
  return NATIVE_LIKE.doubt * Math.max(0, features.rating - NATIVE_LIKE.rating);
}

function toWrongSound({ edit: { at, expected, heard }, certainty }: SuspectSound): WrongSound[] {
  if (!expected) return heard ? [{ kind: 'added', at, expected: null, heard: withoutStress(heard) }] : [];
  if (certainty < LEAST_CERTAINTY) return [{ kind: 'unclear', at, expected, heard: null }];
  if (!heard) return [{ kind: 'dropped', at, expected, heard: null }];
  return [{ kind: 'swapped', at, expected, heard: withoutStress(heard) }];
}

/** The rating that experts would give a word, in proportion to the lowest that passes, which is a half. */
export function rateWord(features: Features, isWellSaid: Judge): number {
  const { threshold } = isWellSaid;
  return Math.min(1, sigmoid(ask(isWellSaid, features) + threshold) / sigmoid(threshold) / 2);
}

/** Judges one word of the line. A wrong sound brings its confidence below a half. */
export function judgePronunciation(
  { text, dictated }: SaidWord,
  { suspects, dictatedContrast, features }: SoundEvidence,
  { isWrongSound, isWrongSoundAlone, isWellSaid }: Judges,
  isLoneWord: boolean,
): Verdict {
  const judgeSound = (suspect: SuspectSound): number =>
    isLoneWord
      ? ask(isWrongSoundAlone, suspect.features)
      : ask(isWrongSound, suspect.features) - doubtOf(suspect);
  const ranked = suspects
    .map((suspect) => ({
      ...suspect,
      // The judge knows which faults are common, but none is told unless the audio also favours it.
      logOdds: Math.min(judgeSound(suspect), suspect.contrast),
    }))
    .sort((a, b) => b.logOdds - a.logOdds);
  const surest = ranked.at(0);
  const hasWrongSound = !!surest && surest.logOdds > 0;
  const confidence = Math.min(rateWord(features, isWellSaid), hasWrongSound ? BEST_WITH_WRONG_SOUND : 1);
  if (confidence >= 0.5) return { confidence, soundedLike: null, wrongSounds: null };

  const isClear = sumBy(dictated, (word) => word.logProbability) > CLEARLY_SAID.logProbability;
  const asDictated = dictated.map((word) => word.text).join(' ');
  if (
    isClear &&
    dictatedContrast > CLEARLY_SAID.contrast + Math.max(0, surest?.contrast ?? 0) &&
    !surest?.isDictated
  ) {
    return { confidence, soundedLike: asDictated, wrongSounds: null };
  }
  const named = ranked
    .filter(({ logOdds, phones }) => logOdds > -NAMING_ALLOWANCE && phones === surest?.phones)
    .slice(0, MOST_NAMED);
  if (named.length === 0) return { confidence, soundedLike: null, wrongSounds: null };
  return {
    confidence,
    soundedLike: isClear && named[0].isDictated ? asDictated : null,
    wrongSounds: {
      kind: 'sounds',
      word: { spelling: text, phones: named[0].phones },
      sounds: named.flatMap(toWrongSound),
    },
  };
}
