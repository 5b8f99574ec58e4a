import { BufferSource, Input, MP4 } from 'mediabunny';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryFileStore } from '../../../tests/fakes/memoryFileStore';
import { cutAudio, listSoundTracks, probeFilm } from '.';

const pathOf = (name) =>
  ['films', 'film-cases']
    .map((folder) => path.join(__dirname, '../../../tests/fixtures', folder, name))
    .find(existsSync);

async function storing(...names) {
  const files = createMemoryFileStore();
  for (const name of names) {
    await files.write(name, new Uint8Array(readFileSync(pathOf(name))));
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
  ['hevc.mp4', 'ios', { durationMs: 2000 }],
  ['hev1.mp4', 'ios', { fault: 'video-codec', codec: 'HEVC (hev1)' }],
  ['hev1.mp4', 'android', { durationMs: 2000 }],
  ['mp3.mp4', 'ios', { fault: 'audio-codec', codec: 'MP3' }],
  ['mp3.mp4', 'android', { durationMs: expect.any(Number) }],
  ['mp3.mov', 'ios', { durationMs: expect.any(Number) }],
  ['mp3-then-aac.mp4', 'android', { durationMs: expect.any(Number), audioTrack: 1 }],
  ['plain.m4v', 'web', { durationMs: 22_000 }],
  ['late-clock.mp4', 'web', { durationMs: 22_000 }],
  ['two-edits.mp4', 'web', { durationMs: 22_000 }],
  ['languages.mov', 'ios', { durationMs: 22_000, audioTrack: 1 }],
  ['commentary.mp4', 'web', { durationMs: 22_000, audioTrack: 1 }],
  ['ac3-first.mp4', 'web', { durationMs: 22_011, audioTrack: 1 }],
  ['cut-off.mp4', 'web', { fault: 'incomplete' }],
])('judges %s on %s', async (name, platform, probe) => {
  expect(await probeFilm(await storing(name), name, platform)).toEqual(probe);
});

test.each(['cut-off.mp4', 'plain.mp4', 'plain.mov'])('%s is incomplete wherever it is cut', async (name) => {
  const files = await storing(name);
  const whole = files.stored.get(name);
  for (const share of [0.1, 0.3, 0.5, 0.7, 0.985]) {
    await files.write(`${share}`, whole.slice(0, whole.length * share));
    expect(await probeFilm(files, `${share}`, 'web')).toEqual({ fault: 'incomplete' });
  }
});

test.each([
  ['languages.mov', 'web', ['Korean', 'English'], [1], [null, null]],
  ['commentary.mp4', 'web', ['English, Commentary', 'English'], [1], [null, null]],
  ['ac3-first.mp4', 'web', ['English', 'English'], [1], ['This device cannot play AC-3 audio.', null]],
  ['ac3-first.mp4', 'ios', ['English', 'English'], [1, 0], [null, null]],
  ['untagged.mp4', 'android', ['Track 1', 'Track 2'], [0, 1], [null, null]],
  ['untagged.mp4', 'ios', ['Track 1', 'Track 2'], [0, 1], [null, expect.stringMatching(/no language tag/)]],
])('lists the sound tracks of %s on %s', async (name, platform, labels, candidates, obstacles) => {
  expect(await listSoundTracks(await storing(name), name, platform)).toMatchObject({
    tracks: labels.map((label, index) => ({ index, label, obstacle: obstacles[index] })),
    candidates,
  });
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
