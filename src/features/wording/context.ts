import { expandBeforeFullStop, expandUnit } from './abbreviations';
import { currencyNames } from './money';
import { readAmount, readOrdinal } from './numbers';
import { readRomanNumeral } from './numerals';
import { distinct, inSequence, type Phrases } from './phrases';
import { readSpelling } from './spelling';

/** A plainly spelled word and what stands around it. A missing neighbour is empty. */
export interface WordInContext {
  word: string;
  previous: string;
  next: string;
  hasFullStop: boolean;
  capitalsMatter: boolean;
}

const SCALE = /^(?:hundred|thousand|grand|[a-z]+illion)$/i;
const SUM = /^([$£€¥₩])(\d[\d,]*(?:\.\d+)?)$/;
const DAY = /^([12]?\d|3[01])(?:st|nd|rd|th)?$/i;
const MONTH =
  /^(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|(?:sept|nov|dec)(?:ember)?|oct(?:ober)?)$/i;

/** Readings that the neighbours make likelier than the word's own. */
function likelierReadings({ word, previous, next, hasFullStop }: WordInContext): Phrases {
  const lower = word.toLowerCase();
  // The currency of "$2 million" is said after the second word.
  const [, , amount] = SUM.exec(word) ?? [];
  if (amount && SCALE.test(next)) return readAmount(amount);
  const [, symbol] = SUM.exec(previous) ?? [];
  if (symbol && SCALE.test(word)) return inSequence([lower], currencyNames(symbol));

  const [, day] = DAY.exec(word) ?? [];
  if (day && MONTH.test(previous)) return inSequence(['', 'the'], readOrdinal(day));
  if (lower === 'no' && hasFullStop && /^\d/.test(next)) return ['number'];
  if (lower === 'st' && !/^[A-Z]/.test(next)) return ['street'];
  if (/\d$/.test(previous)) return word === '1/2' ? ['and a half'] : expandUnit(lower);
  return /^[IVX]{2,}$/.test(word) ? readRomanNumeral(word) : [];
}

/** Readings that the neighbours make possible. */
function rarerReadings({ word, previous, next, hasFullStop, capitalsMatter }: WordInContext): Phrases {
  const [, day] = DAY.exec(word) ?? [];
  if (day && MONTH.test(next)) return inSequence(['', 'the'], readOrdinal(day), ['of', '']);
  if (SCALE.test(next) && /^(?:one|1|a)$/i.test(word)) return ['a', 'one'];
  const followsName = capitalsMatter && /^[A-Z][a-z]/.test(previous);
  if (followsName && (/^[VX]$/.test(word) || (word === 'I' && (hasFullStop || previous === 'War')))) {
    return readRomanNumeral(word);
  }
  return hasFullStop ? expandBeforeFullStop(word.toLowerCase()) : [];
}

/** The ways to say one written word where it stands, most usual first. */
export function readInContext(place: WordInContext): Phrases {
  return distinct([
    ...likelierReadings(place),
    ...readSpelling(place.word, place.capitalsMatter),
    ...rarerReadings(place),
  ]);
}
