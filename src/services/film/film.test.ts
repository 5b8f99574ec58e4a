import { BufferSource, Input, MP4 } from 'mediabunny';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { cutAudio, probeFilm } from '.';

async function storing(...names) {
  const files = createMemoryFileStore();
  for (const name of names) {
    await files.write(
      name,
      new Uint8Array(readFileSync(path.join(__dirname, '../../../tests/fixtures/films', name))),
    );
  }
  return files;
}

const secondsIn = ({ bytes }) =>
  new Input({ source: new BufferSource(bytes), formats: [MP4] }).computeDuration();

test.each([
  ['ac3.mp4', 'ios', { durationMs: expect.any(Number) }],
  ['ac3.mp4', 'android', { fault: 'audio-codec', codec: 'AC-3' }],
  ['ac3.mp4', 'web', { fault: 'audio-codec', codec: 'AC-3' }],
  ['hevc.mp4', 'android', { durationMs: expect.any(Number) }],
  ['english-second.mp4', 'android', { durationMs: expect.any(Number), audioTrack: 1 }],
  ['hevc.mp4', 'web', { fault: 'video-codec', codec: 'HEVC (H.265)' }],
])('judges %s on %s', async (name, platform, probe) => {
  expect(await probeFilm(await storing(name), name, platform)).toEqual(probe);
});

test('reads little of a large film, keeps what it read, and holds no file open', async () => {
  const files = await storing('plain.mp4');
  const padding = Buffer.alloc(50e6);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  await files.write('large.mp4', new Uint8Array(Buffer.concat([files.stored.get('plain.mp4'), padding])));

  expect(await probeFilm(files, 'large.mp4', 'ios')).toEqual({ durationMs: 130_000 });
  await cutAudio(files, 'large.mp4', { startMs: 60_000, endMs: 62_000 });
  const { bytesRead } = files.usage;
  expect(bytesRead).toBeLessThan(1e6);

  await cutAudio(files, 'large.mp4', { startMs: 61_000, endMs: 63_000 });
  expect(files.usage).toEqual({ bytesRead, openReaders: 0 });
});

test('cuts asked for at once, from different films, each cover their range', async () => {
  const films = ['plain.mp4', 'plain.mov', 'plain.mp4'];
  const files = await storing(...films);
  const cuts = await Promise.all(
    films.map((name, n) => cutAudio(files, name, { startMs: n * 1000, endMs: n * 1000 + 1500 })),
  );

  for (const [n, cut] of cuts.entries()) {
    const earlyMs = n * 1000 - cut.startMs;
    const lateMs = cut.startMs + (await secondsIn(cut)) * 1000 - (n * 1000 + 1500);
    expect(Math.min(earlyMs, lateMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(earlyMs, lateMs)).toBeLessThan(150);
  }
});

test('a line past the end, or a film that has gone, rejects and spoils no later cut', async () => {
  const files = await storing('plain.mov');
  await expect(cutAudio(files, 'plain.mov', { startMs: 9000, endMs: 9900 })).rejects.toThrow(/ends before/);
  await expect(cutAudio(files, 'gone.mp4', { startMs: 0, endMs: 900 })).rejects.toThrow(/gone.mp4/);
  expect(await secondsIn(await cutAudio(files, 'plain.mov', { startMs: 5000, endMs: 9000 }))).toBeLessThan(
    1.3,
  );
});
