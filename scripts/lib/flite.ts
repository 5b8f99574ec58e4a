import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE } from '../../src/constants/audio';
import { decodeAudio } from './takes';

/** The voices of the flite synthesiser that speak at the engine's sample rate. */
export const FLITE_VOICES = ['slt', 'rms', 'awb', 'kal16'] as const;

const LEADING_SILENCE = 0.3 * SAMPLE_RATE;

/** Has flite say a text, after the short silence with which a real take begins. */
export function speak(text: string, voice: (typeof FLITE_VOICES)[number]): Float32Array {
  const folder = mkdtempSync(path.join(tmpdir(), 'flite-'));
  try {
    const file = path.join(folder, 'speech.wav');
    execFileSync('flite', ['-voice', voice, '-t', text, '-o', file]);
    const speech = decodeAudio(file);
    const samples = new Float32Array(LEADING_SILENCE + speech.length);
    samples.set(speech, LEADING_SILENCE);
    return samples;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
