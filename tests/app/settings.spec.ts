import { expect, test } from './fixtures';

test('a preview ends with its sheet, and a removed voice is not swapped in silence', async ({ launch }) => {
  let app = await launch();
  await app.tab('Settings');
  await app.tap(/^Voice/);
  await app.page.getByRole('radio', { name: /Daniel/ }).click();
  await app.page.evaluate(() => {
    speechSynthesis.speak = (utterance) => ((window.previewing = true), utterance.onstart({}));
    speechSynthesis.cancel = () => (window.previewing = false);
  });
  await app.tap('Preview Daniel');
  await app.page.waitForFunction(() => window.previewing);
  await app.tap('Close');
  await expect.poll(() => app.page.evaluate(() => window.previewing), { timeout: 5000 }).toBe(false);

  app = await launch((context) =>
    context.addInitScript(() => {
      window.installedVoices = window.installedVoices.filter(({ name }) => name !== 'Daniel');
    }),
  );
  const notice = app.text('The voice you chose is no longer installed, so Samantha is speaking instead.');
  await app.tab('Settings');
  await expect(notice).toBeVisible();
  await app.tap('Keep Samantha');
  await expect(notice).toBeHidden();
});

test('Licences shows the third-party notices', async ({ app }) => {
  await app.tab('Settings');
  await app.tap(/^Licences/);
  await expect(app.page.getByRole('dialog')).toContainText(
    /Moonshine.*© .*Useful Sensors.*Permission is hereby granted/s,
  );
});
