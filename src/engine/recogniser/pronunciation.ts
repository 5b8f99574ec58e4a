import { sumBy } from 'es-toolkit';

import { withoutStress } from '../../features/phones';
import type { HeardWord } from '../../features/scoring/types';
import type { WrongSound } from '../../types/sounds';
import type { Analysis } from './analysis';
import { oddsOf } from './evidence/rivals';
import { examineSounds, type SoundEvidence, type SuspectSound } from './evidence/sounds';
import { wordFeatures } from './evidence/words';
import { ask, type Judges } from './judges/judge';
import { sigmoid } from './maths';
import type { SaidWord } from './presence';

/** In a word that is surely wrong somewhere, a sound is named on this much less evidence, as log-odds. */
const NAMING_ALLOWANCE = 4;
/** The judge knows which faults are common, but none is told unless the audio also favours it, by this many nats. */
const LEAST_ODDS = 0.5;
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

/** A word said alone is misheard more often, so there an unusual fault has to overcome its prior twice. */
function marginOf(suspect: SuspectSound): number {
  return oddsOf(suspect) - LEAST_ODDS + suspect.features.isAlone * Math.log(suspect.edit.prior);
}

function toWrongSound({ edit: { at, expected, heard }, certainty }: SuspectSound): WrongSound[] {
  if (!expected) return heard ? [{ kind: 'added', at, expected: null, heard: withoutStress(heard) }] : [];
  if (certainty < LEAST_CERTAINTY) return [{ kind: 'unclear', at, expected, heard: null }];
  if (!heard) return [{ kind: 'dropped', at, expected, heard: null }];
  return [{ kind: 'swapped', at, expected, heard: withoutStress(heard) }];
}

/** Judges one word of the line. A wrong sound brings its confidence below a half. */
export function judgePronunciation(
  { text, dictated }: SaidWord,
  { suspects, dictatedContrast, features }: SoundEvidence,
  { isWrongSound, isWellSaid }: Judges,
): Verdict {
  const ranked = suspects
    .map((suspect) => ({
      ...suspect,
      logOdds: Math.min(ask(isWrongSound, suspect.features), marginOf(suspect)),
    }))
    .sort((a, b) => b.logOdds - a.logOdds);
  const surest = ranked.at(0);
  const wellSaid = sigmoid(ask(isWellSaid, features));
  const confidence = surest && surest.logOdds > 0 ? wellSaid / (1 + wellSaid) : wellSaid;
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
  const named = ranked.filter(
    ({ logOdds, phones }) => logOdds > -NAMING_ALLOWANCE && phones === surest?.phones,
  );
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
