import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { clamp } from 'es-toolkit';

import { createEngine } from '../../src/engine';
import type { Engine } from '../../src/engine/types';
import type { TimeRange } from '../../src/types/scoring';
import { studyWholeClip } from '../lib/actor';
import { readModelFile } from '../lib/modelFiles';
import { decodeAudio } from '../lib/takes';
import type { Role, SceneLine } from './screenplay';

/** The soundtrack's rate in hertz, which is the better voice's own. */
export const RATE = 32_000;
const LEAD_IN_MS = 1200;
const GAP_MS = 900;
const TAIL_MS = 1500;
const PEAK = 0.7;
/** The share of a line's peak below which its edges count as silence. */
const SILENCE = 0.01;
const EMPHASIS_DB = 7;
const EMPHASIS_FADE_MS = 60;

/** A line, with the time in which it is spoken. */
export type SpokenLine = SceneLine & TimeRange;

/** The scene's sound, and when each line comes. */
export interface Soundtrack {
  samples: Float32Array;
  lines: SpokenLine[];
}

/** Festival's HTS voice "slt" and Flite's "rms", both built from the CMU ARCTIC recordings. */
const VOICES: Record<Role, (text: string, wav: string) => void> = {
  woman: (text, wav) =>
    execFileSync('text2wave', ['-eval', '(voice_cmu_us_slt_arctic_hts)', '-o', wav], { input: text }),
  man: (text, wav) => execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', wav]),
};

/** The sample at a time. */
export const sampleAt = (ms: number): number => Math.round((ms * RATE) / 1000);

/** A synthesiser says every word about equally loudly, which gives a learner no stress to copy. */
function emphasise(samples: Float32Array, windows: TimeRange[]): Float32Array {
  return samples.map((sample, at) => {
    const ms = (1000 * at) / RATE;
    const depthMs = Math.max(...windows.map(({ startMs, endMs }) => Math.min(ms - startMs, endMs - ms)));
    return sample * 10 ** ((EMPHASIS_DB / 20) * clamp(0.5 + depthMs / EMPHASIS_FADE_MS, 0, 1));
  });
}

async function speak(
  { role, english, isStressed }: SceneLine,
  engine: Engine,
  scratch: string,
): Promise<Float32Array> {
  const wav = path.join(scratch, 'line.wav');
  VOICES[role](english, wav);
  const raw = execFileSync('ffmpeg', ['-v', 'error', '-i', wav, '-ar', `${RATE}`, '-f', 'f32le', '-']);
  const words = await studyWholeClip(engine, decodeAudio(wav), english);
  if (!words) throw new Error(`The synthesiser did not say "${english}" clearly.`);
  const stressed = words.flatMap(({ window }, at) => (isStressed[at] && window) || []);
  const samples = emphasise(new Float32Array(Uint8Array.from(raw).buffer), stressed);
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const isSound = (sample: number): boolean => Math.abs(sample) > peak * SILENCE;
  return samples
    .slice(samples.findIndex(isSound), samples.findLastIndex(isSound))
    .map((sample) => (sample * PEAK) / peak);
}

/** Speaks the scene, with a pause between lines. */
export async function recordSoundtrack(scene: SceneLine[], scratch: string): Promise<Soundtrack> {
  const engine = await createEngine(readModelFile);
  const speeches: Float32Array[] = [];
  for (const line of scene) speeches.push(await speak(line, engine, scratch));
  let startMs = LEAD_IN_MS;
  const lines = scene.map((line, index) => {
    const spoken = {
      ...line,
      startMs,
      endMs: startMs + Math.ceil((speeches[index].length / RATE) * 20) * 50,
    };
    startMs = spoken.endMs + GAP_MS;
    return spoken;
  });

  const samples = new Float32Array(sampleAt(startMs - GAP_MS + TAIL_MS));
  lines.forEach((line, index) => samples.set(speeches[index], sampleAt(line.startMs)));
  return { samples, lines };
}
