import fs from 'node:fs';
import path from 'node:path';

import { chromium, expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import { quietChromium } from '../browser';

const ROOT = path.join(__dirname, '../..');
const ORIGIN = 'http://localhost';

let browser, page;
test.beforeAll(async () => {
  const [{ text }] = buildSync({
    stdin: {
      contents: `export * from './src/services/files/fileStore.web'; export * from './src/services/film'; export * from './tests/engine/filmListening';`,
      resolveDir: ROOT,
    },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    write: false,
    globalName: 'app',
  }).outputFiles;
  browser = await chromium.launch(quietChromium('--autoplay-policy=no-user-gesture-required'));
  page = await browser.newPage();
  await page.route(`${ORIGIN}/`, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route(`${ORIGIN}/*.mp4`, (route) =>
    route.fulfill({ body: fs.readFileSync(path.join(ROOT, 'tests/fixtures/films/english-second.mp4')) }),
  );
  await page.route(`${ORIGIN}/film-cases/*`, (route) =>
    route.fulfill({ path: path.join(ROOT, 'tests/fixtures', new URL(route.request().url()).pathname) }),
  );
  await page.goto(ORIGIN);
  await page.addScriptTag({ content: text });
});
test.afterAll(() => browser.close());

test('a cut decodes to the English track, and its start time is right to a millisecond', async () => {
  // The English track beeps at each whole second; the Korean one before it is a steady tone.
  const onsets = await page.evaluate(async () => {
    await app.fileStore.bringIn({ name: 'film.mp4', uri: '/film.mp4', size: 0 }, 'videos/film.mp4');
    const found = [];
    for (const startMs of [0, 1500, 2777, 4900]) {
      const cut = await app.cutAudio(app.fileStore, 'videos/film.mp4', { startMs, endMs: startMs + 900 });
      const audio = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(cut.bytes.buffer);
      found.push(cut.startMs + audio.getChannelData(0).findIndex((sample) => Math.abs(sample) > 0.2) / 16);
    }
    return found;
  });

  expect(onsets).toEqual([0, 2000, 3000, 5000].map((ms) => expect.closeTo(ms, -0.3)));
});

/** Where a line of the plain film is in what a browser plays of a case, and in the cut that the engine studies. */
const findLine = (name, lineMs, chosenTrack?) =>
  page.evaluate(
    async ([name, lineMs, chosenTrack]) => {
      const files = app.fileStore;
      for (const film of ['plain.mp4', name]) {
        await files.bringIn({ name: film, uri: `/film-cases/${film}`, size: 0 }, `videos/${film}`);
      }
      const plain = await app.cutAudio(files, 'videos/plain.mp4', { startMs: lineMs, endMs: lineMs + 800 });
      const words = app.samplesBetween(await app.decode(plain), lineMs + 300, lineMs + 700);

      const film = `videos/${name}`;
      const track = chosenTrack ?? (await app.probeFilm(files, film, 'web')).audioTrack ?? null;
      const played = await app.play(await app.filmUri(files, film, track), lineMs - 150, lineMs + 1200);
      const cut = await app.decode(
        await app.cutAudio(files, film, { startMs: lineMs - 1500, endMs: lineMs + 3000 }, track),
      );
      return {
        isPlayed: app.timeOf(words, played) !== null,
        cutErrorMs: Math.abs((app.timeOf(words, cut) ?? Infinity) - (lineMs + 300)),
        peakBefore: Math.max(...app.samplesBetween(cut, lineMs - 1000, lineMs - 100)),
      };
    },
    [name, lineMs, chosenTrack],
  );

for (const [name, lineMs, chosenTrack] of [
  ['languages.mov', 11_200],
  ['commentary.mp4', 14_900],
  ['untagged.mp4', 14_900, 1],
  ['ac3-first.mp4', 18_400],
  ['plain.m4v', 11_200],
  ['late-clock.mp4', 11_200],
  ['two-edits.mp4', 14_900],
  ['two-edits.mp4', 18_400],
]) {
  test(`the line at ${lineMs} ms of ${name} is both what plays and what is cut`, async () => {
    const { isPlayed, cutErrorMs, peakBefore } = await findLine(name, lineMs, chosenTrack);
    expect(isPlayed).toBe(true);
    // An edit may fall inside a packet, which lasts 21 ms.
    expect(cutErrorMs).toBeLessThan(22);
    expect(peakBefore).toBeLessThan(0.02);
  });
}

test('a dub that is chosen plays and is cut in place of the English', async () => {
  expect(await findLine('languages.mov', 11_200, 0)).toMatchObject({ isPlayed: false, cutErrorMs: Infinity });
});

test("a browser's file keeps one address until it is removed", async () => {
  const result = await page.evaluate(async () => {
    const files = app.fileStore;
    await files.write('takes/a', Uint8Array.of(1, 2, 3));
    const [first, second] = await Promise.all([files.playableUri('takes/a'), files.playableUri('takes/a')]);
    const before = {
      isStable: first === second,
      bytes: [...(await files.read('takes/a'))],
    };
    await files.remove('takes/a');
    await files.remove('nowhere/a');
    const isReleased = await fetch(first).then(
      () => false,
      () => true,
    );
    return {
      ...before,
      isReleased,
      after: await files.playableUri('takes/a'),
      unmade: await files.playableUri('nowhere/a'),
    };
  });

  expect(result).toEqual({
    isStable: true,
    bytes: [1, 2, 3],
    isReleased: true,
    after: null,
    unmade: null,
  });
});

test('a write to full storage says so and leaves no file', async () => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: ORIGIN, quotaSize: 1e6 });
  const result = await page.evaluate(async () => ({
    message: await app.fileStore.write('takes/big', new Uint8Array(5e6)).catch((error) => error.message),
    left: await app.fileStore.playableUri('takes/big'),
  }));

  expect(result).toEqual({ message: expect.stringMatching(/not enough storage space/), left: null });
});
