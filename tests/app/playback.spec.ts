import { film, srt } from '../harness/learner';
import { expect, test } from './fixtures';

const CUES = [
  [5000, 5400, 'The first line.'],
  [9000, 9400, 'The second line.'],
  [129_500, 131_000, 'The very end.'],
  [200_000, 201_000, 'After the credits.'],
];

test.beforeEach(async ({ app }) => {
  await app.importMovie(film('plain.mp4'), srt(CUES));
  await app.page.evaluate(() => {
    window.seeks = [];
    document.addEventListener(
      'seeking',
      ({ target }) => window.seeks.push(Number(target.currentTime.toFixed(1))),
      true,
    );
  });
});

const seeks = (app) => app.page.evaluate(() => window.seeks);
/** The count, once it has reached this. Any one figure shows for less than a second. */
const passes = (app, least) =>
  app.page.getByRole('img', { name: new RegExp(`Played ([${least}-9]|\\d\\d) times`) });

test('a line loops from the moment it opens, slows down, and stops at its end with Loop off', async ({
  app,
}) => {
  await app.openLine('The first line.');
  await expect(passes(app, 3)).toBeVisible();
  await app.tap('Speed 1×');
  await expect.poll(app.video).toMatchObject({ paused: false, playbackRate: 0.75 });

  await app.tap('Loop on');
  await app.tap('Loop with a gap');
  await expect(app.button('Play Original')).toBeVisible();
  const played = await app.page
    .locator('video')
    .evaluate(({ played }) => [played.start(0), played.end(played.length - 1)]);
  expect([played[0], played[1] >= 5.5, played[1] < 9]).toEqual([expect.closeTo(4.85, 1), true, true]);
});

test('a line that ends with the film loops, and one beyond it says why it cannot', async ({ app }) => {
  await app.openLine('The very end.');
  await expect(passes(app, 3)).toBeVisible();
  await app.tap('Next line');
  await expect(app.text(/lies outside the video/)).toBeVisible();
  await expect(app.button('Play Original')).toBeDisabled();
  await expect.poll(app.video).toMatchObject({ paused: true });
});

test('the subtitle offset moves the loop and the listed times', async ({ app }) => {
  await app.openLine('The first line.');
  await app.tap('Practice menu');
  await app.tap('Subtitle timing');
  await app.tap('1 s later');
  await app.tap('0.1 s earlier');
  await expect(app.text('+0.9 s')).toBeVisible();
  await expect.poll(async () => (await seeks(app)).at(-1)).toBeCloseTo(5.75, 0.5);
  await app.tap('Close');
  await app.tap('Back');
  await expect(app.text('1 · 0:05.9 – 0:06.3')).toBeVisible();
});

test('a pause from outside the app shows, and Play from outside loops the line again', async ({ app }) => {
  await app.openLine('The first line.');
  await expect(passes(app, 2)).toBeVisible();
  // In mid-pass, since at its very end the loop would play on before it heard of the pause.
  await app.page
    .locator('video')
    .evaluate((video) => video.addEventListener('seeked', () => video.pause(), { once: true }));
  await app.tap('Play Original');
  await app.tap('Stop Original');
  await expect.poll(app.video).toMatchObject({ paused: true });
  await app.page.locator('video').evaluate((video) => void video.play());
  await expect(app.button('Stop Original')).toBeVisible();
});

test('a missing video offers Re-import, which keeps all progress', async ({ app }) => {
  await app.tap('Star line 1');
  await expect(app.button('Unstar line 1')).toBeVisible();
  await app.removeStoredFolder('videos');
  await app.openLine('The first line.');
  await expect(app.text('The video file is missing')).toBeVisible();
  await expect(app.button('Play Original')).toBeDisabled();

  await app.choose('Re-import video', film('plain.mp4'));
  await expect(passes(app, 2)).toBeVisible();
  await expect(app.button('Unstar line 1')).toBeVisible();
});
