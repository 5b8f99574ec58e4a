import type { Stress, StressResult } from '../../types/scoring';
import type { Wording } from '../wording/types';

/** The upper row of dots: one for each written word. */
export interface ExpectedStress {
  source: StressResult['source'];
  pattern: Stress[];
}

/** The actor's pattern where there is one that fits the line, and otherwise the typical one. */
export async function expectedStress(
  wording: Wording,
  actorStress: Stress[] | null,
): Promise<ExpectedStress> {
  if (actorStress?.length === wording.words.length) return { source: 'actor', pattern: actorStress };
  // The part-of-speech tagger is slow to set up, and a film's lines seldom need it.
  const { typicalStress } = await import('./typicalStress');
  return { source: 'typical', pattern: typicalStress(wording) };
}
