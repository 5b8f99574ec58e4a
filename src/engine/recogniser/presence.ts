import type { Wording } from '../../features/wording/types';
import type { Gap } from './evidence/gaps';
import {
  type Examination,
  examine,
  type ExpectedWord,
  type WordEvidence,
  wordFeatures,
} from './evidence/words';
import { ask, type Judges } from './judges/judge';
import type { Analysis } from './analysis';
import { sigmoid } from './maths';
import { chooseReadings } from './readings';

/** The whole line, in the readings that were spoken, held against the take. */
export async function examineLine(analysis: Analysis, wording: Wording): Promise<WordEvidence[]> {
  const words = chooseReadings(analysis, wording);
  const priors = await analysis.languagePriors(words.map(({ spelling }) => spelling));
  const expected = words.map((word, at) => ({ ...word, prior: priors[at] }));
  return (await examine(analysis, expected, false)).words;
}

/** Examines the line afresh without the words that were left out. */
export function dropMissing(
  analysis: Analysis,
  line: WordEvidence[],
  { isMissing }: Pick<Judges, 'isMissing'>,
): Promise<Examination> {
  const features = wordFeatures(analysis, line);
  // A take of one word that is this line at all cannot lack it.
  const said = line.filter((_, at) => line.length === 1 || ask(isMissing, features[at]) <= 0);
  return examine(analysis, said, true);
}

/** A word of the take. An extra has the chance that it was said. */
export interface SaidWord extends WordEvidence {
  extraChance?: number;
}

/** Examines the line afresh with the words that were added to it. */
export async function addExtras(
  analysis: Analysis,
  said: WordEvidence[],
  gaps: Gap[],
  { isExtra }: Pick<Judges, 'isExtra'>,
): Promise<SaidWord[]> {
  const words = gaps.flatMap((gap, at): ExpectedWord[] => {
    const extraChance = sigmoid(ask(isExtra, gap.features));
    const extras = (extraChance > 0.5 ? gap.words : []).map((text) => {
      const sounds = analysis.dictionary.soundsOf(text);
      return { text, spelling: text, sounds, isName: false, written: null, prior: 0, extraChance };
    });
    return [...extras, ...said.slice(at, at + 1)];
  });
  return words.length === said.length ? said : (await examine(analysis, words, true)).words;
}
