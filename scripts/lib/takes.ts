import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE } from '../../src/constants/audio';

const FORMAT = ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le'];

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

/** Decodes many files, each through any filter given for it, in one run of ffmpeg, which takes longer to start than to decode a take. */
export function decodeAll(files: string[], filters: string[] = []): Float32Array[] {
  if (files.length === 0) return [];
  const folder = mkdtempSync(path.join(tmpdir(), 'decoded-'));
  try {
    const outputs = files.map((_, at) => path.join(folder, String(at)));
    execFileSync(
      'ffmpeg',
      [
        ...['-v', 'error'],
        ...files.flatMap((file) => ['-i', file]),
        ...outputs.flatMap((output, at) => [
          '-map',
          `${at}:a:0`,
          '-af',
          filters[at] ?? 'anull',
          ...FORMAT,
          output,
        ]),
      ],
      { stdio: 'pipe' },
    );
    return outputs.map((output) => new Float32Array(new Uint8Array(readFileSync(output)).buffer));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Decodes any file that ffmpeg reads to the mono samples that the engine takes. */
export const decodeAudio = (file: string): Float32Array => decodeAll([file])[0];
