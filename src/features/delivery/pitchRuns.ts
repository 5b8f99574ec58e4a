import { max, median } from 'd3-array';

// Pitch is in semitones throughout.
const OCTAVE = 12;
/** From one frame to the next. A faster change begins a new run. */
const FASTEST_GLIDE = 3.5;
const SHORTEST_RUN_FRAMES = 4;
/** Around the middle. Creak, which halves the pitch, lies lower, and a vowel's ringing higher. */
const VOICE_RANGE = { lowest: -8, highest: 23 };
/** A run that starts further than this from the last needs weight in proportion, up to an octave's. */
const USUAL_LEAP = 4;
const WEIGHT_PER_SEMITONE = 0.04;
const OCTAVE_SLACK = 2;

/** A frame's pitch, or NaN, and how far its clarity and loudness vouch for it. */
export interface WeightedPitch {
  pitch: number;
  weight: number;
}

/** Frames through which the pitch moves smoothly. */
interface Run {
  start: number;
  pitches: number[];
  weight: number;
}

function findRuns(frames: WeightedPitch[]): Run[] {
  const runs: Run[] = [];
  frames.forEach(({ pitch, weight }, frame) => {
    const glides = Math.abs(pitch - frames[frame - 1]?.pitch) <= FASTEST_GLIDE;
    if (!glides) runs.push({ start: frame, pitches: [], weight: 0 });
    const run = runs[runs.length - 1];
    run.pitches.push(pitch);
    run.weight += weight;
  });
  return runs.filter(({ pitches }) => pitches.length >= SHORTEST_RUN_FRAMES);
}

function jumpsOctaveAndBack({ pitches }: Run, from: number, to: number): boolean {
  const steps = [pitches[0] - from, pitches.at(-1)! - to];
  return [-OCTAVE, OCTAVE].some((jump) => steps.every((step) => Math.abs(step - jump) < OCTAVE_SLACK));
}

/** Gives each frame's pitch, with NaN for what is no part of the melody: creak, octave jumps and buzz. */
export function dropStrayRuns(frames: WeightedPitch[]): number[] {
  const melody = frames.map(() => NaN);
  const middle = median(frames, ({ pitch }) => pitch) ?? NaN;
  let lastPitch = middle;
  findRuns(frames).forEach((run, at, runs) => {
    const { start, pitches, weight } = run;
    const leap = Math.abs(pitches[0] - lastPitch);
    const isInRange =
      max(pitches)! >= middle + VOICE_RANGE.lowest && median(pitches)! <= middle + VOICE_RANGE.highest;
    const isVouchedFor = leap <= USUAL_LEAP || weight >= WEIGHT_PER_SEMITONE * Math.min(leap, OCTAVE);
    if (!isInRange || !isVouchedFor || jumpsOctaveAndBack(run, lastPitch, runs[at + 1]?.pitches[0])) return;
    melody.splice(start, pitches.length, ...pitches);
    lastPitch = pitches.at(-1)!;
  });
  return melody;
}
