import { AxeBuilder } from '@axe-core/playwright';

import { speech } from '../harness/learner';
import { expect, test } from './fixtures';
import { tapControl } from './player';

async function expectAccessible({ page }) {
  // A sheet is still fading in for a moment, which would read as poor contrast.
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);

  const tooSmall = await page
    .locator('[role=button], [role=tab], [role=radio], [role=switch], input')
    .evaluateAll((controls) =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((control) => control.outerHTML),
    );
  expect(tooSmall).toEqual([]);
}

test('no screen has a serious accessibility fault or a control under 44 points', async ({ app }) => {
  const check = async (shown) => {
    await expect(shown).toBeVisible();
    await expectAccessible(app);
  };
  await check(app.text('Say it like the actor'));
  await app.tap(/Import Movie/);
  await check(app.button('Import'));
  await app.tap('Back');
  await app.tap('Enter Lines Manually');
  await check(app.button('Save'));
  await app.tap('Back');
  await app.tap('Load Sample Movie');
  await check(app.button('Star line 1'));
  await app.tap('Movie menu');
  await check(app.button(/Rename/));
  await app.tap(/Open Landscape Player/);
  // Paused, it keeps its controls for as long as the check takes.
  await tapControl(app, 'Pause');
  await check(app.button('Play'));
  await app.tap('Back');

  await app.openLine("I'll be back.");
  await app.tap(/^Star line/);
  await check(app.button(/^back, (strong|weak)/));
  await app.tap('Practice menu');
  await check(app.button(/All lines/));
  await app.tap('Close');
  await app.say(speech('be-back.rms'));
  await app.tap('1 attempt, lately 67 percent');
  await check(app.button('Play take 1'));
  await app.tap(/^back, correct/);
  await check(app.button('Actor: back'));
  await expect(app.text('/bæk/')).toBeVisible();
  await app.tap('Close');
  await expect(
    app.page.locator('[aria-live]', { hasText: "Score 67 percent. I'll, missing." }),
  ).toBeAttached();

  await app.tap('Back');
  await app.tap('Back');
  await check(app.text('Continue Learning'));
  await app.tab('Favourites');
  await check(app.text('Stage 0'));
  await app.tab('Settings');
  await check(app.text('Speech rate'));
  await app.tap(/Voice.*Samantha/);
  await check(app.button('Preview Daniel'));
});

test('the line, Retry and the score are all in view at 390x844, and the video survives shrinking and rotation', async ({
  app,
}) => {
  await app.tap('Load Sample Movie');
  await app.openLine("I'll be back.");
  const video = await app.page.locator('video').elementHandle();
  await app.say(speech('i-will-be-back.slt'));
  const score = app.result.getByText('100%', { exact: true });
  for (const part of [app.page.locator('video'), app.button('Retry'), score, app.button(/^back, correct/)]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }

  for (const [width, height] of [
    [844, 390],
    [320, 568],
  ]) {
    await app.page.setViewportSize({ width, height });
    await expect(app.button('Retry')).toBeInViewport({ ratio: 1 });
    await expect(score).toBeInViewport({ ratio: 1 });
    await expect(app.result.getByText('You', { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(app.text(/^Every word was clear/)).toBeInViewport({ ratio: 1 });
  }
  expect(await video.evaluate(({ isConnected }) => isConnected)).toBe(true);
});

test('each of 40 words stays on a small screen and takes its own tap, also at twice the text size', async ({
  app,
}) => {
  const sentence = 'If I am a minute late, it is extraordinarily far.';
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.typeLines('Long', Array(4).fill(sentence).join(' '));
  await app.openLine(sentence);
  const words = app.page.getByRole('region', { name: 'Line' }).getByRole('button');
  await expect(words).toHaveCount(40);

  const outOfReach = () =>
    words.evaluateAll((buttons) =>
      buttons
        .filter((button) => {
          button.scrollIntoView({ block: 'center' });
          const { left, right, top, bottom } = button.querySelector('[dir]').getBoundingClientRect();
          const tapped = document.elementFromPoint((left + right) / 2, (top + bottom) / 2);
          return left < 0 || right > innerWidth || !button.contains(tapped);
        })
        .map(({ ariaLabel }) => ariaLabel),
    );
  await expect.poll(outOfReach).toEqual([]);
  // A browser has no system text size, so this stands in for it.
  await app.page.addStyleTag({ content: '[role=region] [dir] { zoom: 2 }' });
  await expect.poll(outOfReach).toEqual([]);
});
