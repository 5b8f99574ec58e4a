import type { Score, StressPoint, WordResult } from '../../types/scoring';

/** A word's result beside its stress dots. Extras have neither dots nor a position in the line. */
export interface WordColumn {
  word: WordResult;
  text: string;
  written: { position: number; stress: StressPoint } | null;
}

/** Pairs each word with its dots. */
export function wordColumns({ words, stress }: Score): WordColumn[] {
  let position = -1;
  return words.map((word) => ({
    word,
    text: word.expected ?? word.heard ?? '',
    written: word.status === 'extra' ? null : { position: ++position, stress: stress.points[position] },
  }));
}
