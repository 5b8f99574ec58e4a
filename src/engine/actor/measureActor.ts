import { measureProsody } from '../../features/delivery';
import { measureStress } from '../../features/scoring';
import type { ActorWord, TimeRange } from '../../types/scoring';
import { hasBackground, suppressBackground } from './background';

/** A word too faint to find still counts among the line's words, as the weakest. */
const SWALLOWED: TimeRange = { startMs: 0, endMs: 0 };

/** Measures how the actor says the words that lie at these times in some of a film's sound. */
export function measureActor(
  samples: Float32Array,
  windows: (TimeRange | null)[],
): Omit<ActorWord, 'window'>[] {
  const voice = hasBackground(samples) ? suppressBackground(samples) : samples;
  const pattern = measureStress(
    voice,
    windows.map((window) => window ?? SWALLOWED),
  );
  return measureProsody(samples, windows).map((prosody, at) => ({ stress: pattern[at] ?? 0, prosody }));
}
