import { max, median, quantile } from 'd3-array';
import { maxBy, partition, sumBy } from 'es-toolkit';

import { createCandidateFinder, type PitchCandidate } from './pitchCandidates';
import { butterworth, trackLevels } from './signal';

/** Above this, the ringing of a vowel can pass for its pitch. */
const LOW_BAND_HZ = 500;
/** How far below its loudest a voice still carries the melody. */
const VOICE_RANGE_DB = 30;
/** Nearer to the background than this, a frame's pitch may be the music's. */
const OVER_BACKGROUND_DB = 10;
/** With less of the voice than this in the clear, only scraps of the melody would be left. */
const LEAST_CLEAR_RANGE_DB = 8;
/** Less than this around the words is only their own edges. */
const LEAST_FRAMES_AROUND = 30;

// These three are on the scale of a candidate's strength.
const UNVOICED: PitchCandidate = { pitch: NaN, strength: 0.5 };
const OCTAVE_JUMP_COST = 0.6;
const VOICING_CHANGE_COST = 0.2;

/** In semitones a frame. A faster change begins a new run. */
const FASTEST_GLIDE = 3.5;
const SHORTEST_RUN_FRAMES = 4;
/** In semitones from the middle. Creak, which halves the pitch, lies lower, and a vowel's ringing higher. */
const VOICE_RANGE = { lowest: -8, highest: 23 };
/** In semitones. A run that starts further than this from the last must be the longer, louder and clearer. */
const USUAL_LEAP = 4;
const WEIGHT_PER_SEMITONE = 0.04;

/** What the voice does in one frame. */
export interface PitchFrame {
  /** In semitones from the speaker's middle. NaN where it cannot be known. */
  pitch: number;
  /** It is as loud as a vowel and clear of the background, so with no pitch it is creak. */
  isVowel: boolean;
}

/** The best series of candidates that ends in this one. */
interface Path extends PitchCandidate {
  score: number;
  before: Path | null;
}

/** A frame's pitch, and how far its clarity and loudness vouch for it. */
interface Reading {
  pitch: number;
  weight: number;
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

function splitIntoRuns(readings: Reading[]): Reading[][] {
  const runs: Reading[][] = [];
  readings.forEach((reading, frame) => {
    if (Math.abs(reading.pitch - readings[frame - 1]?.pitch) <= FASTEST_GLIDE) runs.at(-1)!.push(reading);
    else runs.push([reading]);
  });
  return runs;
}

/** Blanks the runs that are no part of the melody: creak, octave jumps and the buzz of a consonant. */
function dropStrayRuns(readings: Reading[]): number[] {
  const middle = median(readings, ({ pitch }) => pitch) ?? 0;
  let lastPitch = middle;
  return splitIntoRuns(readings).flatMap((run) => {
    const pitches = run.map(({ pitch }) => pitch);
    const leap = Math.abs(pitches[0] - lastPitch);
    const isMelody =
      run.length >= SHORTEST_RUN_FRAMES &&
      max(pitches)! >= middle + VOICE_RANGE.lowest &&
      median(pitches)! <= middle + VOICE_RANGE.highest &&
      (leap <= USUAL_LEAP || sumBy(run, ({ weight }) => weight) >= WEIGHT_PER_SEMITONE * Math.min(leap, 12));
    if (!isMelody) return pitches.fill(NaN);
    lastPitch = pitches.at(-1)!;
    return pitches;
  });
}

/** The level of the music or noise: what is left in the consonants, or around the words if that is less. */
function backgroundLevel(levels: number[], spoken: Set<number>): number {
  const [within, around] = partition(levels, (_, frame) => spoken.has(frame));
  return around.length < LEAST_FRAMES_AROUND
    ? quantile(levels, 0.05)!
    : Math.min(quantile(within, 0.2)!, median(around)!);
}

/** Follows the voice through the spoken frames of a recording. */
export function trackPitch(samples: Float32Array, spoken: Set<number>): PitchFrame[] {
  const lowBand = butterworth(samples, 'low', LOW_BAND_HZ);
  const levels = trackLevels(lowBand);
  const loudest = max(spoken, (frame) => levels[frame])!;
  const quietest = Math.max(loudest - VOICE_RANGE_DB, backgroundLevel(levels, spoken) + OVER_BACKGROUND_DB);
  const isClear = (frame: number): boolean =>
    loudest - quietest >= LEAST_CLEAR_RANGE_DB && spoken.has(frame) && levels[frame] > quietest;

  const candidatesAt = createCandidateFinder(lowBand);
  const path = smoothestPath(levels.map((_, frame) => (isClear(frame) ? candidatesAt(frame) : [])));
  const loudness = levels.map((level) => 1 + (level - loudest) / VOICE_RANGE_DB);
  const pitches = dropStrayRuns(
    path.map(({ pitch, strength }, frame) => ({
      pitch,
      weight: (strength - UNVOICED.strength) * loudness[frame] ** 2,
    })),
  );
  const middle = median(pitches)!;
  return pitches.map((pitch, frame) => ({
    pitch: pitch - middle,
    isVowel: isClear(frame) && loudness[frame] > 0.5,
  }));
}
