import { max, median, quantile } from 'd3-array';
import { range, round, takeWhile } from 'es-toolkit';

import type { PitchContour, WordProsody } from '../../types/delivery';
import type { TimeRange } from '../../types/scoring';
import { trackPitch } from './pitch';
import { butterworth, framesIn, HOP_MS, trackLevels } from './signal';

/** Mains hum and rumble lie below this. */
const RUMBLE_HZ = 90;
/** Anything further below the loudest moment is silence. */
const SPEECH_RANGE_DB = 35;
/** Each point of a contour is the median of this many frames. */
const FRAMES_PER_POINT = 3;
/** A word is as loud as its vowel, and a click is too brief to reach this. */
const LOUDNESS_QUANTILE = 0.85;
const SHORTEST_VOWEL_FRAMES = 6;
/** A last word is over once it has faded by this much. Sound that takes longer to fade is not the word. */
const FADE = { decibels: 15, frames: 30 };

/** The frames by which a last word outlasts its window. An ending's rise or fall may lie in them. */
function framesUntilFaded(word: number[], levels: number[]): number[] {
  if (word.length === 0) return [];
  const faded = max(word, (frame) => levels[frame])! - FADE.decibels;
  const end = word.at(-1)! + 1;
  const loud = takeWhile(range(end, end + FADE.frames), (frame) => levels[frame] > faded);
  return loud.length < FADE.frames ? loud : [];
}

/** The first and last points lie at the very ends, where a question does its rising. */
function contourOf(pitches: number[]): PitchContour {
  const voiced = pitches.filter(Number.isFinite);
  if (voiced.length <= FRAMES_PER_POINT) return [];
  const steps = Math.round(voiced.length / FRAMES_PER_POINT);
  return range(steps + 1).map((step) => {
    const start = Math.round((step / steps) * (voiced.length - FRAMES_PER_POINT));
    return round(median(voiced.slice(start, start + FRAMES_PER_POINT))!, 1);
  });
}

/** Measures the words at these times in a recording. A word with no window, or no sound in it, has no measure. */
export function measureProsody(
  samples: Float32Array,
  windows: (TimeRange | null)[],
): (WordProsody | undefined)[] {
  const sound = butterworth(samples, 'high', RUMBLE_HZ);
  const levels = trackLevels(sound);
  const spans = windows.map((window) => (window ? framesIn(window) : []));
  const loudest = max(spans.flat(), (frame) => levels[frame]);
  if (loudest === undefined) return windows.map(() => undefined);
  spans.at(-1)!.push(...framesUntilFaded(spans.at(-1)!, levels));
  // An aligner may spread a word over the silence beside it.
  const words = spans.map((frames) => frames.filter((frame) => levels[frame] > loudest - SPEECH_RANGE_DB));
  const voice = trackPitch(sound, spans.flat());

  return words.map((frames, at) => {
    if (frames.length === 0) return undefined;
    const end = frames.at(-1)! + 1;
    const next = words.slice(at + 1).find((later) => later.length > 0);
    const pitch = contourOf(frames.map((frame) => voice[frame].pitch));
    return {
      pitch,
      creaky:
        pitch.length === 0 && frames.filter((frame) => voice[frame].isVowel).length >= SHORTEST_VOWEL_FRAMES,
      lengthMs: (end - frames[0]) * HOP_MS,
      loudnessDb: Math.round(quantile(frames, LOUDNESS_QUANTILE, (frame) => levels[frame])! - loudest),
      pauseAfterMs: next
        ? range(end, next[0]).filter((frame) => !voice[frame].isVowel).length * HOP_MS
        : null,
    };
  });
}
