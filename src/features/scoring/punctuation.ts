import type { Wording } from '../wording';

/** The mark that follows each written word, or '' for none. A dash or an ellipsis counts as a comma. */
export function punctuationAfter({ text, words }: Wording): string[] {
  return words.map(({ end }, index) => {
    const gap = text.slice(end, words[index + 1]?.start);
    return /[.,;:!?]/.exec(gap)?.[0] ?? (/[…–—-]/.test(gap) ? ',' : '');
  });
}
