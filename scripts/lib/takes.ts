import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { SAMPLE_RATE } from '../../src/constants/audio';

const LARGEST_AUDIO_BYTES = 2 ** 30;

/** Reads a file of one JSON object a line. */
export function readRows<Row>(file: string): Row[] {
  const lines = new TextDecoder().decode(readFileSync(file)).split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [JSON.parse(line) as Row];
    } catch {
      throw new Error(`Line ${index + 1} of ${file} is not JSON.`);
    }
  });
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
