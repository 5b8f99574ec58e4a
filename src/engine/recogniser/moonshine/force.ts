import { sum } from 'es-toolkit';

import type { Decoding } from './decoding';
import { tokenise } from './vocabulary';

/** The log-probability of each word, spelled so and ending there, given the words before it. */
export async function force(decoding: Decoding, spellings: string[]): Promise<number[]> {
  const tokensOfWords = spellings.map(tokenise);
  const predictions = await decoding.predict(tokensOfWords.flat());
  let start = 0;
  return tokensOfWords.map((tokens) => {
    const spelled = sum(tokens.map((token, at) => predictions[start + at].logProbability(token)));
    start += tokens.length;
    return spelled + predictions[start].wordEnds;
  });
}
