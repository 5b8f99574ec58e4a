import { speech } from '../harness/learner';
import { expect, test } from './fixtures';

/** The runs of text that have a highlight behind them. */
const highlightsIn = (part) =>
  part
    .locator('span')
    .evaluateAll((runs) =>
      runs
        .filter((run) => getComputedStyle(run).backgroundColor !== 'rgba(0, 0, 0, 0)')
        .map((run) => run.textContent),
    );

test('a wrong sound is marked in the line and in its IPA, and taught', async ({ app }) => {
  await app.typeLines('Lunch', 'I want a bowl of rice.');
  await app.openLine('a bowl of rice');
  await app.say(speech('bowl-of-lice.slt'));
  await expect(app.button(/^rice, mispronounced/)).toBeVisible();
  expect(await highlightsIn(app.result)).toEqual(['r']);

  await app.tap(/The r sounded like l/);
  const sheet = app.page.getByRole('dialog', { name: 'rice' });
  await expect(sheet).toContainText('/raɪs/');
  await expect(sheet).toContainText('its tip touches nothing, unlike ㄹ');
  expect(await highlightsIn(sheet)).toEqual(['r', 'r']);
});
