import { film, speech, srt } from '../harness/learner';
import { expect, test } from './fixtures';

test('check 1: a fresh install shows the three start buttons and nothing else', async ({ app }) => {
  await expect(app.page.getByRole('button')).toHaveText([
    /Load Sample Movie/,
    'Import Movie',
    'Enter Lines Manually',
  ]);
  await expect(app.text('Continue Learning')).toBeHidden();
});

test('check 2: an MP4 and an SRT of 120 cues list 120 lines with their times', async ({ app }) => {
  const cues = Array.from({ length: 120 }, (_, at) => [
    1000 * at + 200,
    1000 * at + 900,
    `This is cue ${at + 1}.`,
  ]);
  await app.importMovie(film('plain.mp4'), srt(cues));
  await expect(app.page.getByRole('heading', { name: 'plain' })).toBeVisible();

  const rows = new Set();
  const numbersOf = (texts) => [...texts].map((text) => parseInt(text)).sort((a, b) => a - b);
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    const drawn = await app.button(/This is cue/).allTextContents();
    for (const row of drawn) rows.add(row);
    // Rows that are drawn late can be scrolled past, so head for the first that is still unread.
    const unread = numbersOf(rows).filter((number, at) => number === at + 1).length + 1;
    await app.page.mouse.wheel(0, unread < numbersOf(drawn)[drawn.length >> 1] ? -600 : 600);
    expect(rows.size).toBe(120);
  }).toPass({ intervals: [100] });
  const clock = (at) => `${Math.floor(at / 60)}:${String(at % 60).padStart(2, '0')}`;
  expect(rows).toEqual(
    new Set(cues.map(([, , text], at) => `${at + 1} · ${clock(at)}.2 – ${clock(at)}.9${text}`)),
  );
});

test('check 3: an SMI with English and Korean shows Korean on KO', async ({ app }) => {
  await app.importMovie(film('plain.mov'), 'tests/fixtures/subtitle-cases/19-runs-cp949.smi');
  await expect(app.button(/[가-힣]/)).toHaveCount(0);
  await app.page.getByRole('radio', { name: 'KO' }).click();
  await app
    .button(/[가-힣]/)
    .first()
    .click();
  await app.tap('Practice menu');
  await expect(app.page.getByRole('switch', { name: 'Korean translation' })).toBeChecked();
  await expect(app.text(/[가-힣]/)).toHaveCount(1);
});

test('check 4: an MKV lists its lines, shows the banner and cannot play', async ({ app }) => {
  await app.importMovie(film('plain.mkv'), srt([[500, 1500, 'Hello there.']]));
  await expect(app.text('Playback unavailable; convert to MP4')).toBeVisible();
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  await app.openLine('Hello there.');
  await expect(app.button('Play Original')).toBeDisabled();
  await expect(app.button('Record')).toBeEnabled();
});

// A browser cannot lock a phone. This shows that the loop needs neither a visible page nor a timeout or
// animation frame, which is what a locked Android takes away. It cannot show that the system keeps the app alive.
for (const [loop, volumes] of [
  ['loop', [1, 1, 1, 1, 1, 1]],
  ['loop with a gap', [0, 0, 0, 1, 1, 1]],
]) {
  test(`check 5: the ${loop} goes on while the app is hidden and its timers are stopped`, async ({ app }) => {
    await app.importMovie(film('plain.mp4'), srt([[5000, 5500, 'Round again.']]));
    await app.openLine('Round again.');
    await expect(app.button('Stop Original')).toBeVisible();
    if (volumes.includes(0)) await app.tap('Loop on');
    await expect(app.button(new RegExp(`^${loop}`, 'i'))).toBeVisible();
    const passes = await app.page.evaluate(async () => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
      window.setTimeout = window.requestAnimationFrame = () => 0;
      const video = document.querySelector('video');
      const starts = [];
      while (starts.length < 6) {
        await new Promise((resolve) => video.addEventListener('seeking', resolve, { once: true }));
        starts.push({ at: video.currentTime, volume: video.volume, muted: video.muted });
      }
      return starts;
    });
    expect(passes.toSorted((a, b) => a.volume - b.volume)).toEqual(
      volumes.map((volume) => ({ at: expect.closeTo(4.85, 1), volume, muted: false })),
    );
  });
}

for (const voice of ['slt', 'rms', 'awb']) {
  test(`checks 6 and 7: for "I'll be back", ${voice} scores 100 with "I will be back" and 67 with "be back"`, async ({
    app,
  }) => {
    await app.tap('Load Sample Movie');
    await app.openLine("I'll be back.");
    await expect(app.button('Stop Original')).toBeVisible();

    await app.say(speech(`i-will-be-back.${voice}`));
    await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
    for (const word of ["I'll", 'be', 'back']) {
      await expect(app.button(new RegExp(`^${word}, correct, expected \\w+, yours`))).toBeVisible();
    }
    await expect(app.result.getByText('Actor', { exact: true })).toBeVisible();

    await app.say(speech(`be-back.${voice}`));
    await expect(app.result.getByText('67%', { exact: true })).toBeVisible();
    await expect(app.button(/, missing/)).toHaveText("I'll");
    await expect(app.button('2 attempts, lately 100, 67 percent')).toBeVisible();
  });
}

