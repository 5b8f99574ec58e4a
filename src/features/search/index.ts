import type { LineDraft } from '../../types/library';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘ʼ`]/g;
const WORD = /[a-z\d]+|[\u1100-\u11ff]+/g;
const isKorean = (word: string): boolean => word >= '\u1100';

/** A text's words without case, accents or punctuation. Hangul is spelt letter by letter, as it is typed. */
export const plainWords = (text: string): string[] =>
  text.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '').match(WORD) ?? [];

/** An English word matches from its start. Korean is spaced too freely for that, so it matches anywhere. */
const searchTerms = (text: string): string[] =>
  plainWords(text).map((word) => (isKorean(word) ? word : ` ${word}`));

/** Gives a function that finds the lines with every word of a query, in either language and in any order. */
export function createLineSearch<Line extends LineDraft>(lines: Line[]): (query: string) => Line[] {
  let texts: string[] | undefined;
  return (query) => {
    const terms = searchTerms(query);
    if (terms.length === 0) return lines.filter(({ textEn }) => textEn.includes(query.trim()));
    const searched = (texts ??= lines.map(({ textEn, textKo }) =>
      searchTerms(`${textEn} ${textKo ?? ''}`).join(''),
    ));
    return lines.filter((_, at) => terms.every((term) => searched[at].includes(term)));
  };
}
