import { median, quantile } from 'd3-array';

import type { Fault, SharedWord } from './types';

export function stressFaults(words: SharedWord[]): Fault[] {
  if (words.length < 3) return [];
  const stretch = ({ user, actor }: SharedWord): number =>
    Math.log2((user.lengthMs + 40) / (actor.lengthMs + 40));
  const gain = ({ user, actor }: SharedWord): number => user.loudnessDb - actor.loudnessDb;
  return words.flatMap((word): Fault[] => {
    const higher = (quantile(word.user.pitch, 0.6) ?? NaN) - (quantile(word.actor.pitch, 0.6) ?? NaN);
    const longer = stretch(word) - median(words, stretch)!;
    const louder = gain(word) - median(words, gain)!;
    if (!(higher * longer > 0)) return [];
    const excess = higher / 10 + longer / 1.5 + louder / 30;
    return [
      {
        tip: { kind: 'stress', at: word.at, needs: excess > 0 ? 'less' : 'more' },
        audibility: Math.abs(excess),
      },
    ];
  });
}
