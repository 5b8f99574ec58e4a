import { readAmount, readInteger, readLastPair, readQuantity } from './numbers';
import { distinct, inSequence, phraseTable, type Phrases } from './phrases';

/** The plural comes first; the singular also serves in "a $20 bill". */
export const currencyNames = phraseTable({
  $: 'dollars, dollar, bucks',
  '£': 'pounds, pound, quid',
  '€': 'euros, euro',
  '¥': 'yen',
  '₩': 'won',
});

const coinNames = phraseTable({ $: 'cents, cent', '£': 'pence, penny', '€': 'cents, cent' });
const scaleNames = phraseTable({ k: 'thousand', m: 'million', b: 'billion', bn: 'billion' });

function readWholeSum(symbol: string, amount: string): Phrases {
  const [plural, singular = plural] = currencyNames(symbol);
  if (amount === '1') return [`one ${singular}`, `a ${singular}`];
  return inSequence(readAmount(amount), currencyNames(symbol));
}

function readSumWithCoins(symbol: string, whole: string, coins: string): Phrases {
  const [plural = '', singular = ''] = coinNames(symbol);
  const change = inSequence(readQuantity(coins), [coins === '01' ? singular : plural]);
  if (Number(whole) === 0) return [...change, ...readQuantity(coins)];
  const sum = readWholeSum(symbol, whole).slice(0, whole === '1' ? 2 : 1);
  return [
    ...inSequence(sum, ['and', ''], change),
    ...inSequence(readQuantity(whole), readLastPair(coins)),
    ...inSequence(sum, readLastPair(coins)),
  ];
}

/** A sum of money such as "$5.50", "£20" or "$50k". */
export function readMoney(symbol: string, amount: string, scale = ''): Phrases {
  if (scale) {
    const endings = inSequence(scaleNames(scale), [...currencyNames(symbol), '']);
    return inSequence(readAmount(amount), scale === 'k' ? [...endings, 'k', 'grand'] : endings);
  }
  const plain = amount.replace(/,/g, '').replace(/\.00$/, '');
  const [, whole, coins] = /^(\d+)\.(\d\d)$/.exec(plain) ?? [];
  if (coins) return distinct(readSumWithCoins(symbol, whole, coins));

  const bare = /^\d+$/.test(amount) ? readInteger(amount) : readAmount(plain);
  const thousands = /^(\d{1,3})000$/.exec(plain)?.[1];
  const grand = thousands ? inSequence(readQuantity(thousands), ['grand']) : [];
  return distinct([...readWholeSum(symbol, plain), ...bare, ...grand]);
}
