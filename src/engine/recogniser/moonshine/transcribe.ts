import type { Decoding } from './decoding';
import { END_TOKEN, lettersOf, TOKEN_KINDS, TokenKind } from './vocabulary';

const MOST_TOKENS_A_SECOND = 7;
const LONGEST_LOOP = 12;

/** One word of what Moonshine heard with no knowledge of the line. */
export interface DictatedWord {
  text: string;
  logProbability: number;
}

/** How many tokens at the end only repeat the ones before, once the decoder is plainly stuck. */
function loopLength(tokens: number[]): number {
  for (let period = 1; period <= LONGEST_LOOP; period++) {
    const repeated = period * (period < 3 ? 4 : 2);
    const start = tokens.length - repeated;
    if (start >= period && tokens.slice(start).every((token, at) => token === tokens[start + at - period])) {
      return repeated;
    }
  }
  return 0;
}

/** Takes dictation: the likeliest token at each step, gathered into lower-case words. */
export async function transcribe(decoding: Decoding, seconds: number): Promise<DictatedWord[]> {
  const tokens: number[] = [];
  let predictions = await decoding.predict(tokens);
  while (tokens.length < seconds * MOST_TOKENS_A_SECOND + 4) {
    const { best } = predictions[tokens.length];
    if (best === END_TOKEN) break;
    tokens.push(best);
    const looped = loopLength(tokens);
    tokens.length -= looped;
    if (looped > 0) break;
    predictions = await decoding.predict(tokens);
  }

  const words: DictatedWord[] = [];
  tokens.forEach((token, at) => {
    if (TOKEN_KINDS[token] === TokenKind.Punctuation) return;
    const followsLetters = at > 0 && TOKEN_KINDS[tokens[at - 1]] !== TokenKind.Punctuation;
    if (TOKEN_KINDS[token] === TokenKind.WordStart || !followsLetters) {
      words.push({ text: '', logProbability: 0 });
    }
    const word = words[words.length - 1];
    word.text += lettersOf(token);
    word.logProbability += predictions[at].logProbability(token);
  });
  return words
    .map((word) => ({ ...word, text: word.text.replace(/^'+|'+$/g, '') }))
    .filter((word) => word.text !== '');
}
