import nlp from 'compromise/two';

import { plainSpelling, type Wording } from '../wording';
import { punctuationAfter } from './punctuation';

/** A written word, as the part-of-speech tagger saw it in its sentence. */
export interface TaggedWord {
  /** In lower case, plainly spelled. */
  word: string;
  tags: Set<string>;
  /** Punctuation or the line's end follows it. */
  endsClause: boolean;
  inQuestion: boolean;
}

/** The tags of each of the tagger's terms, with where it starts in the sentence. */
function tagTerms(sentence: string): { start: number; tags?: Set<string> }[] {
  let position = 0;
  return nlp(sentence)
    .termList()
    .flatMap(({ pre, text, post, tags }) => {
      const start = position + pre.length;
      position = start + text.length + post.length;
      // The second half of a contraction is a term with no text.
      return text === '' ? [] : { start, tags };
    });
}

/** Tags each written word of a line. A contraction has the tags of its first half. */
export function tagWords(wording: Wording): TaggedWord[] {
  const { words } = wording;
  const spellings = words.map((word) => plainSpelling(word.text));
  const isShouted = !spellings.some((word) => /[a-z]/.test(word));
  const marks = punctuationAfter(wording);
  // The tagger splits words its own way, so it gets a copy of the line in which each word's place is known.
  const pieces = spellings.map((word, index) => `${isShouted ? word.toLowerCase() : word}${marks[index]} `);
  const terms = tagTerms(pieces.join(''));

  let end = 0;
  return pieces.map((piece, index) => {
    const start = end;
    end += piece.length;
    return {
      word: spellings[index].toLowerCase(),
      tags: terms.find((term) => term.start >= start && term.start < end)?.tags ?? new Set(),
      endsClause: marks[index] !== '' || index === words.length - 1,
      inQuestion: marks.slice(index).find((mark) => /[.!?]/.test(mark)) === '?',
    };
  });
}
