import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { SAMPLE_RATE } from '../../src/constants/audio';

const LARGEST_AUDIO_BYTES = 2 ** 30;

/** Reads a file of one JSON object a line. */
export function readRows<Row>(file: string): Row[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as Row);
}

/** Decodes any file that ffmpeg reads to the mono samples that the engine takes, through an ffmpeg filter. */
export function decodeAudio(file: string, filter = 'anull'): Float32Array {
  const format = ['-vn', '-af', filter, '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...format, '-'], {
    maxBuffer: LARGEST_AUDIO_BYTES,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  return new Float32Array(new Uint8Array(bytes).buffer);
}
