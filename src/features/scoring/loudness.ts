import { SAMPLE_RATE } from '../../constants/audio';
import type { Stress, TimeRange } from '../../types/scoring';

/** With a shorter frame, loud little words come out strong. */
const FRAME_SAMPLES = 0.3 * SAMPLE_RATE;
const STRONG_SHARE = 0.4;

/** The highest RMS of any frame over a word, counting samples outside the word as silence. */
function rmsPeak(samples: Float32Array, { startMs, endMs }: TimeRange): number {
  const toIndex = (ms: number): number => Math.max(0, Math.round((ms * SAMPLE_RATE) / 1000));
  const word = samples.subarray(toIndex(startMs), toIndex(endMs));
  let energy = 0;
  let peak = 0;
  for (let index = 0; index < word.length; index++) {
    energy += word[index] ** 2;
    if (index >= FRAME_SAMPLES) energy -= word[index - FRAME_SAMPLES] ** 2;
    peak = Math.max(peak, energy);
  }
  // Rounded, so that equally loud words tie.
  return Math.fround(Math.sqrt(peak / FRAME_SAMPLES));
}

/** Marks the loudest 40% of the words as strong; of two equally loud words, the longer. No window, no stress. */
export function measureStress(samples: Float32Array, windows: (TimeRange | null)[]): (Stress | null)[] {
  const ranked = windows
    .flatMap((window, index) =>
      window ? { index, peak: rmsPeak(samples, window), length: window.endMs - window.startMs } : [],
    )
    .sort((a, b) => b.peak - a.peak || b.length - a.length);
  const strongCount = Math.max(1, Math.round(STRONG_SHARE * ranked.length));

  const pattern = windows.map((): Stress | null => null);
  ranked.forEach(({ index }, rank) => {
    pattern[index] = rank < strongCount ? 1 : 0;
  });
  return pattern;
}
