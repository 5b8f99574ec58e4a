import { film, filmCase, speech, srt } from '../harness/learner';
import { expect, test } from './fixtures';

/** Runs in the page. Follows the next tap with a slow second one, and lists the controls that taps reach meanwhile. */
function tapAgainSlowly() {
  const reached = [];
  const watching = new AbortController();
  const note = ({ target }) => {
    const control = target.closest(
      '[role=button], [role=radio], [role=tab], textarea, input:not([type=file])',
    );
    if (control) reached.push(control.ariaLabel ?? control.textContent);
  };
  addEventListener('click', note, { capture: true, signal: watching.signal });
  window.controlsReached = new Promise((resolve) => {
    const again = ({ clientX, clientY }) => {
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
      watching.abort();
      resolve(reached);
    };
    addEventListener('click', (tap) => setTimeout(again, 300, tap), { capture: true, once: true });
  });
}

/** A learner who follows each tap with one at once and another 300 ms later. Neither may reach any control. */
function clumsy(app) {
  async function tapControl(control) {
    await app.page.evaluate(tapAgainSlowly);
    await control.dblclick();
    expect(await app.page.evaluate(() => window.controlsReached), String(control)).toHaveLength(1);
  }

  async function tap(...names) {
    for (const name of names) await tapControl(app.button(name));
  }

  async function choose(name, file) {
    const chooser = app.page.waitForEvent('filechooser');
    await tap(name);
    await (await chooser).setFiles(file);
  }
  return { tapControl, tap, choose };
}

const cues = (...texts) => srt(texts.map((text, at) => [3000 * at + 1000, 3000 * at + 2500, text]));

test('double taps on adding, replacing and deleting a movie do each thing once', async ({ app }) => {
  const { tap, choose } = clumsy(app);
  await tap('Load Sample Movie', 'Back', 'Enter Lines Manually');
  await app.page.getByLabel('Title').fill('Typed');
  await app.page.getByLabel('Lines', { exact: true }).fill('Hello\nGoodbye');
  await tap('Back', 'Cancel', 'Save');
  await app.tap('Star line 2');
  for (const ending of [
    ['Back', 'Discard'],
    ['Save', 'Remove'],
  ]) {
    await tap('Movie menu', /Edit lines/);
    await app.page.getByLabel('Lines', { exact: true }).fill('Hello');
    await tap(...ending);
  }
  await tap('Back', /Import Movie/);
  await choose(/Choose video/, film('plain.mkv'));
  await choose(/Choose subtitles/, cues('See you tomorrow', 'Good night'));
  await tap('Import');
  await app.tap('Star line 2');
  await choose('Re-import video', film('plain.mov'));
  await tap('Movie menu', /Replace video/);
  await choose('Choose video', film('plain.mp4'));
  await tap('Movie menu', /Replace subtitles/);
  await choose('Choose subtitles', cues('See you tomorrow', 'Hello', 'Goodbye'));
  await tap('Replace', 'Movie menu', /Add Korean/, 'Close', 'Movie menu', /Rename/, 'Save');
  await tap('Movie menu', /Open Landscape Player/, 'Player settings', 'Done', 'Back', 'Back');
  await expect(app.button(/\d lines?/)).toHaveText([/plain3 lines/, /Typed1 line/, /10 lines/]);

  // This end of the row lies over the button that confirms.
  await tap(/plain/, 'Movie menu');
  await app.button(/Delete movie/).dblclick({ position: { x: 270, y: 30 } });
  await tap('Cancel', 'Movie menu', /Delete movie/, 'Delete');
  await expect(app.button(/\d lines?/)).toHaveText([/Typed/, /10 lines/]);
});

test('double taps on a search, a sound track and the offer to replace a film act once', async ({ app }) => {
  const { tapControl, tap, choose } = clumsy(app);
  await app.importMovie(filmCase('silent.mp4'), filmCase('lines.srt'));
  await app.page.getByRole('searchbox').fill('train');
  await tap('Clear search', /blue umbrella/, 'Replace video');
  await choose('Choose video', filmCase('untagged.mp4'));

  const secondTrack = app.page.getByRole('radio', { name: /Track 2/ });
  await tap('Movie menu', /Sound track/);
  await tapControl(secondTrack);
  await tap('Movie menu', /Sound track/);
  await expect(secondTrack).toBeChecked();
});

test('in Practice, double taps open and reset once, while steps and nudges all count', async ({ app }) => {
  const { tap, choose } = clumsy(app);
  await app.tap('Load Sample Movie');
  await tap(/The last train leaves/, 'Practice menu', /Subtitle timing/);
  await app.button('1 s later').dblclick();
  await expect(app.text('+2 s')).toBeVisible();
  await app.tap('Increase end');
  await tap('Reset this line', 'Reset all lines', 'Turn off', 'Turn on', 'Close');
  await app.button('Next line').click({ clickCount: 3 });
  await expect(app.page.getByRole('heading', { name: 'Line 4 of 10' })).toBeVisible();
  await tap(/^pocket/, 'Close', /^pocket/, 'Practise “pocket”', 'Back to the line');
  await tap('Practice menu', /Subtitle timing/);
  await app.tap('1 s later');
  await tap('Close', 'Practice menu', /All lines/, 'Movie menu', /Replace video/);
  await choose('Choose video', film('plain.mp4'));
  await tap('Reset times', 'Back', /Continue Learning/, 'Back');

  await app.importMovie(
    film('plain.mkv'),
    srt([
      [1000, 2000, 'If you go,'],
      [2000, 3000, 'and stay there,'],
      [3000, 4000, 'I will wait.'],
    ]),
  );
  await tap(/If you go/, 'Join with next line');
  await expect(app.button(/^wait/)).toBeHidden();
  await tap('Back to one line');
});

test('double taps in a review, in Settings and on a star lose nothing', async ({ launch }) => {
  let app = await launch((context) => context.clock.setSystemTime('2027-03-03T12:00:00Z'));
  await app.tap('Load Sample Movie');
  for (const line of [5, 6]) await app.tap(`Star line ${line}`);
  await expect(app.button('Unstar line 6')).toBeVisible();

  app = await launch((context) => context.clock.setSystemTime('2027-03-09T12:00:00Z'));
  const { tapControl, tap } = clumsy(app);
  await app.tab('Favourites');
  await tap(/be back.*Due since/);
  await app.say(speech('i-will-be-back.slt'));
  await tap('Again', 'Change to Got it');
  await app.say(speech('different-line.rms'));
  await tap('Got it');
  await tapControl(app.button('Change to Again').first());
  await tap('Change to Got it', 'Done');
  await expect(app.button(/Stage 1.*Due in 2 days/)).toHaveCount(2);

  await app.tab('Settings');
  await tap(/Delete all recordings/, 'Cancel');
  expect((await app.storedFiles()).filter((path) => path.startsWith('takes'))).toHaveLength(2);
  await tap(/Delete all recordings/, 'Delete', /^Voice/, 'Close', /Licences/, 'Close');

  await app.tab('Home');
  await tap(/10 lines/);
  await app.button('Unstar line 5').dblclick();
  await app.tap('Unstar line 6');
  await expect(app.button('Star line 6')).toBeVisible();
  await tap('Undo', 'Back');
  await app.tab('Favourites');
  await expect(app.button(/Stage 1.*Due in 2 days/)).toHaveCount(2);
});
