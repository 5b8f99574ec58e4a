import { sumBy } from 'es-toolkit';

import type { DeliveredWord, Fault, SharedWord } from './types';

const LEAST_WORDS = 3;
const LONGEST_GAP_MS = 200;
const TOO_SLOW = 1.52;
const TOO_FAST = 1.55;
const NOTICED_PAUSE_MS = 450;
const RUNS_ON_MS = 200;

/** The learner's speed over the actor's, or null when there is too little to go by. */
export function measurePace(words: SharedWord[]): number | null {
  if (words.length < LEAST_WORDS) return null;
  const timeOf = (speaker: 'user' | 'actor'): number =>
    sumBy(words, (word) => word[speaker].lengthMs) +
    sumBy(words.slice(0, -1), (word) =>
      Math.min(word[speaker].pauseAfterMs ?? LONGEST_GAP_MS, LONGEST_GAP_MS),
    );
  return timeOf('actor') / timeOf('user');
}

export function paceFaults(pace: number | null, playbackRate: number): Fault[] {
  if (pace === null) return [];
  if (pace > 1) return [{ tip: { kind: 'fast', at: null }, audibility: Math.log(pace) / Math.log(TOO_FAST) }];
  if (playbackRate < 1) return [];
  return [{ tip: { kind: 'slow', at: null }, audibility: -Math.log(pace) / Math.log(TOO_SLOW) }];
}

export function pauseFaults(words: DeliveredWord[], playbackRate: number): Fault[] {
  return words.flatMap(({ mark, user, actor }, at): Fault[] => {
    if (!user?.pauseAfterMs || !words[at + 1]?.user) return [];
    const expectedMs = actor ? actor.pauseAfterMs : mark ? null : 0;
    if (expectedMs === null || expectedMs > RUNS_ON_MS) return [];
    const audibility = (user.pauseAfterMs - expectedMs / playbackRate) / NOTICED_PAUSE_MS;
    return [{ tip: { kind: 'pause', at: at + 1 }, audibility }];
  });
}
