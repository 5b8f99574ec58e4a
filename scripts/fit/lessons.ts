import { clamp } from 'es-toolkit';

import { examineGaps } from '../../src/engine/recogniser/evidence/gaps';
import { lineFeatures } from '../../src/engine/recogniser/evidence/line';
import { examineRivals } from '../../src/engine/recogniser/evidence/rivals';
import { type WordEvidence, wordFeatures } from '../../src/engine/recogniser/evidence/words';
import type { Features, Judges, Question } from '../../src/engine/recogniser/judges/judge';
import type { Listening } from '../../src/engine/recogniser/listening';
import { addExtras, dropMissing, examineLine } from '../../src/engine/recogniser/verdicts';
import type { Wording } from '../../src/features/wording/types';
import type { Clip } from './clips';
import type { Trial } from './trials';

/** One thing to judge, and the right answer from 0 to 1. */
export interface Lesson {
  question: Question;
  features: Features;
  answer: number;
  /** How far a yes can be trusted, from 0 to 1. */
  certainty: number;
  fold: number;
  /** Whose speech, and in what kind of trial: "learner own", "synthetic swap". */
  group: string;
  /** The trial, and the written word or gap in it. */
  trial: string;
  at: number;
}

type Teach = (question: Question, features: Features, answer: number, at: number, certainty?: number) => void;

/** A word's rating is the median of five, so a 10 hides more dissent the worse its take was rated. */
const certaintyOf = ({ accuracy }: Clip): number => 1 - 0.03 * Math.max(0, 8 - accuracy);

const isAltered = ({ at, count }: Trial, written: number): boolean => written >= at && written < at + count;

/** A written word's rating from 0 to 10. The words that a trial put in were not said at all. */
function ratingOf(trial: Trial, written: number): number {
  if (isAltered(trial, written)) return 0;
  const shift = written < trial.at ? 0 : trial.clip.words.length - trial.words.length;
  return trial.clip.wordAccuracy[written + shift];
}

function teachMissing(trial: Trial, features: Features[], line: WordEvidence[], teach: Teach): void {
  if (trial.kind === 'wrong') return;
  line.forEach(({ written }, at) => {
    const isFault = isAltered(trial, written ?? 0);
    // An altered trial repeats its clip's own, so only the words near the fault teach anything new.
    const isNew = trial.kind === 'own' || isFault || Math.abs(at - trial.at) <= 1;
    if (isNew) teach('isMissing', features[at], Number(isFault && trial.kind === 'missing'), written ?? 0);
  });
}

function teachExtras(trial: Trial, gaps: Features[], said: WordEvidence[], teach: Teach): void {
  if (trial.kind === 'wrong') return;
  const faultyGap = said.filter(({ written }) => (written ?? 0) < trial.at).length;
  gaps.forEach((features, at) => {
    const isNew = trial.kind === 'own' || Math.abs(at - faultyGap) <= 1;
    if (isNew) teach('isExtra', features, Number(trial.kind === 'extra' && at === faultyGap), at);
  });
}

async function teachPronunciation(
  trial: Trial,
  listening: Listening,
  words: WordEvidence[],
  teach: Teach,
): Promise<void> {
  if (!['own', 'replaced', 'swap'].includes(trial.kind)) return;
  wordFeatures(listening, words).forEach((features, at) => {
    const { written } = words[at];
    if (written === null || (trial.kind === 'swap' && isAltered(trial, written))) return;
    // Experts seldom use the scale below 3. A good word beside a fault must still come out good.
    const isNew = trial.kind === 'own' || Math.abs(written - trial.at) <= 1;
    const answer = clamp((ratingOf(trial, written) - 3) / 7, 0, 1);
    if (isNew) teach('isWellSaid', features, answer, written, certaintyOf(trial.clip));
  });
  if (trial.kind === 'replaced') return;
  const isOwnLine = trial.kind === 'own' || trial.clip.swap !== undefined;
  for (const { at, rule, features } of await examineRivals(listening, words)) {
    const written = words[at].written ?? 0;
    if (isAltered(trial, written)) teach('isSwapped', features, Number(rule.hint === trial.hint), written);
    else if (isOwnLine && ratingOf(trial, written) === 10) teach('isSwapped', features, 0, written);
  }
}

/**
 * Takes a trial through the recogniser's steps as far as the judges fitted so far allow,
 * and gives the lessons for the judges that come next.
 */
export async function drawLessons(
  trial: Trial,
  wording: Wording,
  listening: Listening,
  judges: Partial<Judges>,
): Promise<Lesson[]> {
  const { clip, kind } = trial;
  const lessons: Lesson[] = [];
  const group = `${clip.variant ?? clip.source} ${kind}`;
  const teach: Teach = (question, features, answer, at, certainty = 1) =>
    lessons.push({
      question,
      features,
      answer,
      certainty,
      fold: clip.fold,
      group,
      trial: `${clip.id} ${kind}`,
      at,
    });

  const { isMissing, isExtra } = judges;
  const line = await examineLine(listening, wording);
  if (!isMissing) {
    teachMissing(trial, wordFeatures(listening, line), line, teach);
    return lessons;
  }
  const said = await dropMissing(listening, line, { isMissing });
  const gaps = examineGaps(listening, said);
  if (!isExtra) {
    teach('isThisLine', lineFeatures(listening, line, said.words), Number(kind !== 'wrong'), 0);
    teachExtras(
      trial,
      gaps.map(({ features }) => features),
      said.words,
      teach,
    );
  } else if (kind !== 'wrong') {
    await teachPronunciation(
      trial,
      listening,
      await addExtras(listening, said.words, gaps, { isExtra }),
      teach,
    );
  }
  return lessons;
}
