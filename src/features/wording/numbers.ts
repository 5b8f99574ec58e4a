import { toCardinal, toOrdinal } from 'n2words/en-US';

import { distinct, inSequence, type Phrases } from './phrases';

/** Longer numbers are codes, and are only read digit by digit. */
const MOST_DIGITS_IN_A_QUANTITY = 15;

const unhyphenated = (words: string): string => words.replace(/-/g, ' ');
const cardinal = (digits: string | number): string => unhyphenated(toCardinal(digits));

/** "One hundred" is also "a hundred", and after "a" or "the" just "hundred". */
function withArticle(phrase: string): Phrases {
  const rest = /^one ((?:hundred|thousand|[a-z]+illion).*)/.exec(phrase)?.[1];
  // Nobody says "a thousand nine hundred".
  return rest && !/ hundred/.test(rest) ? [phrase, `a ${rest}`, rest] : [phrase];
}

/** A whole number as an amount: "one hundred five", "a hundred and five", "fifteen hundred". */
export function readQuantity(digits: string): Phrases {
  if (digits.length > MOST_DIGITS_IN_A_QUANTITY) return readDigits(digits);
  const styles = [{}, { and: true }, { hundredPairing: true }, { hundredPairing: true, and: true }];
  return distinct(styles.flatMap((style) => withArticle(unhyphenated(toCardinal(digits, style)))));
}

/** A number digit by digit, with "oh" or "zero", and "double oh". */
export function readDigits(digits: string): Phrases {
  const withZero = [...digits].map(cardinal).join(' ');
  const withOh = withZero.replace(/zero/g, 'oh');
  return distinct([withOh, withZero, withOh.replace(/\boh oh\b/g, 'double oh')]);
}

/** The last two digits of a year, a room or a time: "eighty four", "oh five", "hundred". */
export function readLastPair(pair: string): Phrases {
  if (pair === '00') return ['hundred'];
  return [pair.startsWith('0') ? `oh ${cardinal(pair)}` : cardinal(pair)];
}

function readInPairs(digits: string): Phrases {
  const head = digits.slice(0, -2);
  const heads = head.startsWith('0') ? readDigits(head) : [cardinal(head)];
  return inSequence(heads, readLastPair(digits.slice(-2)));
}

/** A run of digits that may be an amount, a year or a code. */
export function readInteger(digits: string): Phrases {
  if (digits === '0') return ['zero', 'oh'];
  const pairs = digits.length === 3 || digits.length === 4 ? readInPairs(digits) : [];
  if (digits.startsWith('0')) return distinct([...readDigits(digits), ...pairs, ...readQuantity(digits)]);
  const looksLikeYear = /^(?:1[1-9]\d\d|20[1-9]\d)$/.test(digits);
  return distinct([
    ...(looksLikeYear ? pairs : []),
    ...readQuantity(digits),
    ...pairs,
    ...readDigits(digits),
  ]);
}

/** An amount that may have commas and a decimal point: "1,500", "3.5", ".45". */
export function readAmount(amount: string): Phrases {
  const [whole, ...decimals] = amount.replace(/,/g, '').split('.');
  if (decimals.length === 0) return readQuantity(whole);
  const isBelowOne = Number(whole) === 0;
  const wholes = isBelowOne ? [whole && 'zero', '', 'oh'] : readQuantity(whole);
  const afterPoints = decimals.map((digits) =>
    inSequence(['point'], [...readDigits(digits), ...(/^[1-9]\d$/.test(digits) ? [cardinal(digits)] : [])]),
  );
  const halves = isBelowOne ? ['half', 'a half'] : inSequence(wholes, ['and a half']);
  return distinct([...inSequence(wholes, ...afterPoints), ...(decimals.join() === '5' ? halves : [])]);
}

/** A position in order: "twenty first". */
export function readOrdinal(digits: string): Phrases {
  if (Number(digits) === 0) return ['zeroth'];
  if (digits.length > MOST_DIGITS_IN_A_QUANTITY) return readDigits(digits);
  const plain = unhyphenated(toOrdinal(digits));
  return distinct([plain, plain.replace(/hundred (?=\w)/, 'hundred and ')].flatMap(withArticle));
}
