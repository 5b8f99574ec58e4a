import { sum, sumBy } from 'es-toolkit';

import type { WordProsody } from '../../types/delivery';
import type { DeliveredWord, Fault, SharedWord, Speaker } from './types';

/** A gap up to this long is a consonant or a breath within a phrase. */
const LONGEST_RUN_ON_MS = 200;
/** Native readers add pauses nearly this long where another runs on. */
const NOTICED_PAUSE_MS = 450;
/** Native readers of one sentence differ in speed by up to about 1.4 times. */
const NOTICED_PACE_RATIO = 1.52;
/** In a short line one drawn-out word can make that ratio, so the times must also differ by this. */
const NOTICED_TIME_GAP_MS = 600;
/** Anyone slows down for a word or two said alone. */
const LEAST_WORDS_FOR_PACE = 3;

/** Whether the speaker pauses or stops after a word. */
export function endsPhrase({ pauseAfterMs }: WordProsody): boolean {
  return pauseAfterMs === null || pauseAfterMs > LONGEST_RUN_ON_MS;
}

/** A long pause counts as a short one, since it has a tip of its own. */
function speakingTime(words: SharedWord[], speaker: Speaker): number {
  const said = words.map((word) => word[speaker]);
  const gaps = said
    .slice(0, -1)
    .map(({ pauseAfterMs }) => Math.min(pauseAfterMs ?? Infinity, LONGEST_RUN_ON_MS));
  return sumBy(said, ({ lengthMs }) => lengthMs) + sum(gaps);
}

/** The learner's speed over the actor's, or null for too few words. */
export function measurePace(words: SharedWord[]): number | null {
  return words.length < LEAST_WORDS_FOR_PACE
    ? null
    : speakingTime(words, 'actor') / speakingTime(words, 'user');
}

/** Whether the learner's pace is far from the actor's. Someone copying slowed playback is never too slow. */
export function paceFaults(words: SharedWord[], playbackRate: number): Fault[] {
  const pace = measurePace(words);
  if (pace === null || (pace < 1 && playbackRate < 1)) return [];
  const audibility = Math.min(
    Math.abs(Math.log(pace)) / Math.log(NOTICED_PACE_RATIO),
    Math.abs(speakingTime(words, 'user') - speakingTime(words, 'actor')) / NOTICED_TIME_GAP_MS,
  );
  return [{ tip: { kind: pace < 1 ? 'slow' : 'fast', at: null }, audibility }];
}

/** The learner's pauses where the actor runs on or, with no actor, where there is no punctuation. */
export function pauseFaults(words: DeliveredWord[], playbackRate: number): Fault[] {
  const hasActor = words.some(({ actor }) => actor);
  return words.flatMap(({ mark, user, actor }, at): Fault[] => {
    const mayPause = hasActor ? !actor || endsPhrase(actor) : mark !== '';
    if (mayPause || !user?.pauseAfterMs || !words[at + 1].user) return [];
    const addedMs = user.pauseAfterMs - (actor?.pauseAfterMs ?? 0) / playbackRate;
    return [{ tip: { kind: 'pause', at: at + 1 }, audibility: addedMs / NOTICED_PAUSE_MS }];
  });
}
