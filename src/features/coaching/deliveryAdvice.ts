import type { DeliveryTip } from '../../types/delivery';
import type { Score } from '../../types/scoring';
import type { Advice } from './wordAdvice';

/** A tip on stress, melody or pace, in words. Its remedy makes sense by itself. */
export function adviseOnDelivery(tip: DeliveryTip, { words, stress }: Score): Advice & { remedy: string } {
  const written = words.flatMap(({ expected }) => (expected === null ? [] : `“${expected}”`));
  const word = tip.at === null ? null : written[tip.at];
  const advice = (heard: string, action: string): Advice & { remedy: string } => ({
    heard,
    remedy: `${action}${stress.source === 'actor' ? ', as the actor does' : ''}.`,
  });

  switch (tip.kind) {
    case 'stress':
      return tip.needs === 'more'
        ? advice('Too little stress', `Make ${word} longer and stronger`)
        : advice('Too much stress', `Say ${word} more lightly`);
    case 'ending':
      return tip.needs === 'rise'
        ? advice('The ending should rise', `Lift your voice at the end of ${word}`)
        : advice('The ending should fall', `Let your voice drop on ${word}`);
    case 'pause':
      return advice('A long pause', `Run straight on from ${written[tip.at - 1]} to ${word}`);
    case 'flat':
      return advice('Your voice was flat', 'Let your pitch rise and fall on the strong words');
    case 'slow':
      return advice('Too slow', 'Speed up and run the words together');
    case 'fast':
      return advice('Too fast', 'Slow down and give the strong words time');
  }
}
