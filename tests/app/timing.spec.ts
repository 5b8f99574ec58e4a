import fs from 'node:fs';

import { readSubtitles } from '../../src/features/subtitles';
import { filmCase, srt } from '../harness/learner';
import { expect, test } from './fixtures';

const RIGHT = filmCase('lines.srt');
const { lines: LINES } = readSubtitles(fs.readFileSync(RIGHT));
const [FIRST] = LINES;
const LATE = srt(LINES.map(({ startMs, endMs, textEn }) => [startMs + 3000, endMs + 3000, textEn]));

/** Where the next whole pass of the loop starts and ends, in the film's seconds. */
const nextPass = (app) =>
  app.page.locator('video').evaluate(async (video) => {
    const seek = () => new Promise((resolve) => video.addEventListener('seeking', resolve, { once: true }));
    await seek();
    const pass = { start: video.currentTime, end: 0 };
    const watch = setInterval(() => (pass.end = Math.max(pass.end, video.currentTime)), 10);
    await seek();
    clearInterval(watch);
    return pass;
  });

async function loopsOnFirstLine(app) {
  const { start, end } = await nextPass(app);
  const room = [FIRST.startMs / 1000 - start, end - FIRST.endMs / 1000];
  return room.every((seconds) => seconds >= 0 && seconds <= 0.6);
}

test('late subtitles are put in step by one tap on a line, said once, kept, and open to adjustment', async ({
  launch,
}) => {
  let app = await launch();
  await app.importMovie(filmCase('plain.mp4'), LATE);
  await app.openLine(FIRST.textEn);
  await expect(app.text(/^The subtitles were (2\.9|3\.[01]) s late\. Fixed\.$/)).toBeVisible();
  await expect.poll(() => loopsOnFirstLine(app)).toBe(true);

  app = await launch();
  await app.tap(/Continue/);
  await expect.poll(() => loopsOnFirstLine(app)).toBe(true);
  await expect(app.text(/Fixed/)).toHaveCount(0, { timeout: 1 });

  await app.tap('Practice menu');
  await app.tap('Subtitle timing');
  const { start } = await nextPass(app);
  await app.tap('Decrease start');
  await app.tap('Decrease start');
  await expect.poll(async () => (await nextPass(app)).start).toBeCloseTo(start - 0.2, 1);
});

test('Undo brings back the file’s own times', async ({ app }) => {
  await app.importMovie(filmCase('plain.mp4'), LATE);
  await app.openLine(FIRST.textEn);
  await app.tap('Undo');
  await expect.poll(async () => (await nextPass(app)).start).toBeCloseTo(14.05, 1);
  await app.tap('Back');
  await expect(app.text(/^1 · 0:14\.2 – 0:15\.6/)).toBeVisible();
});

test('the untagged sound track that says the subtitles is chosen, and can be changed', async ({ app }) => {
  await app.importMovie(filmCase('untagged.mp4'), RIGHT);
  await app.openLine(FIRST.textEn);
  const video = app.page.locator('video');
  await expect(video).not.toHaveAttribute('src', await video.getAttribute('src'));
  await expect.poll(() => loopsOnFirstLine(app)).toBe(true);

  await app.tap('Back');
  for (const [chosen, other] of [
    [1, 0],
    [0, 1],
  ]) {
    await app.tap('Movie menu');
    await app.tap(/Sound track/);
    const tracks = app.page.getByRole('radiogroup', { name: 'Sound track' }).getByRole('radio');
    await expect(tracks.nth(chosen)).toBeChecked();
    await tracks.nth(other).click();
  }
});

for (const [video, subtitles, verdict, offer] of [
  ['silent.mp4', RIGHT, 'This film seems to have no sound', 'Replace video'],
  [
    'plain.mp4',
    srt([[2000, 4000, 'My sister sold the boat.']]),
    'These subtitles seem to be another film’s',
    'Replace subtitles',
  ],
]) {
  test(`the learner is told: ${verdict}`, async ({ app }) => {
    await app.importMovie(filmCase(video), subtitles);
    await app.openLine(/^1 ·/);
    await expect(app.text(verdict)).toBeVisible();
    await app.tap(offer);
    await expect(app.page.getByRole('dialog', { name: offer })).toBeVisible();
  });
}
