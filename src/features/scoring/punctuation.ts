import type { Wording } from '../wording/types';

/** A title or an initial, whose full stop ends nothing. */
const ABBREVIATED = /^(?:Mrs?|Ms|Dr|St|Prof|Sgt|Capt|Lt|MRS?|MS|DR|[B-HJ-Z])$/;

/** The mark that follows each written word, or '' for none. A dash or an ellipsis counts as a comma. */
export function punctuationAfter({ text, words }: Pick<Wording, 'text' | 'words'>): string[] {
  return words.map((word, index) => {
    const gap = text.slice(word.end, words[index + 1]?.start).replace(/\.{2,}|[…–—-]/g, ',');
    if (gap === '. ' && ABBREVIATED.test(word.text)) return '';
    return [...'?!.;:,'].find((mark) => gap.includes(mark)) ?? '';
  });
}
