import type { Reference, Score, WordResult, WordStatus } from '../../types/scoring';
import { judgeDelivery, measureProsody } from '../delivery';
import type { Wording } from '../wording/types';
import { measureStress } from './loudness';
import { punctuationAfter } from './punctuation';
import { matchStress } from './stressMatch';
import type { HeardWord, Pronounce } from './types';
import { typicalStress } from './typicalStress';
import { judgeWords } from './wordResults';

/** A line, and a recording of it with the words that were heard there. */
export interface HeardTake extends Omit<Reference, 'text'> {
  wording: Wording;
  heard: HeardWord[];
  samples: Float32Array;
}

/** Turns heard words into statuses, a percentage, stress dots and delivery tips. */
export interface Scorer {
  score(take: HeardTake): Score;
}

function overallScore(words: WordResult[]): number {
  const count = (status: WordStatus): number => words.filter((word) => word.status === status).length;
  const targetWords = words.length - count('extra');
  if (targetWords === 0) return 0;
  return Math.round(
    (100 * (count('correct') + 0.5 * count('mispronounced'))) / (targetWords + 0.5 * count('extra')),
  );
}

/** Makes the Scorer, which tells homophones by the given dictionary. */
export function createScorer(pronounce: Pronounce): Scorer {
  return {
    score({ wording, heard, samples, actor, playbackRate }) {
      const words = judgeWords(wording, heard, pronounce);
      const windows = words.filter(({ status }) => status !== 'extra').map(({ window }) => window);
      const pattern = measureStress(samples, windows);
      const actorFits = actor?.length === wording.words.length;
      const expectedRow = actorFits ? actor.map(({ stress }) => stress) : typicalStress(wording);
      const points = expectedRow.map((expected, index) => ({ expected, user: pattern[index] }));
      const marks = punctuationAfter(wording);
      const delivered = measureProsody(samples, windows).map((user, at) => ({
        text: wording.words[at].text,
        mark: marks[at],
        expected: expectedRow[at],
        user,
        actor: actorFits ? actor[at].prosody : undefined,
      }));
      return {
        overall: overallScore(words),
        words,
        stress: {
          source: actorFits ? 'actor' : 'typical',
          match: matchStress(points)?.percent ?? null,
          points,
        },
        delivery: judgeDelivery(delivered, playbackRate),
      };
    },
  };
}
