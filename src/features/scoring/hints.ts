import type { HeardWord } from './types';

/** The hint for a word in whose place something else was said. */
export function hintForOtherWords(expected: string, heard: string): string {
  return `${expected} sounded like ${heard}`;
}

/** The hint for a word that was said doubtfully, from the weakest of its heard words. */
export function hintForDoubt(expected: string, { soundedLike, swap }: HeardWord): string {
  if (swap)
    return soundedLike ? `${expected} sounded close to ${soundedLike}: ${swap}` : `${expected}: ${swap}`;
  return soundedLike ? hintForOtherWords(expected, soundedLike) : `${expected} was unclear`;
}
