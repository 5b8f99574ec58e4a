import { film, srt } from '../harness/learner';
import { expect, test } from './fixtures';

async function openPlayer(app) {
  await app.tap('Movie menu');
  await app.tap(/Open Landscape Player/);
}

/** Taps one of the Player's controls, bringing them back first if they have hidden. */
const use = (app, name) =>
  expect(async () => {
    if (await app.button('Show controls').isVisible()) await app.tap('Show controls');
    await app.button(name).click({ timeout: 2000 });
  }).toPass();

async function adjust(app, ...controls) {
  await use(app, 'Player settings');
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
  await app.page.evaluate(() => {
    window.seeks = [];
    document.addEventListener(
      'seeking',
      ({ target }) => window.seeks.push(Math.round(target.currentTime)),
      true,
    );
  });
  async function seeksToTheEnd() {
    await openPlayer(app);
    await expect(app.text('That was the last line.')).toBeVisible();
    return app.page.evaluate(() => window.seeks.splice(0));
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
  const cues = [0, 1, 2].map((index) => [
    index * 42_000,
    index * 42_000 + 14_000,
    `Speech ${index + 1} ${'goes on and on '.repeat(8)}`,
  ]);
  const seconds = async () => (await app.video()).currentTime;
  await app.importMovie(film('plain.mp4'), srt(cues));
  await app.tap('Star line 1');
  await openPlayer(app);
  await expect(app.button('Show controls')).toBeVisible();
  await expect(app.button('Pause')).toBeHidden();
  await app.tap('Show controls');
  await app.page.getByRole('slider', { name: 'Jump to line' }).click();
  await expect.poll(seconds).toBeGreaterThan(43);

  await use(app, 'Pause');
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
  await use(app, 'Back');
  await openPlayer(app);
  await expect(app.text('Line 2 / 3')).toBeVisible();
});
