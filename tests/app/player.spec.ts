import fs from 'node:fs';

import { readSubtitles } from '../../src/features/subtitles';
import { film, srt } from '../harness/learner';
import { expect, test } from './fixtures';
import { tapControl } from './player';

async function openPlayer(app) {
  await app.tap('Movie menu');
  await app.tap(/Open Landscape Player/);
}

const noteSeeks = (app) =>
  app.page.evaluate(() => {
    window.seeks = [];
    document.addEventListener(
      'seeking',
      ({ target }) => window.seeks.push(Math.round(target.currentTime)),
      true,
    );
  });
const newSeeks = (app) => app.page.evaluate(() => window.seeks.splice(0));

async function adjust(app, ...controls) {
  await tapControl(app, 'Player settings');
  for (const name of controls) await app.button(name).or(app.page.getByRole('radio', { name })).click();
  await app.tap('Done');
}

test('the Player runs touching cues together, ends clearly, and repeats starred lines and the list', async ({
  app,
}) => {
  const cues = [
    [5000, 5600, 'The first line.'],
    [5600, 6200, 'The second line.'],
    [9000, 9400, 'The third line.'],
  ];
  await app.importMovie(film('plain.mp4'), srt(cues));
  await noteSeeks(app);
  async function seeksToTheEnd() {
    await openPlayer(app);
    await expect(app.text('That was the last line.')).toBeVisible();
    return newSeeks(app);
  }

  expect(await seeksToTheEnd()).toEqual([5, 9]);
  await expect(app.text('The first line.')).toBeHidden();
  await adjust(app, 'Starred only', 'Increase repeats per line', 'Increase repeats of the list');
  await expect(app.text(/No starred lines to play/)).toBeVisible();

  await app.tap('Back');
  await app.tap('Star line 1');
  await app.tap('Star line 3');
  await expect(app.button(/^Unstar/)).toHaveCount(2);
  expect(await seeksToTheEnd()).toEqual([5, 5, 9, 9, 5, 5, 9, 9]);
  await app.tap('Play again');
  await expect(app.text('Round 1 / 2')).toBeVisible();
});

test('the Player hides its controls, jumps, and keeps its place through a pause, settings and reopening', async ({
  app,
}) => {
  // The first two outlast the test.
  const cues = [
    [0, 40_000],
    [42_000, 100_000],
    [110_000, 120_000],
  ].map((times, index) => [...times, `Speech ${index + 1} ${'goes on and on '.repeat(14)}`]);
  const seconds = async () => (await app.video()).currentTime;
  await app.importMovie(film('plain.mp4'), srt(cues));
  await app.tap('Star line 1');
  await openPlayer(app);
  await expect(app.button('Show controls')).toBeVisible();
  await expect(app.button('Pause')).toBeHidden();
  await tapControl(app, app.page.getByRole('slider', { name: 'Jump to line' }));
  await expect.poll(seconds).toBeGreaterThan(43);

  await expect(app.button('Show controls')).toBeVisible();
  await tapControl(app, 'Pause');
  await expect.poll(app.video).toMatchObject({ paused: true });
  const pausedAt = await seconds();
  await adjust(app, 'Increase repeats per line');
  await expect(app.text('Repeat 1 / 2')).toBeVisible();
  await app.tap('Play');
  await expect(app.button('Pause')).toBeVisible();
  expect(await seconds()).toBeGreaterThan(pausedAt - 0.3);

  await adjust(app, 'Starred only');
  await expect(app.text(/^Speech 1/)).toBeVisible();
  await adjust(app, 'All lines');
  await expect(app.text(/^Speech 2/)).toBeVisible();
  await tapControl(app, 'Back');
  await openPlayer(app);
  await expect(app.text('Line 2 / 3')).toBeVisible();
});

test('the Player puts late subtitles in step, and plays the corrected times', async ({ app }) => {
  const { lines } = readSubtitles(fs.readFileSync('tests/fixtures/film-cases/lines.srt'));
  const late = lines.map(({ startMs, endMs, textEn }) => [startMs + 3000, endMs + 3000, textEn]);
  await app.importMovie('tests/fixtures/film-cases/plain.mp4', srt(late));
  await noteSeeks(app);
  await openPlayer(app);
  await expect(app.text(/s late\. Fixed\./)).toBeVisible();
  await expect(app.button('Play again')).toBeVisible();
  await newSeeks(app);
  await app.tap('Play again');
  await app.page.waitForFunction(() => window.seeks.length > 0);
  expect((await newSeeks(app))[0]).toBe(Math.round(lines[0].startMs / 1000));
});
