import type { Decoding } from './decoding';
import { END_TOKEN, lettersOf, TOKEN_KINDS, tokenise, TokenKind } from './vocabulary';

const MOST_TOKENS_A_SECOND = 7;
const LONGEST_LOOP = 12;
const LOOK_AHEAD = 5;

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

/** The likeliest token at each step. */
async function decodeGreedily(decoding: Decoding, seconds: number, draft: number[]): Promise<number[]> {
  const tokens: number[] = [];
  let drafted = 0;
  let predictions = await decoding.predict(tokens);
  while (tokens.length < seconds * MOST_TOKENS_A_SECOND + 4) {
    const { best } = predictions[tokens.length];
    if (best === END_TOKEN) break;
    tokens.push(best);
    const looped = loopLength(tokens);
    tokens.length -= looped;
    if (looped > 0) break;
    const next = draft.indexOf(best, drafted) + 1;
    drafted = Math.max(drafted, next);
    predictions = await decoding.predict(tokens, next > 0 ? draft.slice(next, next + LOOK_AHEAD) : []);
  }
  return tokens;
}

/** Takes dictation, as lower-case words. It is quicker for a `guess` at the text, but is not steered by it. */
export async function transcribe(
  decoding: Decoding,
  seconds: number,
  guess: string,
): Promise<DictatedWord[]> {
  const tokens = await decodeGreedily(decoding, seconds, tokenise(guess.replace(/\w$/, '$&.')));
  const predictions = await decoding.predict(tokens);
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
