import { maxBy } from 'es-toolkit';

import type { Wording } from '../../features/wording/types';
import type { Gap } from './evidence/gaps';
import type { SuspectedSwap } from './evidence/rivals';
import {
  type Examination,
  examine,
  type ExpectedWord,
  type WordEvidence,
  wordFeatures,
} from './evidence/words';
import { ask, type Judges } from './judges/judge';
import type { Listening } from './listening';
import { sigmoid } from './maths';
import { chooseReadings } from './readings';

/** The whole line, in the readings that were spoken, held against the take. */
export async function examineLine(listening: Listening, wording: Wording): Promise<WordEvidence[]> {
  const words = chooseReadings(listening, wording);
  const priors = await listening.expect(words.map(({ spelling }) => spelling));
  const expected = words.map((word, at) => ({ ...word, prior: priors[at] }));
  return (await examine(listening, expected, false)).words;
}

/** Examines the line afresh without the words that were left out. */
export function dropMissing(
  listening: Listening,
  line: WordEvidence[],
  { isMissing }: Pick<Judges, 'isMissing'>,
): Promise<Examination> {
  const features = wordFeatures(listening, line);
  const said = line.filter((_, at) => ask(isMissing, features[at]) <= 0);
  return examine(listening, said, true);
}

/** A word of the take. An extra has the chance that it was said. */
export interface SaidWord extends WordEvidence {
  extraChance?: number;
}

/** Examines the line afresh with the words that were added to it. */
export async function addExtras(
  listening: Listening,
  said: WordEvidence[],
  gaps: Gap[],
  { isExtra }: Pick<Judges, 'isExtra'>,
): Promise<SaidWord[]> {
  const words = gaps.flatMap((gap, at): ExpectedWord[] => {
    const extraChance = sigmoid(ask(isExtra, gap.features));
    const extras = (extraChance > 0.5 ? gap.words : []).map((text) => {
      const sounds = listening.dictionary.soundsOf(text);
      return { text, spelling: text, sounds, isName: false, written: null, prior: 0, extraChance };
    });
    return [...extras, ...said.slice(at, at + 1)];
  });
  return words.length === said.length ? said : (await examine(listening, words, true)).words;
}

/** How one word was said. */
export interface Verdict {
  confidence: number;
  swap: SuspectedSwap | null;
}

/** Judges each word's pronunciation. A caught swap brings its confidence below a half. */
export function judgePronunciation(
  listening: Listening,
  words: SaidWord[],
  swaps: SuspectedSwap[],
  { isSwapped, isWellSaid }: Pick<Judges, 'isSwapped' | 'isWellSaid'>,
): Verdict[] {
  const caught = swaps
    .map((swap) => ({ swap, logOdds: ask(isSwapped, swap.features) - (swap.rule.caution ?? 0) }))
    .filter(({ logOdds }) => logOdds > 0);
  return wordFeatures(listening, words).map((features, at) => {
    const confidence = words[at].extraChance ?? sigmoid(ask(isWellSaid, features));
    const likeliest = maxBy(
      caught.filter(({ swap }) => swap.at === at),
      ({ logOdds }) => logOdds,
    );
    if (!likeliest) return { confidence, swap: null };
    return { confidence: Math.min(confidence, sigmoid(-likeliest.logOdds)), swap: likeliest.swap };
  });
}
