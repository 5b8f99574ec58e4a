import { readTime } from './clock';
import { readMoney } from './money';
import { readAmount, readInteger, readOrdinal, readQuantity } from './numbers';
import { distinct, inSequence, phraseTable, type Phrases } from './phrases';

const AMOUNT = '\\d[\\d,]*(?:\\.\\d+)*|\\.\\d+';

const signNames = phraseTable({
  '%': 'percent, per cent',
  '¢': 'cents, cent',
  '°': 'degrees, degree',
  '°c': 'degrees celsius, degrees, celsius, degrees c',
  '°f': 'degrees fahrenheit, degrees, fahrenheit, degrees f',
  '½': 'and a half',
  '¼': 'and a quarter',
  '¾': 'and three quarters',
});
const partNames = phraseTable({ 2: 'half', 4: 'quarter, fourth' });
const fractionSigns = phraseTable({ '½': '1, 2', '¼': '1, 4', '¾': '3, 4' });

const plural = (phrase: string): string => `${phrase.replace(/y$/, 'ie').replace(/x$/, 'xe')}s`;

function readFraction(top: string, bottom: string): Phrases {
  const parts = bottom === '2' || bottom === '4' ? partNames(bottom) : readOrdinal(bottom);
  return top === '1' ? inSequence(['one', 'a', ''], parts) : inSequence(readQuantity(top), parts.map(plural));
}

/** "3/4" is a fraction, but "24/7", "9/11" and "50/50" are two numbers. */
function readSlashed(top: string, bottom: string): Phrases {
  const apart = inSequence(readInteger(top), ['', 'out of', 'over'], readInteger(bottom));
  if (Number(top) >= Number(bottom)) return apart;
  const fraction = readFraction(top, bottom);
  return Number(bottom) <= 10 ? [...fraction, ...apart] : [...apart, ...fraction];
}

/** A decimal may also be a price, a time or a calibre, said without its point. */
function readDecimal(amount: string): Phrases {
  const [, whole, pair] = /^(\d*)\.(\d\d)$/.exec(amount) ?? [];
  return [
    ...readAmount(amount),
    ...(pair ? readInteger(whole + pair).filter((way) => !/hundred|thousand/.test(way)) : []),
  ];
}

const shape = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

/** The first shape that fits a numeral reads it, from the pattern's groups. */
const SHAPES: [RegExp, (...groups: string[]) => Phrases][] = [
  [shape("'?(\\d+)"), readInteger],
  [shape(`(${AMOUNT})`), readDecimal],
  [shape(`([$£€¥₩])(${AMOUNT})(k|m|bn?)?`), readMoney],
  [shape(`(${AMOUNT})([%¢½¼¾]|°[cf]?)`), (amount, sign) => inSequence(readAmount(amount), signNames(sign))],
  [shape('([01]?\\d|2[0-4]):([0-5]\\d)'), readTime],
  [shape('(\\d+):(\\d+)'), (left, right) => inSequence(readInteger(left), ['to', ''], readInteger(right))],
  [shape('(\\d[\\d,]*)(?:st|nd|rd|th)'), (digits) => readOrdinal(digits.replace(/,/g, ''))],
  [shape("'?(\\d+)'?s"), (digits) => readInteger(digits).map(plural)],
  [shape('(\\d+)/(\\d+)'), readSlashed],
  [shape('([½¼¾])'), (sign) => readFraction(fractionSigns(sign)[0], fractionSigns(sign)[1])],
  [shape('#(\\d+)'), (digits) => inSequence(['number', ''], readInteger(digits))],
  [
    shape("(\\d)'(\\d\\d?)"),
    (feet, inches) => inSequence(readQuantity(feet), ['foot', '', 'feet'], readQuantity(inches)),
  ],
];

/** The ways to say a lower-case numeral of a known shape, or none. */
export function readNumeral(numeral: string): Phrases {
  for (const [pattern, read] of SHAPES) {
    const match = pattern.exec(numeral);
    if (match) return distinct(read(...match.slice(1)));
  }
  return [];
}

const ROMAN = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX XX'.split(' ');

/** The ways to say the numeral of "World War II" or "Henry VIII", or none. */
export function readRomanNumeral(written: string): Phrases {
  const value = String(ROMAN.indexOf(written) + 1);
  return value === '0' ? [] : [...readQuantity(value), ...inSequence(['the'], readOrdinal(value))];
}
