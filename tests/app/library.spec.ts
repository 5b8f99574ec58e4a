import { film, speech, srt, textFile } from '../harness/learner';
import { expect, test } from './fixtures';

const ONE_CUE = srt([[500, 1500, 'See you tomorrow']]);
const subtitleCase = (name) => `tests/fixtures/subtitle-cases/${name}`;

test('each bad import names its cause and leaves nothing behind, and the form then works', async ({
  app,
}) => {
  const alert = app.page.getByRole('alert');
  await app.tap(/Import Movie/);
  await app.choose(/Choose video/, textFile('film.avi', 'x'));
  await expect(alert).toContainText(/MP4, MOV or MKV/);

  for (const [video, subtitles, cause] of [
    ['plain.mp4', textFile('empty.srt', ''), /empty/i],
    ['plain.mp4', subtitleCase('31-web-page.srt'), /could not be read|not .*SRT/i],
    ['plain.mp4', subtitleCase('28-korean-only.smi'), /no English/i],
    ['protected.mp4', ONE_CUE, /protected/i],
    ['ac3.mp4', ONE_CUE, /AC-3/],
    ['junk.mp4', ONE_CUE, /damaged/i],
  ]) {
    await app.choose(/Choose video/, film(video));
    await app.choose(/Choose subtitles/, subtitles);
    await app.tap('Import');
    await expect(alert).toContainText(cause);
    expect(await app.storedFiles()).toEqual([]);
  }

  await app.choose(/Choose from photo library/, film('plain.mp4'));
  await expect(app.page.getByLabel('Title')).toHaveValue('plain');
  await app.tap('Import');
  await expect(app.button(/See you tomorrow/)).toBeVisible();
});

test('quotes, markup and SQL stay text in titles and lines', async ({ app }) => {
  const awkward = `</script><img src=x onerror="alert(1)"> it's "); DROP TABLE lines; -- \${1}`;
  await app.typeLines('Before', awkward);
  await app.tap('Movie menu');
  await app.tap(/Rename/);
  await app.page.getByRole('dialog').getByLabel('Title').fill(awkward);
  await app.tap('Save');
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await expect(app.text(awkward)).toHaveCount(2);
  await app.openLine(awkward);
  await app.say(speech('different-line.rms'));
  await expect(app.text("That didn't sound like this line")).toBeVisible();
});

test('deleting a movie leaves no file, favourite or Continue card of it', async ({ launch }) => {
  let app = await launch();
  await app.importMovie(film('plain.mp4'), ONE_CUE);
  await app.openLine('See you tomorrow');
  await app.tap('Star line 1');
  await app.say(speech('see-you-tomorrow.slt'));
  await expect(app.result).toBeVisible();
  await expect.poll(app.storedFiles).toHaveLength(3);

  await app.tap('Back');
  await app.tap('Movie menu');
  await app.tap(/Delete movie/);
  await app.tap('Delete');
  await expect(app.text('Say it like the actor')).toBeVisible();
  await expect.poll(app.storedFiles).toEqual([]);

  app = await launch();
  await app.typeLines('Another', 'Hello');
  await app.tap('Back');
  await expect(app.button(/Another/)).toHaveCount(1);
  await expect(app.text('Continue Learning')).toBeHidden();
  await app.tab('Favourites');
  await expect(app.text('No starred lines yet')).toBeVisible();
});

test('deleting one of several movies leaves the others, on Home and in Favourites', async ({ app }) => {
  for (const title of ['Oldest', 'Middle', 'Newest']) {
    await app.typeLines(title, `A line of ${title}`);
    await app.tap('Star line 1');
    await expect(app.button('Unstar line 1')).toBeVisible();
    await app.tap('Back');
  }
  await app.tab('Favourites');
  await expect(app.button(/Stage 0/)).toHaveCount(3);

  await app.tab('Home');
  await app.tap(/Middle.*1 line/);
  await app.tap('Movie menu');
  await app.tap(/Delete movie/);
  await app.tap('Delete');
  await expect(app.button(/1 line/)).toHaveText([/Newest/, /Oldest/]);
  await app.tab('Favourites');
  await expect(app.button(/Stage 0/)).toHaveText([/Newest/, /Oldest/]);
});

