import { clamp } from 'es-toolkit';

import type { Analysis } from '../../../src/engine/recogniser/analysis';
import { examineGaps } from '../../../src/engine/recogniser/evidence/gaps';
import { lineFeatures } from '../../../src/engine/recogniser/evidence/line';
import type { SuspectSound } from '../../../src/engine/recogniser/evidence/sounds';
import { examine, type WordEvidence, wordFeatures } from '../../../src/engine/recogniser/evidence/words';
import type { Features, Question } from '../../../src/engine/recogniser/judges/judge';
import { examineLine } from '../../../src/engine/recogniser/presence';
import { examinePronunciation } from '../../../src/engine/recogniser/pronunciation';
import type { Wording } from '../../../src/features/wording/types';
import type { Trial, TrialWord } from './trials';

/** Takes one thing to judge, at a word or gap of the trial's line, and the right answer from 0 to 1. */
export type AddExample = (question: Question, features: Features, answer: number, at: number) => void;

/** How well a word was said, from 0 to 1. */
function qualityOf({ clip: { ratings } }: Trial, { source, isReplaced }: TrialWord): number {
  if (source === null || isReplaced) return 0;
  if (!ratings) return 1;
  // A rating is the median of five, so a 10 hides more dissent the worse its take was rated.
  const agreement = (1 - 0.05 * Math.max(0, 9 - ratings.accuracy)) * (ratings.faults[source] ? 1 : 0.9);
  // Experts seldom use their scale below 3.
  return clamp((ratings.wordAccuracy[source] - 3) / 7, 0, 1) * agreement;
}

/** Whether each suspect really was wrong, or null where that is not known. */
function labelSuspects(
  { clip, kind }: Trial,
  { source, misreading }: TrialWord,
  suspects: SuspectSound[],
): (boolean | null)[] {
  if (misreading) {
    const { at, expected } = misreading.edit;
    const isTrue = suspects.map(({ edit }) => edit.at === at && edit.expected === expected);
    return isTrue.includes(true) ? isTrue : [];
  }
  const faults = clip.ratings ? clip.ratings.faults[source ?? 0] : [];
  if (kind !== 'own' || !faults) return [];
  // Experts mark only the worst of a bad word's sounds.
  return suspects.map(
    ({ edit }) => faults.length > 0 && (faults.some(({ expected }) => expected === edit.expected) || null),
  );
}

/** Takes a trial through the recogniser's steps, with the truth in the place of each judge's answer. */
export async function drawExamples(
  trial: Trial,
  wording: Wording,
  analysis: Analysis,
  add: AddExample,
): Promise<void> {
  const { kind, words, extraAt } = trial;
  const placeOf = ({ written }: WordEvidence): number => written ?? 0;
  // An altered trial repeats its clip's own, so only the words near the fault teach anything new.
  const isNew = (at: number): boolean =>
    kind === 'own' ||
    [at, at + 1].includes(extraAt ?? -1) ||
    words
      .slice(Math.max(0, at - 1), at + 2)
      .some((word) => word.source === null || word.isReplaced || word.misreading);

  const line = await examineLine(analysis, wording);
  add('isThisLine', await lineFeatures(analysis, line), Number(kind !== 'wrong'), 0);
  if (kind === 'wrong') return;
  wordFeatures(analysis, line).forEach((features, index) => {
    const at = placeOf(line[index]);
    if (isNew(at)) add('isMissing', features, Number(words[at].source === null), at);
  });

  const said = await examine(
    analysis,
    line.filter((word) => words[placeOf(word)].source !== null),
    true,
  );
  const faultyGap =
    extraAt === undefined ? null : said.words.filter((word) => placeOf(word) < extraAt).length;
  examineGaps(analysis, said).forEach((gap, index) => {
    const at = said.words.at(index)?.written ?? words.length - 1;
    // Where an "a" is not taken for an added vowel, it is as well called an extra.
    if (gap.words.length > 0 && isNew(at) && kind !== 'vowel')
      add('isExtra', gap.features, Number(index === faultyGap), index);
  });

  if (kind === 'extra' || kind === 'missing') return;
  examinePronunciation(analysis, said.words).forEach(({ features, suspects }, index) => {
    const at = placeOf(said.words[index]);
    if (isNew(at) && kind !== 'misread' && kind !== 'vowel')
      add('isWellSaid', features, qualityOf(trial, words[at]), at);
    labelSuspects(trial, words[at], suspects).forEach((isWrong, nth) => {
      if (isWrong !== null) add('isWrongSound', suspects[nth].features, Number(isWrong), at);
    });
  });
}