const PLACES = [
  { name: 'at 08:00 in Seoul', timezoneId: 'Asia/Seoul', offset: '+09:00', hour: '08:00' },
  // Clocks there go forward on 14 March 2027, inside the last interval.
  {
    name: 'across a daylight-saving change',
    timezoneId: 'America/New_York',
    offset: '-05:00',
    hour: '23:30',
  },
];

for (const { name, timezoneId, offset, hour } of PLACES) {
  test.describe(name, () => {
    test.use({ deviceOptions: { timezoneId } });
    const march = (day) => new Date(`2027-03-${String(day).padStart(2, '0')}T${hour}:00${offset}`);
    const on = (day) => (context) => context.clock.setSystemTime(march(day));

    test('check 8: a line starred today is due tomorrow at stage 0', async ({ launch }) => {
      let app = await launch(on(13));
      await app.typeLines('Typed', 'See you tomorrow');
      await app.tap('Star line 1');
      await app.tap('Back');
      await app.tab('Favourites');
      await expect(app.button(/See you tomorrow.*Stage 0.*Due tomorrow/)).toBeVisible();

      app = await launch((context) => context.clock.setSystemTime(new Date(`2027-03-14T00:05:00${offset}`)));
      await expect(app.button(/Typed.*1 due/)).toBeVisible();
    });

    test('check 9: Got it on a due stage-2 line gives stage 3, due in 7 days', async ({ launch }) => {
      let app = await launch(on(3));
      await app.typeLines('Typed', 'See you tomorrow');
      await app.tap('Star line 1');
      await expect(app.button('Unstar line 1')).toBeVisible();

      for (const [stage, day] of [4, 6, 10].entries()) {
        app = await launch(on(day));
        await app.tab('Favourites');
        await app.tap(new RegExp(`Stage ${stage}.*Due today`));
        await expect(app.button('Got it')).toBeHidden();
        await app.say(speech('see-you-tomorrow.slt'));
        await app.tap('Got it');
        await app.tap('Done');
        await expect(app.button(new RegExp(`Stage ${stage + 1}`))).toBeVisible();
      }
      await expect(app.button(/Stage 3.*Due in 7 days, Mar 17/)).toBeVisible();
    });
  });
}

test.describe('with the microphone denied', () => {
  test.use({ deviceOptions: { permissions: [], args: ['--use-fake-ui-for-media-stream=deny'] } });

  test('check 10: Record explains, and offers Settings', async ({ app }) => {
    await app.typeLines('Typed', 'Hello there');
    await app.openLine('Hello there');
    await app.tap('Record');
    await expect(app.text('The microphone is turned off')).toBeVisible();
    await app.tap('Open Settings');
    await expect(app.text(/allow Microphone/)).toBeVisible();
    await expect(app.button('Record')).toBeEnabled();
  });
});

test('check 11: after a force-quit, Continue opens the same line', async ({ launch }) => {
  let app = await launch();
  await app.typeLines('Typed', 'First line', 'See you tomorrow', 'Last line');
  await app.openLine('First line');
  await app.tap('Next line');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result).toBeVisible();

  app = await launch();
  await app.tap(/Continue Learning.*See you tomorrow.*Typed/);
  await expect(app.page.getByRole('heading', { name: 'Line 2 of 3' })).toBeVisible();
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
});

test('check 12: typed lines are read by the chosen voice, recorded and scored', async ({ app }) => {
  await app.tab('Settings');
  await app.tap('Decrease speech rate');
  await app.tap(/Voice.*Samantha/);
  await expect(app.page.getByRole('radio')).toHaveText([/Samantha/, /Daniel/]);
  await app.page.getByRole('radio', { name: 'Daniel' }).click();
  await app.tap('Close');
  await app.tab('Home');

  await app.typeLines('Typed', '[sighs] See you tomorrow', '', '  Good night  ');
  await expect(app.button(/^Star line/)).toHaveCount(2);
  await app.openLine('See you tomorrow');
  await expect(app.button('Play Original')).toBeDisabled();
  await app.tap('Stop Model Voice');
  await app.page.evaluate(() => (window.spoken = []));
  await app.tap('Play Model Voice');
  await expect
    .poll(() => app.page.evaluate(() => window.spoken[0]))
    .toEqual({ text: 'See you tomorrow', voice: 'Daniel', rate: 0.9 });

  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result.getByText('100%', { exact: true })).toBeVisible();
  await expect(app.result.getByText('Typical')).toBeVisible();
});
