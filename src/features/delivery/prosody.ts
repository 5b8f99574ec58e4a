import { max, median, quantile } from 'd3-array';
import { range, round } from 'es-toolkit';

import type { PitchContour, WordProsody } from '../../types/delivery';
import type { TimeRange } from '../../types/scoring';
import { framesOf, STEP_MS, trackLevels } from './frames';
import { trackPitch } from './pitch';

/** A contour has one point for about this much voice. */
export const POINT_MS = 30;
const VOICE_RANGE_DB = 30;
const SPEECH_RANGE_DB = 35;

function contourOf(pitches: number[], frames: number[]): PitchContour {
  const voiced = frames.map((frame) => pitches[frame]).filter(Number.isFinite);
  const count = Math.round((voiced.length * STEP_MS) / POINT_MS) + 1;
  if (voiced.length < 4) return [];
  return range(count).map((point) => {
    const start = Math.round((point * (voiced.length - 3)) / (count - 1));
    return round(median(voiced.slice(start, start + 3))!, 1);
  });
}

/** Measures the pitch, length and loudness of each word of a recording, and the pause before it. */
export function measureProsody(
  samples: Float32Array,
  windows: (TimeRange | null)[],
): (WordProsody | undefined)[] {
  const levels = trackLevels(samples);
  const spans = windows.map((window) => (window ? range(...framesOf(window)) : []));
  const spoken = new Set(spans.flat());
  const loudest = max(spoken, (frame) => levels[frame]) ?? 0;
  const pitches = trackPitch(
    samples,
    Array.from(levels, (level, frame) => spoken.has(frame) && level > loudest - VOICE_RANGE_DB),
  );
  // An aligner may spread a word over the silence beside it.
  const words = spans.map((span) => span.filter((frame) => levels[frame] > loudest - SPEECH_RANGE_DB));
  return words.map((frames, at) => {
    if (frames.length === 0) return undefined;
    const end = frames[frames.length - 1] + 1;
    const next = words.slice(at + 1).find((later) => later.length > 0);
    return {
      pitch: contourOf(pitches, frames),
      lengthMs: (end - frames[0]) * STEP_MS,
      loudnessDb: Math.round(quantile(frames, 0.85, (frame) => levels[frame])! - loudest),
      pauseAfterMs: next ? (next[0] - end) * STEP_MS : null,
    };
  });
}
