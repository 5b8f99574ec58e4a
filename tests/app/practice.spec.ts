import { film, RECORD, speech, srt } from '../harness/learner';
import { expect, test } from './fixtures';

const SCENE = [
  ['See you tomorrow.', 'see-you-tomorrow.slt'],
  ['I will be back.', 'i-will-be-back.rms'],
  ['Good night.', 'good-night.rms'],
  ['The weather is lovely in the mountains today.', 'different-line.rms'],
  ['Tomorrow.', 'tomorrow.slt'],
];
const LINES = SCENE.map(([line]) => line);
const MOVIES = {
  'the film': (app) =>
    app.importMovie(
      film('plain.mp4'),
      srt(LINES.map((line, at) => [3000 * at + 1000, 3000 * at + 2000, line])),
    ),
  'typed lines': (app) => app.typeLines('Typed', ...LINES),
};

const handsFree = (app) => app.page.getByRole('switch', { name: 'Hands-free' });
const lastSpoken = (app, count) => app.page.evaluate((last) => window.spoken.slice(-last), count);

/** Runs in the page, where a test browser may refuse the real lock. */
function countWakeLocks() {
  window.wakeLocks = 0;
  navigator.wakeLock.request = async () => (window.wakeLocks++, { release: () => window.wakeLocks-- });
}
const wakeLocks = (app) => expect.poll(() => app.page.evaluate(() => window.wakeLocks));

for (const [name, addMovie] of Object.entries(MOVIES)) {
  test(`hands-free goes through five lines of ${name} with no tap, and each take lands on its own line`, async ({
    app,
  }) => {
    await addMovie(app);
    await app.openLine(LINES[0]);
    const takeCounts = await app.sayEachLine(SCENE.map(([, take]) => speech(take)));
    await handsFree(app).click();
    await expect(app.page.getByRole('heading', { name: 'Line 5 of 5' })).toBeVisible({ timeout: 90_000 });
    await expect(app.button('Start hands-free')).toBeVisible();

    for (const line of LINES.toReversed()) {
      await expect(app.result.getByRole('button', { name: /, expected/ })).toHaveText(line.split(' '));
      await expect(app.button(new RegExp(`^${takeCounts.pop()} attempt.* (9\\d|100) percent`))).toBeVisible();
      if (line !== LINES[0]) await app.tap('Previous line');
    }
  });
}

test('hands-free keeps the screen awake until a tap or leaving the app stops it', async ({ app }) => {
  await app.typeLines('Typed', ...LINES);
  await app.openLine(LINES[0]);
  await app.page.evaluate(countWakeLocks);
  await handsFree(app).click();
  await wakeLocks(app).toBe(1);
  await app.page.mouse.click(195, 450);
  await wakeLocks(app).toBe(0);

  await app.tap('Start hands-free');
  await wakeLocks(app).toBe(1);
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await wakeLocks(app).toBe(0);
  await expect(app.button('Start hands-free')).toBeVisible();
  await expect(app.text(/nothing was heard/)).toHaveCount(0, { timeout: 1000 });
});

test('a word is drilled with the actor, and one tap returns to the line, whose score stands', async ({
  app,
}) => {
  await app.tap('Load Sample Movie');
  await app.openLine("I'll be back.");
  const places = () => Promise.all([/Original/, RECORD].map((name) => app.button(name).boundingBox()));
  const placesAtFirst = await places();
  await app.say(speech('be-back.rms'));
  await app.tap(/^back, correct/);
  await app.tap('Practise “back”');

  await expect(app.page.getByRole('img', { name: /Played ([3-9]|\d\d) times/ })).toBeVisible();
  await expect(app.page.getByRole('region', { name: 'Line' }).getByRole('button')).toHaveText(['back']);
  await expect(app.button('Stop Original')).toBeVisible();
  await app.say(speech('back.rms'));
  await expect(app.button('1 attempt, lately 100 percent')).toBeVisible();
  expect(await places()).toEqual(placesAtFirst);

  await app.tap('Back to the line');
  await expect(app.button('1 attempt, lately 67 percent')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/%/)).toHaveText([/I'll be back\.67%/]);
});

test('half a sentence joins the next line, which Next then passes over', async ({ app }) => {
  await app.typeLines('Typed', 'See you', 'tomorrow.', 'Good night.');
  await app.openLine('See you');
  await app.tap('Join with next line');
  await expect.poll(() => lastSpoken(app, 1)).toMatchObject([{ text: 'See you tomorrow.' }]);
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
  await app.tap('Next line');
  await expect(app.page.getByRole('heading', { name: 'Line 3 of 3' })).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/%/)).toHaveCount(0);
});

test('the gap, Speed, Hands-free and Hide text are remembered, and the menu leads to all lines', async ({
  launch,
}) => {
  let app = await launch();
  await app.typeLines('Typed', 'See you tomorrow');
  await app.openLine('See you tomorrow');
  await app.tap('Loop on');
  await app.tap('Speed 1×');
  await handsFree(app).click();
  await app.tap('Practice menu');
  await app.page.getByRole('switch', { name: 'Hide text' }).click();
  await app.tap('Close');

  app = await launch();
  await app.tap(/Continue Learning/);
  const pass = { text: 'See you tomorrow', voice: 'Samantha', rate: 0.75 };
  await expect
    .poll(() => app.page.evaluate(() => window.spoken.slice(0, 3)))
    .toEqual([pass, { ...pass, silent: true }, pass]);
  await expect(app.button(/^Hidden word/)).toHaveCount(3);
  await expect(app.button('Start hands-free')).toBeVisible();

  await handsFree(app).click();
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.button(/^tomorrow, correct/)).toBeVisible();
  await app.tap('Practice menu');
  await app.tap('All lines');
  await expect(app.button('Movie menu')).toBeVisible();
});
