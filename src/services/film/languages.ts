/** The languages that films are usually dubbed in, with their ISO 639-2 codes and QuickTime's numbers. */
const CODES: Record<string, (string | number)[]> = {
  English: ['eng', 0],
  Korean: ['kor', 23],
  Japanese: ['jpn', 11],
  Chinese: ['zho', 'chi', 19, 33],
  French: ['fra', 'fre', 1],
  German: ['deu', 'ger', 2],
  Italian: ['ita', 3],
  Spanish: ['spa', 6],
  Portuguese: ['por', 8],
  Russian: ['rus', 32],
};

/** Undetermined, and "several languages". */
const UNTAGGED: (string | number)[] = ['und', 'mul'];

/** A track's language in words, or null when it is not tagged. Hermes has no `Intl.DisplayNames`. */
export function languageName(code: string | number): string | null {
  if (UNTAGGED.includes(code)) return null;
  return Object.keys(CODES).find((name) => CODES[name].includes(code)) ?? 'Another language';
}
