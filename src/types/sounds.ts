/** A phone of the CMU dictionary, without a stress digit: "TH", "IY". */
export type Phone = string;

/** One spoken word. Its vowels keep the dictionary's stress digits: ["T", "R", "EY1", "N"]. */
export interface Pronunciation {
  spelling: string;
  phones: string[];
}

/** One sound that went wrong. `at` counts the word's phones; an added sound comes before that one. */
export type WrongSound = { at: number } & (
  | { kind: 'swapped'; expected: Phone; heard: Phone }
  | { kind: 'added'; expected: null; heard: Phone }
  /** An unclear sound was not the expected one, but which it was cannot be told. */
  | { kind: 'dropped' | 'unclear'; expected: Phone; heard: null }
);

/** Why a word is mispronounced. It is stored as it is, and worded when it is shown. */
export type Finding =
  /** The surest sound is first. `word` is the spoken word at fault: "three" in "33". */
  | { kind: 'sounds'; word: Pronunciation; sounds: WrongSound[] }
  /** The result's `heard` was clearly said instead. */
  | { kind: 'other-words' }
  | { kind: 'unclear' }
  /** Format version 1 stored a sentence. */
  | { kind: 'worded'; hint: string };
