import type { DictatedWord } from './moonshine';
import type { PhoneScores } from './phones/phoneScores';
import type { Dictionary } from './sounds/dictionary';

/** Gives the log-probability of each word of a text, given the words before it. */
export type WeighText = (spellings: string[]) => Promise<number[]>;

/** All that the models can tell of one take, before its line is known. */
export interface Listening {
  dictated: DictatedWord[];
  phones: PhoneScores;
  /** Weighs a text against the take. */
  weigh: WeighText;
  /** Weighs a text against silence, which tells how much of its weight comes from the words alone. */
  expect: WeighText;
  dictionary: Dictionary;
}
