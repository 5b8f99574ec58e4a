import { encodeWav } from '../../src/features/recording/wav';
import { speech } from '../harness/learner';
import { expect, test } from './fixtures';

const SILENCE = encodeWav(new Int16Array(16_000));
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

async function openTyped(app, ...lines) {
  await app.typeLines('Typed', ...lines);
  await app.openLine(lines[0]);
}

/** Two taps that are 100 ms apart by the page's clock, however long the first takes to draw. */
const doubleTap = (control) =>
  control.evaluate(async (element) => {
    const firstMs = performance.now();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, 100));
    performance.now = () => firstMs + 100;
    element.click();
    delete performance.now;
  });

/**
 * Starts a take of "See you tomorrow" and waits until it stands still in the pause after the words. A take's clocks
 * count samples, so with none arriving it stays open for as long as the test needs.
 */
async function sayAndHold(app) {
  await app.page.evaluate(() => {
    const Worklet = AudioWorkletNode;
    window.AudioWorkletNode = function (context, ...rest) {
      window.AudioWorkletNode = Worklet;
      const worklet = new Worklet(context, ...rest);
      let samplesLeft = 4.5 * context.sampleRate;
      worklet.port.addEventListener('message', (event) => {
        samplesLeft -= event.data.length;
        if (samplesLeft < 0) Object.defineProperty(event, 'data', { value: new Float32Array() });
      });
      return worklet;
    };
  });
  await app.startSaying(speech('see-you-tomorrow.slt'));
  await expect(app.text('3 s')).toBeVisible();
}

