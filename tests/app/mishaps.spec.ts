import { film, speech, srt } from '../harness/learner';
import { expect, test } from './fixtures';

test('a second tab says so, and works once the first is closed', async ({ app }) => {
  await app.typeLines('Kept', 'Hello');
  const second = await app.page.context().newPage();
  await second.goto(app.page.url());
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('button', { name: /Kept/ })).toBeVisible();
});

test('damaged settings are reported, and the library is untouched', async ({ app }) => {
  await app.typeLines('Kept', 'Hello');
  await app.page.evaluate(() => localStorage.setItem('settings.rate', '{"cut'));
  await app.page.reload();
  await expect(app.text(/Some settings were damaged/)).toBeVisible();
  await expect(app.button(/Kept/)).toBeVisible();
});

test('a render error shows its cause and offers another go', async ({ app }) => {
  await app.typeLines('Kept', 'Hello');
  await app.tap('Back');
  await app.page.evaluate(() => {
    // Only Settings, which writes the speech rate, calls this.
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native
    Number.prototype.toFixed = function (digits) {
      if (digits === 1) throw new Error('A made-up fault.');
      return toFixed.call(this, digits);
    };
  });
  await app.tab('Settings');
  await expect(app.text(/A made-up fault\.\s+Nothing has been deleted/)).toBeVisible();
  await app.tap('Try again');
  await expect(app.button(/Kept/)).toBeVisible();
});

test('a full disk is named when a take cannot be saved, and leaves no file', async ({ app }) => {
  await app.typeLines('Typed', 'See you tomorrow');
  await app.openLine('See you tomorrow');
  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(app.page.url()).origin,
    quotaSize: 1,
  });
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.text(/Your take could not be saved\. .*(full|space)/)).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);
});

test('a file left by an interrupted import is gone after a relaunch', async ({ launch }) => {
  let app = await launch();
  await app.tap('Load Sample Movie');
  await expect(app.button('Movie menu')).toBeVisible();
  const kept = await app.storedFiles();
  await app.tap('Back');
  await app.fillImport(film('plain.mp4'), srt([[500, 1500, 'Hello']]));
  // The copy starts, and never ends.
  await app.page.evaluate(() => void (ReadableStream.prototype.pipeTo = () => new Promise(() => {})));
  await app.tap('Import');
  await expect.poll(async () => (await app.storedFiles()).length).toBeGreaterThan(kept.length);

  app = await launch();
  await expect.poll(app.storedFiles).toEqual(kept);
});