test('loading the sample twice opens the same movie', async ({ app }) => {
  for (let time = 0; time < 2; time++) {
    await app.tap('Load Sample Movie');
    await expect(app.button(/I'll be back/)).toBeVisible();
    await app.tap('Back');
  }
  await expect(app.button(/lines.*Sample/)).toHaveCount(1);
});

test('review mode steps through the due lines of every movie', async ({ launch }) => {
  let app = await launch((context) => context.clock.setSystemTime('2027-03-03T12:00:00Z'));
  for (const [title, line] of [
    ['Older', 'Good night'],
    ['Newer', 'See you tomorrow'],
  ]) {
    await app.typeLines(title, line, 'Not starred');
    await app.tap('Star line 1');
    await expect(app.button('Unstar line 1')).toBeVisible();
    await app.tap('Back');
  }

  app = await launch((context) => context.clock.setSystemTime('2027-03-09T12:00:00Z'));
  await app.tab('Favourites');
  await app.tap(/See you tomorrow.*Due since/);
  await app.say(speech('see-you-tomorrow.slt'));
  await app.tap('Got it');
  await expect(app.button(/^night, /)).toBeVisible();
  await app.say(speech('different-line.rms'));
  await app.tap('Again');
  await app.tap('Done');
  await expect(app.button(/See you tomorrow.*Stage 1.*Due in 2 days/)).toBeVisible();
  await expect(app.button(/Good night.*Stage 0.*Due tomorrow/)).toBeVisible();
});

test('Manual Entry names what is missing, and asks before losing typed text', async ({ app }) => {
  await app.tap('Enter Lines Manually');
  await app.page.getByLabel('Lines', { exact: true }).fill('안녕하세요');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter a title.',
    'There are no English words to say here.',
  ]);
  await app.tap('Back');
  await app.tap('Cancel');
  await expect(app.page.getByLabel('Lines', { exact: true })).toHaveValue('안녕하세요');
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.text('Say it like the actor')).toBeVisible();
});

test('typed text is split and translated, and editing it keeps the stars of lines that stay', async ({
  app,
}) => {
  const box = app.page.getByLabel('Lines', { exact: true });
  const sentences = [
    'Thanks for have me here on such a cold morning.',
    'I worked with Dr. Kim for seven years in Seoul.',
    'Now I would like to learn something new with your team.',
  ];
  await app.tap('Enter Lines Manually');
  await app.page.getByLabel('Title').fill('Interview');
  await box.fill('word '.repeat(20_000));
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toContainText('too long for one line');
  await box.fill(`${sentences.join(' ')}\nGood night\n잘 자`);
  await app.tap('Split into sentences');
  await app.tap('Save');
  for (const line of [1, 2]) await app.tap(`Star line ${line}`);
  await app.page.getByRole('radio', { name: 'KO' }).click();
  await expect(app.button(/^4\s*잘 자/)).toBeVisible();

  await app.tap('Movie menu');
  await app.tap(/Edit lines/);
  await expect(box).toHaveValue([...sentences, 'Good night', '잘 자'].join('\n'));
  await box.fill('Hello\nThanks for having me here on such a cold morning.');
  await app.tap('Save');
  await expect(app.page.getByRole('dialog')).toContainText(/1 line that you have starred.*Dr\. Kim/);
  await app.tap('Remove');
  await expect(app.button('Unstar line 2')).toBeVisible();
  await app.tap('Back');
  await app.tab('Favourites');
  await expect(app.button(/Stage 0/)).toHaveText([/Thanks for having me/]);
});

test('a movie takes Korean, other subtitles and another video, and keeps its progress', async ({ app }) => {
  const sheet = app.page.getByRole('dialog');
  const cues = (fromMs, ...texts) =>
    srt(texts.map((text, at) => [fromMs + 3000 * at, fromMs + 3000 * at + 1500, text]));
  async function fromMenu(step, picker, file) {
    await app.tap('Movie menu');
    await app.tap(step);
    await app.choose(picker, file);
  }
  await app.importMovie(film('plain.mkv'), cues(1000, 'See you tomorow', 'Good night'));
  for (const line of [1, 2]) await app.tap(`Star line ${line}`);

  await fromMenu(/Add Korean subtitles/, 'Choose subtitles', cues(1000, '내일 봐', '잘 자'));
  await expect(app.text('Korean added to 2 lines.')).toBeVisible();

  await fromMenu(/Replace subtitles/, 'Choose subtitles', textFile('empty.srt', ''));
  await expect(sheet.getByRole('alert')).toContainText('empty');
  await app.choose('Choose subtitles', cues(1000, 'Another film'));
  await expect(sheet).toContainText('2 lines that you have starred');
  await app.tap('Cancel');
  await fromMenu(/Replace subtitles/, 'Choose subtitles', cues(5000, 'Hello', 'See you tomorrow.'));
  await expect(sheet).toContainText(/1 line that.*Good night/);
  await app.tap('Replace');
  await expect(app.button(/^2 · 0:08\.0.*See you tomorrow\./)).toBeVisible();

  await fromMenu(/Replace video/, 'Choose video', film('junk.mp4'));
  await expect(sheet.getByRole('alert')).toContainText('damaged');
  await app.choose('Choose video', film('plain.mp4'));
  await expect(app.text('Video replaced.')).toBeVisible();
  await expect(app.text(/Playback unavailable/)).toBeHidden();
  expect(await app.storedFiles()).toEqual([
    expect.stringMatching(/^subtitles/),
    expect.stringMatching(/\.mp4$/),
  ]);

  await app.page.getByRole('radio', { name: 'KO' }).click();
  await expect(app.button(/^2 .*내일 봐/)).toBeVisible();
  await expect(app.button('Unstar line 2')).toBeVisible();
});
