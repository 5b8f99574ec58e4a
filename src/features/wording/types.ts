/** One unit of a line: one colour, one stress dot, one count in the score. */
export interface WrittenWord {
  /** As written, without the punctuation around it: "I'll", "$5.50", "ad-lib". */
  text: string;
  /** Where it lies in the line's text; `end` is exclusive. */
  start: number;
  end: number;
}

/** One accepted way to say the written words `from` up to, but not including, `to`. */
export interface Reading {
  from: number;
  to: number;
  /** Lower-case words of letters and apostrophes: ["i", "will"], ["five", "fifty"]. */
  spoken: string[];
}

/** A line's words, and a lattice of the ways to say them. */
export interface Wording {
  text: string;
  words: WrittenWord[];
  /** Every word has at least one reading of itself alone, and the first such is the most usual. */
  readings: Reading[];
}
