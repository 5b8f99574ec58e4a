import { isEqual } from 'es-toolkit';

import type { Delivery } from '../../types/delivery';
import type { Score, StressPoint, WordResult } from '../../types/scoring';
import { adviseOnDelivery, adviseOnWord, markLetters, type Advice, type MarkedText } from '../coaching';
import { matchStress } from '../scoring/stressMatch';
import { findWrittenWords } from '../wording/writtenWords';

/** One word of a line as it is shown, with all that a take found about it. */
export interface LineWord {
  text: string;
  /** Which written word it is. Null for an extra, and where the line has been edited since the take. */
  position: number | null;
  letters: MarkedText;
  advice: Advice[];
  result: WordResult | null;
  /** `unmatched` is the row whose dot costs points. */
  stress: (StressPoint & { unmatched: keyof StressPoint | null }) | null;
  melody: Delivery['melody'][number] | null;
}

/** A word of a scored take. */
export type ScoredWord = LineWord & { result: WordResult };

/** A word before any take. */
export function plainWord(text: string, position: number): LineWord {
  const letters = markLetters(text, null);
  return { text, position, letters, advice: [], result: null, stress: null, melody: null };
}

/** Whether a score is of the words that a line has now. */
export function isScoreOf(line: string, { words }: Score): boolean {
  return isEqual(
    findWrittenWords(line).map(({ text }) => text),
    words.flatMap(({ expected }) => expected ?? []),
  );
}

/** A take's words in order, extras included, each with its dots, melody and advice. */
export function scoredWords(line: string, score: Score): ScoredWord[] {
  const current = isScoreOf(line, score);
  const match = matchStress(score.stress.points);
  let written = 0;

  return score.words.map((result) => {
    const text = result.expected ?? result.heard ?? '';
    const said = { text, result, letters: markLetters(text, result), advice: adviseOnWord(result) };
    if (result.status === 'extra') return { ...said, position: null, stress: null, melody: null };
    const at = written++;
    const tips = score.delivery?.tips.filter((tip) => tip.at === at) ?? [];
    return {
      ...said,
      position: current ? at : null,
      advice: [...said.advice, ...tips.map((tip) => adviseOnDelivery(tip, score))],
      stress: { ...score.stress.points[at], unmatched: match?.unmatched.includes(at) ? match.row : null },
      melody: score.delivery?.melody[at] ?? null,
    };
  });
}
