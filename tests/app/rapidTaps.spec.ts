import fc from 'fast-check';

import { film, speech, srt } from '../harness/learner';
import { expect, test } from './fixtures';

/** Runs in the page. Notes every moment at which a sound starts while another is going. */
function watchSounds() {
  const media = new Set();
  const tracks = [];
  window.overlaps = [];
  window.sounding = () => [
    ...[...media].filter((element) => !element.paused).map((element) => element.tagName),
    ...tracks.filter((track) => track.readyState === 'live').map(() => 'microphone'),
    ...(speechSynthesis.speaking ? ['voice'] : []),
  ];
  const check = () => window.sounding().length > 1 && window.overlaps.push(window.sounding());
  setInterval(check, 4);

  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    media.add(this);
    const playing = play.call(this);
    check();
    return playing;
  };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    tracks.push(...stream.getTracks());
    check();
    return stream;
  };
}

const LINES = ['See you tomorrow.', "I'll be back,", 'but nobody told me about the harbour.'];
const WORD = /^(you|be|told)(,|$)/;
const TAPS = {
  play: /^(Play|Stop) Original/,
  voice: /Model Voice/,
  record: /^(Record|Retry|Starting…|Stop recording|(Start|Stop) hands-free)$/,
  loop: /^Loop/,
  speed: /^Speed/,
  compare: /^Compare/,
  hearWord: /^(Voice|You): /,
  drill: /^Practise “/,
  wholeLine: /^Back to/,
  join: /^Join/,
  attempts: /^\d+ attempts?/,
  next: /^Next line/,
  previous: /^Previous line/,
  take: /^(Play|Stop) take/,
};

for (const seed of [1, 2]) {
  test(`random rapid taps never overlap sounds, strand the microphone or misplace a result (seed ${seed})`, async ({
    launch,
  }) => {
    const app = await launch((context) => context.addInitScript(watchSounds));
    await app.importMovie(
      film('plain.mp4'),
      srt(LINES.map((text, at) => [3000 * at + 1000, 3000 * at + 2500, text])),
    );
    await app.openLine(LINES[0]);
    await app.say(speech('see-you-tomorrow.slt'));
    await expect(app.result).toBeVisible();

    const step = fc.tuple(
      fc.constantFrom(...Object.keys(TAPS), 'record', 'record', 'handsFree', 'back', 'rotate'),
      fc.constantFrom(0, 0, 0, 30, 100, 400, 1500),
    );
    const press = (control) => control.evaluateAll((found) => found.at(-1)?.click());
    for (const [action, pauseMs] of fc.sample(step, { seed, numRuns: 70 })) {
      if (action === 'hearWord' || action === 'drill') {
        for (const name of [WORD, TAPS[action], 'Close']) await press(app.button(name));
      } else if (action === 'handsFree') {
        await press(app.page.getByRole('switch', { name: 'Hands-free' }));
      } else if (action === 'rotate') {
        const { width, height } = app.page.viewportSize();
        await app.page.setViewportSize({ width: height, height: width });
      } else if (action === 'back') {
        await app.tap('Back');
        await app.openLine(LINES[0]);
      } else {
        await press(app.button(TAPS[action]));
      }
      await app.page.waitForTimeout(pauseMs);
    }

    await app.tap('Back');
    await expect.poll(() => app.page.evaluate(() => window.sounding())).toEqual([]);
    expect(await app.page.evaluate(() => window.overlaps)).toEqual([]);

    // Whatever a take scored, its result must be made of its own line's words, and of no part or join.
    for (const line of LINES) {
      await app.openLine(line);
      await expect(app.button('Stop Original')).toBeVisible();
      await press(app.button(TAPS.attempts));
      for (const take of await app.button(/^Take \d.*%/).all()) {
        await take.click();
        await expect(app.button(/, (correct|mispronounced|missing)/)).toHaveText(
          line
            .slice(0, -1)
            .split(' ')
            .map((word) => new RegExp(`^${word}\\W*$`)),
        );
      }
      await app.tap('Back');
    }
  });
}
