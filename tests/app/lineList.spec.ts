import { film, srt } from '../harness/learner';
import { expect, test } from './fixtures';

const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };

/** Rows whose heights differ from line to line, and between the languages. */
const BILINGUAL = srt(
  Array.from({ length: 1500 }, (_, at) => [
    2000 * at,
    2000 * at + 1500,
    `This is line ${at + 1}.${' And it goes on and on.'.repeat(at % 5)}\n대사 ${at + 1}번${at === 1233 ? ' 항구에서' : ''}`,
  ]),
);

const row = (app, number) => app.button(`Star line ${number}`);

/** The number of the topmost line that can be tapped. */
const topLine = (app) =>
  app.button(/^Star line/).evaluateAll((stars) => {
    const inView = stars.filter((star) => {
      const { x, y, width, height } = star.getBoundingClientRect();
      return star.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    return Math.min(...inView.map((star) => Number(star.ariaLabel.match(/\d+/))));
  });

test('the list keeps its place through the language switch, rotation, Practice and a relaunch', async ({
  launch,
}) => {
  let app = await launch();
  await app.importMovie(film('plain.mkv'), BILINGUAL);
  await app.page.setViewportSize(SIDEWAYS);
  await expect(row(app, 2)).toBeInViewport({ ratio: 1 });
  await app.page.setViewportSize(UPRIGHT);

  await row(app, 4).hover();
  await app.page.mouse.wheel(0, 70_000);
  await expect(app.button(/^Star line \d{3}$/).first()).toBeVisible();
  const top = await topLine(app);
  for (const change of [
    () => app.page.getByRole('radio', { name: 'KO' }).click(),
    () => app.page.setViewportSize(SIDEWAYS),
    () => app.page.getByRole('radio', { name: 'EN' }).click(),
    () => app.page.setViewportSize(UPRIGHT),
    () => app.openLine(`This is line ${top + 2}.`).then(() => app.tap('Back')),
  ]) {
    await change();
    // The place must still be right once the list has settled.
    await app.page.waitForTimeout(300);
    await expect.poll(() => topLine(app)).toBe(top);
  }

  await app.openLine(`This is line ${top}.`);
  for (let step = 0; step < 12; step++) await app.tap('Previous line');
  expect(await app.page.getByText('This is line').count()).toBeLessThan(60);
  await app.page.setViewportSize(SIDEWAYS);
  await app.tap('Back');
  await expect(row(app, top - 12)).toBeInViewport({ ratio: 1 });

  app = await launch();
  await app.tap(/1500 lines/);
  await expect(row(app, top - 12)).toBeInViewport({ ratio: 1 });
});

test('a line is found in either language, and clearing the search shows it among its neighbours', async ({
  app,
}) => {
  const search = app.page.getByRole('searchbox');
  await app.importMovie(film('plain.mkv'), BILINGUAL);
  await search.fill('harbour');
  await expect(app.text(/No line has all of those words/)).toBeVisible();
  await search.fill('LINE 777');
  await expect(app.button(/This is line/)).toHaveText([/line 777\./]);
  await search.fill('항구');
  await expect(app.button(/This is line/)).toHaveText([/line 1234\..*항구에서/]);

  await app.openLine('This is line 1234.');
  await app.tap('Back');
  await expect(app.text('1 line found')).toBeVisible();
  await app.tap('Clear search');
  for (const number of [1234, 1235]) await expect(row(app, number)).toBeInViewport();
});