test('a silent take and a different line each get their own message, and are kept unscored', async ({
  app,
}) => {
  await openTyped(app, 'I want a bowl of rice');
  // Nothing here rests on the first words, so this test also covers the browser's own capture.
  await app.page.evaluate(() => (window.hearsCaptureDevice = true));
  await app.say(SILENCE);
  await expect(app.text('No speech was heard')).toBeVisible();

  await app.say(speech('different-line.rms'));
  await expect(app.text("That didn't sound like this line")).toBeVisible();
  await expect(app.text(/It sounded like .*mountains/)).toBeVisible();
  await app.unfoldAttempts();
  await expect(app.button(/^Take \d.*No score/)).toHaveCount(2);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('Stop waits for a live microphone, and a take that ends before 300 ms is too short', async ({ app }) => {
  await openTyped(app, 'Hello there');
  await app.page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const waking = new Promise((resolve) => (window.wakeMicrophone = resolve));
    navigator.mediaDevices.getUserMedia = (constraints) => waking.then(() => open(constraints));
  });
  await app.tap('Record');
  await expect(app.button('Starting…')).toHaveText(/Starting…$/);
  await expect(app.button('Stop recording')).toBeHidden();
  await app.tap('Play Model Voice');
  await app.page.evaluate(() => window.wakeMicrophone());
  await expect(app.text('Too short')).toBeVisible();
  await expect(app.button('Record')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('the result comes before the take ends, and a double tap on Stop or Retry is one tap', async ({
  app,
}) => {
  await openTyped(app, 'See you tomorrow');
  await sayAndHold(app);
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
  await doubleTap(app.button('Stop recording'));
  await app.unfoldAttempts();
  await app.tap('Play take 1');
  await expect(app.button('Stop take 1')).toBeVisible();
  await expect(app.button('Play take 1')).toBeVisible();

  await doubleTap(app.button('Retry'));
  await expect(app.text('Listening…')).toBeVisible();
  await expect(app.button('2 attempts, lately 100, 100 percent')).toBeVisible();
});

test('a take outlives a force-quit before its end, a hung engine and a damaged model', async ({ launch }) => {
  let app = await launch((context) => context.route(/\.onnx/, () => {}));
  await openTyped(app, 'See you tomorrow');
  await app.say(speech('see-you-tomorrow.slt'));
  await app.unfoldAttempts();
  await expect(app.button(/^Take 1.*Scoring…/)).toBeVisible();

  await sayAndHold(app);
  await expect.poll(app.storedFiles).toHaveLength(2);
  // Unlike closing the page, this gives the app no warning.
  await (
    await app.page.context().newCDPSession(app.page)
  ).send('Emulation.setScriptExecutionDisabled', { value: true });
  expect(await app.button('Stop recording').count()).toBe(1);

  app = await launch((context) => context.route(/\.onnx/, (route) => route.fulfill({ body: 'damaged' })));
  await app.tap(/Continue Learning/);
  await expect(app.button('2 attempts')).toBeVisible();
  await expect(app.text(/The speech model could not be loaded.*The take is kept/)).toBeVisible();
  await expect(app.text('Scoring unavailable')).toBeVisible();
  await expect(app.text(/ERROR_CODE/)).toBeHidden();

  await app.page.context().unrouteAll();
  await app.tap('Score it now');
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
});

test('a swapped sound is named, and the word and the comparison can be heard', async ({ launch }) => {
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
  const spoken = () => app.page.evaluate(() => window.spoken.map(({ text }) => text));
  await openTyped(app, 'I want a bowl of rice');
  await app.say(speech('bowl-of-lice.slt'));
  await expect(app.text(/The r sounded like l/)).toBeVisible();
  await app.page.evaluate(() => (window.spoken = []));

  await app.tap(/^rice, mispronounced/);
  await app.tap('You: rice');
  await expect.poll(heard).toHaveLength(1);
  await app.tap('Voice: rice');
  await expect.poll(spoken).toEqual(['rice']);
  await app.tap('Close');
  await app.tap(/^Compare/);
  await expect.poll(heard).toHaveLength(2);
  const [word, sentence] = await heard();
  expect(word).toBeLessThan(0.9);
  expect(sentence).toBeGreaterThan(1.2);
  expect(await spoken()).toEqual(['rice', 'I want a bowl of rice']);

  await app.button(/^Compare/).evaluate(async (button) => {
    button.click();
    while (!speechSynthesis.speaking) await new Promise((resolve) => setTimeout(resolve));
    button.click();
  });
  await expect(app.button(/^Compare/)).toBeVisible();
  expect(await heard()).toHaveLength(2);
});

test('rotating gives two columns, and keeps a take, a replay and an open word', async ({ app }) => {
  await openTyped(app, 'See you tomorrow');
  await sayAndHold(app);
  await app.page.setViewportSize(LANDSCAPE);
  await expect(app.page.getByRole('region')).toHaveCount(2);
  await app.page.getByRole('img', { name: 'Live waveform' }).click();
  await expect(app.result.getByText('100%', { exact: true })).toBeInViewport();
  expect((await app.result.boundingBox()).x).toBeGreaterThan(LANDSCAPE.width / 2 - 20);
  expect((await app.button('Retry').boundingBox()).x).toBeLessThan(LANDSCAPE.width / 2);

  // The replay lasts until it is stopped.
  await app.page.evaluate(() => {
    HTMLAudioElement.prototype.play = function () {
      this.loop = true;
      return HTMLMediaElement.prototype.play.call(this);
    };
  });
  await app.unfoldAttempts();
  await app.tap('Play take 1');
  await app.page.setViewportSize(PORTRAIT);
  await expect(app.page.getByRole('region')).toHaveCount(1);
  await app.tap('Stop take 1');

  await app.tap(/^you, correct/);
  await app.page.setViewportSize(LANDSCAPE);
  await expect(app.page.getByRole('region')).toHaveCount(2);
  await expect(app.button('You: you')).toBeVisible();
});

test('on its side, with the result scrolled, a refused microphone is explained in view', async ({ app }) => {
  await app.page.setViewportSize(LANDSCAPE);
  await openTyped(app, 'See you tomorrow');
  await app.say(speech('see-you-tomorrow.slt'));
  await app.tap('1 attempt, lately 100 percent');
  await app.button('Play take 1').scrollIntoViewIfNeeded();
  await app.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.tap('Retry');
  await expect(app.text('The microphone is turned off')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Open Settings')).toBeInViewport({ ratio: 1 });
});

test('changing line ends a take, whose result goes to its own line', async ({ app }) => {
  await openTyped(app, 'See you tomorrow', '[door slams]', 'Good night');
  await sayAndHold(app);
  await app.tap('Next line');
  await expect(app.button('Record')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Line 3 of 3' })).toBeVisible();
  await expect(app.text(/Tap a word/)).toBeVisible();

  await app.tap('Back');
  await expect(app.button(/%/)).toHaveText([/See you tomorrow100%/]);
  await app.openLine('[door slams]');
  await expect(app.button('Record')).toBeDisabled();
});

test('a take that a long pause or the length limit cut short says so', async ({ app }) => {
  await openTyped(app, 'See you tomorrow at the station', 'Hello');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text('A pause ended the take early')).toBeInViewport();

  await app.tap('Next line');
  const babble = Int16Array.from(
    { length: 16_000 * 9 },
    (_, at) => (at % 4000 < 3000 ? 8000 : 50) * Math.sin(at / 9),
  );
  await app.say(encodeWav(babble));
  await expect(app.text('Time ran out before you finished')).toBeVisible();
});

test('deleting all recordings keeps the scores, and a lost one is explained', async ({ app }) => {
  await openTyped(app, 'See you tomorrow');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result).toBeVisible();
  await app.unfoldAttempts();
  await app.removeStoredFolder('takes');
  await app.tap('Play take 1');
  await expect(app.text('This recording is no longer on the device.')).toBeVisible();
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.button(/^2 attempts, lately 100, 100/)).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Settings');
  await app.tap(/Delete all recordings/);
  await app.tap('Delete');
  await expect(app.text('All recordings deleted.')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
  await app.tab('Home');
  await app.tap(/Continue Learning/);
  await app.unfoldAttempts();
  await expect(app.button(/^Take \d.*100%/)).toHaveCount(2);
  await expect(app.button('Play take 2')).toBeDisabled();
});

test('a voice that never answers gives a message and leaves the screen usable', async ({ app }) => {
  await openTyped(app, 'Hello there');
  await app.page.evaluate(() => (window.voicesAreStuck = true));
  await expect(app.text(/The model voice could not speak/)).toBeVisible();
  await app.page.evaluate(() => void Object.assign(window, { voicesAreStuck: false, spoken: [] }));
  await app.tap('Play Model Voice');
  await expect.poll(() => app.page.evaluate(() => window.spoken)).not.toHaveLength(0);
});
