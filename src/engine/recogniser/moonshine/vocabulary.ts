import tokenizer from 'llama-tokenizer-js';

/** How many scores the decoder gives at each step. The last few hundred belong to no token. */
export const VOCABULARY_SIZE = 32_768;
/** The token that opens every text. */
export const START_TOKEN = 1;
/** The token that closes every text. */
export const END_TOKEN = 2;
const FIRST_TEXT_TOKEN = 259;
const SPACE = '▁';

/** What a token does to a text. Digits are banned, so that numbers come out as the words said. */
export const TokenKind = { Continuation: 0, WordStart: 1, Punctuation: 2, Banned: 3 } as const;

function classify(token: number): number {
  const piece = tokenizer.vocabById[token];
  if (token === END_TOKEN) return TokenKind.Punctuation;
  if (token < FIRST_TEXT_TOKEN || piece === undefined || /[\d$%]|^▁+$/.test(piece)) return TokenKind.Banned;
  if (!/[A-Za-z']/.test(piece)) return TokenKind.Punctuation;
  return piece.startsWith(SPACE) ? TokenKind.WordStart : TokenKind.Continuation;
}

/** The kind of every token, by its id. */
export const TOKEN_KINDS = Uint8Array.from({ length: VOCABULARY_SIZE }, (_, token) => classify(token));

/** The tokens that spell one word. */
export function tokenise(word: string): number[] {
  return tokenizer.encode(word, false, true);
}

/** The lower-case letters and apostrophes of a token. */
export function lettersOf(token: number): string {
  return tokenizer.vocabById[token].toLowerCase().replace(/[^a-z']/g, '');
}

/** A token and its twins in other letter cases, which all sound the same. */
export function caseVariants(token: number): number[] {
  const piece = tokenizer.vocabById[token];
  const lower = piece.toLowerCase();
  const capitalised = lower.replace(/[a-z]/, (letter) => letter.toUpperCase());
  const pieces = new Set([piece, lower, capitalised, piece.toUpperCase()]);
  return [...pieces].flatMap((variant) => tokenizer.vocabByString.get(variant) ?? []);
}
