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
  expect(await app.storedFiles()).toHaveLength(3);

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

test('Line List opens at the last line practised, and follows Practice', async ({ launch }) => {
  let app = await launch();
  await app.typeLines('Long', ...Array.from({ length: 300 }, (_, at) => `This is line ${at + 1}.`));
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 50_000);
    await expect(app.text('300')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.openLine('This is line 300.');
  for (let step = 0; step < 30; step++) await app.tap('Previous line');
  expect(await app.page.getByText('This is line').count()).toBeLessThan(60);
  await app.tap('Back');
  await expect(app.button(/This is line 270\./)).toBeInViewport();

  app = await launch();
  await app.tap(/300 lines/);
  await expect(app.text('270')).toBeInViewport();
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
  await expect(app.text('Good night')).toBeVisible();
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
