import { count, max, median } from 'd3-array';
import { maxBy } from 'es-toolkit';

import { findNoiseFloor } from './noiseFloor';
import { createCandidateFinder, type PitchCandidate } from './pitchCandidates';
import { dropStrayRuns } from './pitchRuns';
import { butterworth, trackLevels } from './signal';

/** Above this, the ringing of a vowel can pass for its pitch. */
const LOW_BAND_HZ = 500;
/** How far below its loudest a voice still carries the melody, and how far its vowels lie. */
const VOICE_RANGE_DB = 30;
const VOWEL_RANGE_DB = 20;
/** With less of the voice than this in the clear, what is left of its melody is scraps, and often wrong. */
const LEAST_CLEAR_RANGE_DB = 6;
const LEAST_PITCHED_SHARE = 0.2;

// These three are on the scale of a candidate's strength.
const UNVOICED: PitchCandidate = { pitch: NaN, strength: 0.5 };
const OCTAVE_JUMP_COST = 0.6;
const VOICING_CHANGE_COST = 0.2;

/** What the voice does in one frame. */
export interface PitchFrame {
  /** In semitones from the speaker's middle. NaN where it cannot be known. */
  pitch: number;
  /** It is as loud as a vowel and clear of the background, so with no pitch it is creak. */
  isVowel: boolean;
}

const UNKNOWN: PitchFrame = { pitch: NaN, isVowel: false };

/** The best series of candidates that ends in this one. */
interface Path extends PitchCandidate {
  score: number;
  before: Path | null;
}

function stepCost(from: number, to: number): number {
  if (Number.isNaN(from) !== Number.isNaN(to)) return VOICING_CHANGE_COST;
  return Number.isNaN(from) ? 0 : (OCTAVE_JUMP_COST * Math.abs(to - from)) / 12;
}

/** Chooses one candidate for each frame, by the Viterbi algorithm. */
function smoothestPath(frames: PitchCandidate[][]): PitchCandidate[] {
  let paths: Path[] = [{ ...UNVOICED, score: 0, before: null }];
  for (const candidates of frames) {
    paths = [UNVOICED, ...candidates].map(({ pitch, strength }) => {
      const scoreAfter = (path: Path): number => path.score + strength - stepCost(path.pitch, pitch);
      const before = maxBy(paths, scoreAfter)!;
      return { pitch, strength, score: scoreAfter(before), before };
    });
  }
  const chosen: PitchCandidate[] = [];
  for (let path = maxBy(paths, ({ score }) => score)!; path.before; path = path.before) chosen.push(path);
  return chosen.reverse();
}

/** Follows the voice through the spoken frames of a recording. */
export function trackPitch(samples: Float32Array, spoken: number[]): PitchFrame[] {
  const lowBand = butterworth(samples, 'low', LOW_BAND_HZ);
  const levels = trackLevels(lowBand);
  const loudest = max(spoken, (frame) => levels[frame])!;
  const candidatesAt = createCandidateFinder(lowBand);
  const candidates = new Map(spoken.map((frame) => [frame, candidatesAt(frame)]));
  const floor = findNoiseFloor(levels, candidates);
  const clearRange = Math.min(VOICE_RANGE_DB, loudest - floor.pitchDb);
  const isClear = (level: number): boolean =>
    clearRange >= LEAST_CLEAR_RANGE_DB && level > loudest - clearRange;

  const path = smoothestPath(levels.map((level, frame) => (isClear(level) && candidates.get(frame)) || []));
  const pitches = dropStrayRuns(
    path.map(({ pitch, strength }, frame) => ({
      pitch,
      weight: (strength - UNVOICED.strength) * (1 - (loudest - levels[frame]) / VOICE_RANGE_DB) ** 2,
    })),
  );
  if (count(pitches) < LEAST_PITCHED_SHARE * spoken.length) return levels.map(() => UNKNOWN);
  const middle = median(pitches)!;
  return pitches.map((pitch, frame) => ({
    pitch: pitch - middle,
    isVowel: levels[frame] > Math.max(floor.soundDb, loudest - VOWEL_RANGE_DB),
  }));
}
