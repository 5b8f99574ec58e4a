import { max, median, quantile } from 'd3-array';
import { clamp, partition } from 'es-toolkit';

import type { PitchCandidate } from './pitchCandidates';

/** About this share of speech is consonants, in which the background shows. */
const QUIET_SHARE = 0.2;
/** How far music usually lies above its own quietest moments. */
const SWING_DB = 10;
/** Less than this around the words is only their own edges. */
const LEAST_FRAMES_AROUND = 30;
/** A background this far down can neither hide a voice nor lend it a pitch. */
const HARMLESS_DB = 10;
/** How well a wave repeats in noise, and in held notes. */
const STRENGTH = { noise: 0.35, notes: 0.9 };

/** The levels above which a recording is the voice, and not the music or noise behind it. */
export interface NoiseFloor {
  /** Any sound above this is the voice. */
  soundDb: number;
  /** Any pitch above this is the voice's. Noise has no pitch, so over noise this is lower. */
  pitchDb: number;
}

/** Finds the floor from each frame's level, and the pitch candidates of those that are spoken. */
export function findNoiseFloor(levels: number[], spoken: Map<number, PitchCandidate[]>): NoiseFloor {
  const [within, around] = partition(levels, (_, frame) => spoken.has(frame));
  const consonantsDb = quantile(within, QUIET_SHARE)!;
  // Speech can fill the consonants, the stops or the time around the words, so the lowest is believed.
  const backgroundDb = Math.min(
    consonantsDb,
    quantile(within, 0.02)! + SWING_DB,
    around.length < LEAST_FRAMES_AROUND ? quantile(levels, 0.05)! : median(around)!,
  );
  const consonants = [...spoken].filter(([frame]) => levels[frame] <= consonantsDb);
  const strength = median(consonants, ([, candidates]) => max(candidates, (it) => it.strength) ?? 0)!;
  const tonality = clamp((strength - STRENGTH.noise) / (STRENGTH.notes - STRENGTH.noise), 0, 1);
  return { soundDb: backgroundDb + HARMLESS_DB, pitchDb: backgroundDb + tonality * HARMLESS_DB };
}
