import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { readSubtitles } from '../../src/features/subtitles';
import { loadWithHermesGlobals } from './hermesSandbox';

const FIXTURES = path.join(__dirname, '../fixtures');
const bytesOf = (...parts) => [...fs.readFileSync(path.join(FIXTURES, ...parts))];

let onPhone;
test.beforeAll(async () => {
  onPhone = await loadWithHermesGlobals([
    ...['subtitles', 'recording', 'review', 'looping', 'wording/writtenWords'].map(
      (name) => `src/features/${name}`,
    ),
    'src/services/film',
    'tests/fakes/memoryFileStore',
  ]);
});

test('the sandbox lacks what a phone lacks', async () => {
  const kinds = await onPhone(() => [typeof WebAssembly, typeof Buffer, typeof AudioDecoder, typeof crypto]);
  expect(new Set(kinds)).toEqual(new Set(['undefined']));
  await expect(onPhone(() => new TextDecoder('euc-kr'))).rejects.toThrow(/Unknown encoding/);
});

test('subtitles in every encoding read as they do in Node', async () => {
  const names = fs.readdirSync(path.join(FIXTURES, 'subtitle-cases')).filter((name) => /^\d/.test(name));
  expect(names).toHaveLength(31);
  for (const name of names) {
    const bytes = bytesOf('subtitle-cases', name);
    const result = await onPhone((app, file) => app.readSubtitles(Uint8Array.from(file)), bytes);
    expect(result, name).toEqual(readSubtitles(Uint8Array.from(bytes)));
  }
});

test('films are probed', async () => {
  const probe = (name) =>
    onPhone(
      async (app, film) => {
        const files = app.createMemoryFileStore();
        await files.write('film', Uint8Array.from(film));
        return app.probeFilm(files, 'film', 'android');
      },
      bytesOf('films', name),
    );

  expect(await probe('plain.mp4')).toEqual({ durationMs: 130_000 });
  expect(await probe('plain.mov')).toEqual({ durationMs: 6000 });
  expect(await probe('protected.mp4')).toEqual({ fault: 'protected' });
  expect(await probe('ac3.mp4')).toEqual({ fault: 'audio-codec', codec: 'AC-3' });
  expect(await probe('junk.mp4')).toEqual({ fault: 'unreadable' });
});

test("a line's audio is cut into a film of its own", async () => {
  const { startMs, durationMs } = await onPhone(
    async (app, film) => {
      const files = app.createMemoryFileStore();
      await files.write('film', Uint8Array.from(film));
      const cut = await app.cutAudio(files, 'film', { startMs: 2000, endMs: 4000 });
      await files.write('cut', cut.bytes);
      return { startMs: cut.startMs, ...(await app.probeFilm(files, 'cut', 'android')) };
    },
    bytesOf('films', 'english-second.mp4'),
  );

  expect(startMs).toBeCloseTo(2000, -2);
  expect(durationMs).toBeCloseTo(2050, -2);
});

test('a take is resampled, stops after 3 s of silence and survives as a WAV', async () => {
  const take = await onPhone((app) => {
    const builder = app.createTakeBuilder(app.takeLimitMs({ startMs: 0, endMs: 4000, textEn: 'Hello.' }));
    let latest;
    for (let chunk = 0; !latest?.ending; chunk++) {
      const loudness = chunk >= 5 && chunk < 15 ? 0.3 : 0.0005;
      latest = builder.add(
        Float32Array.from({ length: 4800 }, (_, at) => loudness * Math.sin(at / 20)),
        48_000,
      );
    }
    const reread = app.decodeWav(app.encodeWav(latest.samples));
    return { durationMs: latest.durationMs, isIntact: reread.join() === latest.samples.join() };
  });

  expect(Math.abs(take.durationMs - 4500)).toBeLessThanOrEqual(200);
  expect(take.isIntact).toBe(true);
});

test('reviews are scheduled and grouped in calendar days', async () => {
  const result = await onPhone((app) => {
    const review = app.nextReview(
      { ...app.firstReview('a', '2027-02-20'), stage: 2 },
      'got-it',
      '2027-02-25',
    );
    const favourite = { ...review, movieId: 'm', movieTitle: 'Film', textEn: 'Hello.' };
    return {
      review,
      today: app.today(),
      due: app.describeDue(review.nextDue, '2027-03-03'),
      groups: app.groupFavourites([favourite], '2027-03-04').length,
    };
  });

  expect(result).toEqual({
    review: { lineId: 'a', stage: 3, stageBefore: 2, nextDue: '2027-03-04', lastReviewed: '2027-02-25' },
    today: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    due: expect.stringMatching(/tomorrow/i),
    groups: 1,
  });
});

test("a line loops until React Native's AbortController stops it", async () => {
  const events = await onPhone(async (app) => {
    const seen = [];
    let tick;
    const transport = {
      playFrom: (ms) => seen.push(ms),
      pause: () => seen.push('pause'),
      positionMs: () => 2200,
      setSilent: () => {},
      listen: (onTick) => ((tick = onTick), () => {}),
    };
    const stop = new AbortController();
    const range = app.padRange({ startMs: 1000, endMs: 2000 }, 150, null);
    const playing = app.playRanges(transport, () => range, stop.signal);
    [900, 2200].forEach((ms) => tick(ms));
    stop.abort();
    await playing;
    return seen;
  });

  expect(events).toEqual([850, 850, 'pause']);
});

test('the words that are spoken are told from those that are not', async () => {
  const words = await onPhone((app) =>
    app.findWrittenWords('MAN: [sighs] I’ll be back, Renée.').map(({ text }) => text),
  );
  expect(words).toEqual([expect.stringMatching(/^I.ll$/), 'be', 'back', 'Renée']);
});
