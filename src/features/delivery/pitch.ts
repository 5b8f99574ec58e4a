// Boersma's method: each frame offers the peaks of its autocorrelation, and the smoothest path through them
// is the pitch. pitchy's own detector picks one peak a frame, and so loses creaky and fast-gliding endings.
import { median } from 'd3-array';
import { maxBy } from 'es-toolkit';
import { Autocorrelator } from 'pitchy';

import { SAMPLE_RATE } from '../../constants/audio';
import { filter, STEP_MS } from './frames';

/** Pitch lies in the low harmonics, so a third of the samples serve, in a third of the time. */
const DECIMATION = 3;
const RATE = SAMPLE_RATE / DECIMATION;
const LOW_HARMONICS_HZ = 800;
const LOWEST_HZ = 65;
const HIGHEST_HZ = 650;
/** Three periods of a deep voice. */
const FRAME = Math.round(0.04 * RATE);
const HANN = Float32Array.from({ length: FRAME }, (_, at) => Math.sin((Math.PI * (at + 0.5)) / FRAME) ** 2);

// All of these are on the scale of a correlation.
const VOICING_THRESHOLD = 0.5;
/** For each octave: a wave also repeats at twice its period, so the higher of two equal peaks must win. */
const LOW_PITCH_COST = 0.02;
const OCTAVE_JUMP_COST = 0.6;
const VOICING_CHANGE_COST = 0.2;

/** In semitones a frame. */
const FASTEST_GLIDE = 3.5;
const SHORTEST_RUN = 4;
/** In semitones. Creak halves the pitch, and speech seldom goes this far under its middle. */
const CREAK_DEPTH = 8;

/** One reading of a frame. The pitch is NaN for "unvoiced". */
interface Candidate {
  pitch: number;
  strength: number;
}

/** The best run of readings that ends in this pitch. */
interface Path {
  pitch: number;
  score: number;
  before: Path | null;
}

const UNVOICED: Candidate = { pitch: NaN, strength: VOICING_THRESHOLD };

function findPeaks(correlation: Float32Array): Candidate[] {
  const peaks: Candidate[] = [];
  for (let lag = Math.floor(RATE / HIGHEST_HZ); lag <= RATE / LOWEST_HZ; lag++) {
    const left = correlation[lag - 1];
    const top = correlation[lag];
    const right = correlation[lag + 1];
    if (!(top > VOICING_THRESHOLD / 2 && top > left && top >= right)) continue;
    // The top of the parabola through the three points.
    const offset = (right - left) / (2 * (2 * top - left - right));
    const height = Math.min(1, top + ((right - left) * offset) / 4);
    const hertz = RATE / (lag + offset);
    peaks.push({
      pitch: 12 * Math.log2(hertz),
      strength: height - LOW_PITCH_COST * Math.log2(HIGHEST_HZ / hertz),
    });
  }
  return peaks;
}

function findCandidates(samples: Float32Array, isVoice: boolean[]): Candidate[][] {
  const band = filter(filter(samples, 'high', 90), 'low', LOW_HARMONICS_HZ);
  const autocorrelator = Autocorrelator.forFloat32Array(FRAME);
  const taper = autocorrelator.autocorrelate(HANN);
  const [input, correlation] = [new Float32Array(FRAME), new Float32Array(FRAME)];
  return isVoice.map((isHeard, frame) => {
    if (!isHeard) return [UNVOICED];
    const start = Math.round((frame * STEP_MS * SAMPLE_RATE) / 1000 - (FRAME * DECIMATION) / 2);
    for (let at = 0; at < FRAME; at++) input[at] = HANN[at] * (band[start + at * DECIMATION] ?? 0);
    autocorrelator.autocorrelate(input, correlation);
    const scale = taper[0] / correlation[0];
    for (let lag = 0; lag < FRAME / 2; lag++) correlation[lag] *= scale / taper[lag];
    return [UNVOICED, ...findPeaks(correlation)];
  });
}

function stepCost(from: number, to: number): number {
  if (Number.isNaN(from) !== Number.isNaN(to)) return VOICING_CHANGE_COST;
  return Number.isNaN(from) ? 0 : (OCTAVE_JUMP_COST * Math.abs(to - from)) / 12;
}

function smoothestPath(frames: Candidate[][]): number[] {
  let paths: Path[] = [{ pitch: NaN, score: 0, before: null }];
  for (const candidates of frames) {
    paths = candidates.map(({ pitch, strength }) => {
      const scoreAfter = (path: Path): number => path.score + strength - stepCost(path.pitch, pitch);
      const before = maxBy(paths, scoreAfter)!;
      return { pitch, score: scoreAfter(before), before };
    });
  }
  const pitches: number[] = [];
  for (let path = maxBy(paths, ({ score }) => score)!; path.before; path = path.before)
    pitches.push(path.pitch);
  return pitches.reverse();
}

/** Blanks each unbroken run of pitch that is too brief to be heard as a note, or so low that it is creak. */
function dropStrayRuns(pitches: number[]): number[] {
  const middle = median(pitches) ?? 0;
  const runs: number[][] = [];
  pitches.forEach((pitch, frame) => {
    if (Math.abs(pitch - pitches[frame - 1]) <= FASTEST_GLIDE) runs[runs.length - 1].push(pitch);
    else runs.push([pitch]);
  });
  return runs.flatMap((run) =>
    run.length < SHORTEST_RUN || Math.max(...run) < middle - CREAK_DEPTH ? run.fill(NaN) : run,
  );
}

/** The pitch of each frame that holds the voice, in semitones from the speaker's middle. NaN where there is none. */
export function trackPitch(samples: Float32Array, isVoice: boolean[]): number[] {
  const pitches = dropStrayRuns(smoothestPath(findCandidates(samples, isVoice)));
  const middle = median(pitches) ?? 0;
  return pitches.map((pitch) => pitch - middle);
}
