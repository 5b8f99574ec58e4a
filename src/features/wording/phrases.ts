/** Ways to say something, most usual first; each is lower-case words with spaces between. */
export type Phrases = string[];

/** Bounds the recogniser's work on a word such as "555-0199-2368". */
const MOST_PHRASES = 24;

/** Drops repeats, and the rarest phrases of a long list. */
export function distinct(phrases: Phrases): Phrases {
  return [...new Set(phrases)].slice(0, MOST_PHRASES);
}

/** Every way to say the parts one after another. An empty phrase makes its part optional. */
export function inSequence(...parts: Phrases[]): Phrases {
  return parts.reduce(
    (heads, tails) => {
      // Ranked by both halves, so that cutting the list never leaves only one way to say the head.
      const ranked = heads.flatMap((head, headRank) =>
        tails.map((tail, tailRank) => ({ phrase: `${head} ${tail}`.trim(), rank: headRank + tailRank })),
      );
      return distinct(ranked.sort((a, b) => a.rank - b.rank).map(({ phrase }) => phrase));
    },
    [''],
  );
}

/** Makes a look-up from a table whose values are phrases separated by commas. */
export function phraseTable(table: Record<string, string>): (key: string) => Phrases {
  const entries = new Map(Object.entries(table));
  return (key) => entries.get(key)?.split(', ') ?? [];
}

/** A word said letter by letter. */
export function spelledOut(word: string): string {
  return [...word.replace(/[^a-z]/g, '')].join(' ');
}
