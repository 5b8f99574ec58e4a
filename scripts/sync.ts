// npm run -s sync -- [--every=N] FILM SUBTITLES...
// Imports each subtitle file afresh, opens every Nth line in order, and prints the times that each would loop on.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { range } from 'es-toolkit';

import { SAMPLE_RATE } from '../src/constants/audio';
import { createEngine } from '../src/engine';
import { type DecodedCut, dictateCut, studyCut } from '../src/engine/page/hearFilm';
import type { Engine } from '../src/engine/types';
import { readSubtitles } from '../src/features/subtitles';
import { describeCorrection, withFilmTimes } from '../src/features/timing';
import { prepareDatabase } from '../src/services/database';
import { cutAudio, listSoundTracks, type Playable, probeFilm } from '../src/services/film';
import type { AudioCut } from '../src/services/recogniserHost/types';
import { createSync } from '../src/services/sync';
import { runCommand } from './lib/command';
import { disk } from './lib/disk';
import { readModelFile } from './lib/modelFiles';
import { openSqlJs } from './lib/sqlJs';

const USAGE = 'Usage: npm run -s sync -- [--every=N] FILM SUBTITLES...';
const PLATFORM = 'android';
/** Where a Sun AU header, the simplest that ffmpeg writes, gives its own length and the channel count. */
const AU_HEADER = { length: 4, channels: 20 };

/** Does with ffmpeg what the engine page does with the browser's decoder. */
function decode({ bytes, startMs }: AudioCut): DecodedCut {
  const format = ['-ar', String(SAMPLE_RATE), '-c', 'pcm_f32be', '-f', 'au'];
  const au = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...format, '-'], {
    input: bytes,
    maxBuffer: Infinity,
  });
  const [first, count] = [au.readUInt32BE(AU_HEADER.length), au.readUInt32BE(AU_HEADER.channels)];
  const channels = range(count).map((channel) =>
    new Float32Array((au.length - first) / 4 / count).map((_, at) =>
      au.readFloatBE(first + 4 * (at * count + channel)),
    ),
  );
  return { channels, startMs };
}

async function syncFile(
  engine: Engine,
  videoPath: string,
  film: Playable,
  file: string,
  every: number,
): Promise<object> {
  const subtitles = readSubtitles(readFileSync(file));
  if ('error' in subtitles) throw new Error(`${file} cannot be imported: ${subtitles.error}`);

  const database = await prepareDatabase(await openSqlJs(), randomUUID);
  const movieId = 'movie';
  await database.movies.add(
    {
      id: movieId,
      title: file,
      videoPath,
      videoFormat: 'mp4',
      durationMs: film.durationMs,
      audioTrack: film.audioTrack ?? null,
      subtitleFormat: subtitles.format,
      subtitleOffsetMs: 0,
      isSample: false,
      hasKorean: false,
      createdAt: new Date().toISOString(),
    },
    subtitles.lines,
  );
  const sync = createSync({
    database,
    recogniser: {
      version: 'node',
      studyActor: (cut, context) => studyCut(engine, decode(cut), context),
      dictate: (cut) => dictateCut(engine, decode(cut)),
      whenFree: async () => undefined,
    },
    cutAudio: (...args) => cutAudio(disk, ...args),
    listSoundTracks: (path) => listSoundTracks(disk, path, PLATFORM),
  });

  const { signal } = new AbortController();
  const start = performance.now();
  let firstMs: number | undefined;
  const lines = [];
  for (const line of (await database.lines.list(movieId)).filter(({ index }) => index % every === 0)) {
    let actor = false;
    await sync.putInStep(line, signal, (words) => (actor = words !== null));
    const [{ index, startMs, endMs }] = withFilmTimes([line], 0, await database.timings.find(movieId));
    lines.push({ index, startMs, endMs, actor });
    firstMs ??= Math.round(performance.now() - start);
    await sync.survey(movieId, signal);
  }

  const timing = await database.timings.find(movieId);
  const { misfit } = timing;
  return { file, fits: misfit === null, misfit, announced: describeCorrection(timing), firstMs, lines };
}

async function main(...args: string[]): Promise<void> {
  const options = { every: { type: 'string', default: '1' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [videoPath, ...files] = positionals;
  if (files.length === 0 || !/^[1-9]\d*$/.test(values.every)) throw new Error(USAGE);

  const film = await probeFilm(disk, videoPath, PLATFORM);
  if ('fault' in film) throw new Error(`${videoPath} cannot be played: ${film.fault}`);
  const engine = await createEngine(readModelFile);
  for (const file of files) {
    console.log(JSON.stringify(await syncFile(engine, videoPath, film, file, Number(values.every))));
  }
}

runCommand(main);
