import { encodeWav } from '../../src/features/recording/wav';
import { speech } from '../harness/learner';
import { expect, test } from './fixtures';

const SILENCE = encodeWav(new Int16Array(16_000));
const LANDSCAPE = { width: 844, height: 390 };

async function openTyped(app, ...lines) {
  await app.typeLines('Typed', ...lines);
  await app.openLine(lines[0]);
}

test('a silent take and a different line each get their own message, and are kept unscored', async ({
  app,
}) => {
  await openTyped(app, 'I want a bowl of rice');
  await app.say(SILENCE);
  await expect(app.text('No speech was heard')).toBeVisible();

  await app.say(speech('different-line.rms'));
  await expect(app.text("That didn't sound like this line")).toBeVisible();
  await expect(app.text(/It sounded like .*mountains/)).toBeVisible();
  await expect(app.button(/^Take \d.*No score/)).toHaveCount(2);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a take under 300 ms is discarded as too short', async ({ app }) => {
  await openTyped(app, 'Hello there');
  await app.button('Record').evaluate((disc) => {
    disc.click();
    setTimeout(() => disc.click(), 150);
  });
  await expect(app.text('Too short')).toBeVisible();
  await expect(app.button('Record')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('a double tap on Stop does not start another take', async ({ app }) => {
  await openTyped(app, 'See you tomorrow');
  const saying = app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text('5 s left')).toBeVisible();
  await app.button('Stop recording').dblclick({ delay: 40 });
  expect(await app.button('Stop recording').count()).toBe(0);
  await saying;
  await expect(app.result).toBeVisible();
});

test('when the engine cannot start the take is kept, and can be scored after a relaunch', async ({
  launch,
}) => {
  let app = await launch((context) => context.route(/\.onnx/, (route) => route.fulfill({ status: 404 })));
  await openTyped(app, 'See you tomorrow');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text('Scoring unavailable')).toBeVisible();
  await expect(app.text(/.+ The take is kept/)).toBeVisible();

  app = await launch();
  await app.tap(/Continue Learning/);
  await app.tap(/^Take 1.*No score/);
  await app.tap('Score it now');
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
});

test('a swapped sound is named, and the word, the comparison and the take can be heard', async ({
  launch,
}) => {
  const app = await launch((context) =>
    context.addInitScript(() => {
      const { pause } = HTMLAudioElement.prototype;
      window.heardSeconds = [];
      HTMLAudioElement.prototype.pause = function () {
        if (!this.paused || this.ended) window.heardSeconds.push(this.played.end(0) - this.played.start(0));
        pause.call(this);
      };
    }),
  );
  const heard = () => app.page.evaluate(() => window.heardSeconds);
  await openTyped(app, 'I want a bowl of rice');
  await app.say(speech('bowl-of-lice.rms'));
  await expect(app.button(/^rice, mispronounced/)).toBeVisible();
  await expect(app.text(/rice sounded close to lice: r, not l/)).toBeVisible();

  await app.tap('You: rice');
  await expect.poll(heard).toHaveLength(1);
  await app.tap('Voice: rice');
  await app.tap(/^Compare/);
  await expect.poll(heard).toHaveLength(2);
  const [word, sentence] = await heard();
  expect(word).toBeLessThan(0.9);
  expect(sentence).toBeGreaterThan(1.2);
  expect(await app.page.evaluate(() => window.spoken.map(({ text }) => text))).toEqual([
    'rice',
    'I want a bowl of rice',
  ]);

  await app.tap('Play take 1');
  await expect(app.button('Stop take 1')).toBeVisible();
  await expect(app.button('Play take 1')).toBeVisible();
});

test('rotating keeps a take going, and gives two columns', async ({ app }) => {
  await openTyped(app, 'See you tomorrow');
  const saying = app.say(speech('see-you-tomorrow.slt'));
  await expect(app.page.getByRole('img', { name: 'Live waveform' })).toBeVisible();
  await app.page.setViewportSize(LANDSCAPE);
  await saying;
  await expect(app.result.getByText('100%', { exact: true })).toBeInViewport();
  expect((await app.result.boundingBox()).x).toBeGreaterThan(LANDSCAPE.width / 2 - 20);
  expect((await app.button('Record').boundingBox()).x).toBeLessThan(LANDSCAPE.width / 2);
});

test('changing line ends a take, whose result goes to its own line', async ({ app }) => {
  await openTyped(app, 'See you tomorrow', '[door slams]', 'Good night');
  const saying = app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text('5 s left')).toBeVisible();
  await app.tap('Next line');
  await saying;
  await expect(app.page.getByRole('heading', { name: 'Line 3 of 3' })).toBeVisible();
  await expect(app.text(/^Listen, then say/)).toBeVisible();

  await app.tap('Back');
  await expect(app.button(/%/)).toHaveText([/See you tomorrow100%/]);
  await app.openLine('[door slams]');
  await expect(app.button('Record')).toBeDisabled();
});

test('the length limit ends a take, and says so', async ({ app }) => {
  await openTyped(app, 'Hello');
  const babble = Int16Array.from(
    { length: 16_000 * 9 },
    (_, at) => (at % 4000 < 3000 ? 8000 : 50) * Math.sin(at / 9),
  );
  await app.say(encodeWav(babble));
  await expect(app.text(/the take was cut off/)).toBeVisible();
});

test('deleting all recordings keeps the scores, and a lost one is explained', async ({ app }) => {
  await openTyped(app, 'See you tomorrow');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result).toBeVisible();
  await app.removeStoredFolder('takes');
  await app.tap('Play take 1');
  await expect(app.text('This recording is no longer on the device.')).toBeVisible();
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text('Equals your best')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Settings');
  await app.tap(/Delete all recordings/);
  await app.tap('Delete');
  await expect(app.text('All recordings deleted.')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
  await app.tab('Home');
  await app.tap(/Continue Learning/);
  await expect(app.button(/^Take \d.*100%/)).toHaveCount(2);
  await expect(app.button('Play take 2')).toBeDisabled();
});

test('a voice that never answers gives a message and leaves the screen usable', async ({ app }) => {
  await openTyped(app, 'Hello there');
  await app.page.evaluate(() => (window.voicesAreStuck = true));
  await app.tap('Play Model Voice');
  await expect(app.text(/The model voice could not speak/)).toBeVisible();
  await app.page.evaluate(() => (window.voicesAreStuck = false));
  await app.tap('Play Model Voice');
  await expect.poll(() => app.page.evaluate(() => window.spoken)).toHaveLength(1);
});
