import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expect, test } from './fixtures';

/** What a browser held after the steps in make-storage-v1.ts. */
const STORAGE = JSON.parse(gunzipSync(fs.readFileSync('tests/fixtures/storage-v1.json.gz')));

/** Runs in the page. */
async function writeFile([path, base64]) {
  const [folderName, name] = path.split('/');
  const folder = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(folderName, { create: true });
  const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
  await file.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
  await file.close();
}

async function restoreStorage(context, origin) {
  const [page] = context.pages();
  await page.goto(`${origin}/metadata.json`);
  await page.evaluate((settings) => void Object.assign(localStorage, settings), STORAGE.settings);
  for (const [path, { base64, copyOf }] of Object.entries(STORAGE.files))
    await page.evaluate(writeFile, [path, base64 ?? fs.readFileSync(copyOf, 'base64')]);
}

test('a library made by format version 1 opens whole, and its results read as they did', async ({
  launch,
  server,
}) => {
  const app = await launch(async (context) => {
    await context.clock.setSystemTime('2027-01-05T12:00:00Z');
    await restoreStorage(context, server.origin);
  });
  async function expectWords(...words) {
    for (const word of words) await expect(app.button(new RegExp(`^${word}`))).toBeVisible();
  }

  await expect(app.button(/\d lines?/)).toHaveText([
    /The Last Train10 linesSample1 due/,
    /plain2 lines1 due/,
    /plain1 line/,
    /Typed2 lines/,
  ]);

  await app.tap(/Continue Learning.*I'll be back/);
  await expect(app.text('돌아올게.')).toBeVisible();
  await app.unfoldAttempts();
  await expect(app.button(/^Take \d/)).toHaveText([/No score/, /67%/, /100%/]);
  await app.tap(/^Take 3/);
  await expect(app.text("That didn't sound like this line")).toBeVisible();
  await app.tap(/^Take 2/);
  await expectWords(
    "I'll, missing",
    'be, correct, expected weak, yours strong',
    'back, correct, expected strong, yours weak',
  );
  await expect(app.text('Your voice was flat')).toBeVisible();
  await app.tap('Play take 2');
  await expect(app.button('Stop take 2')).toBeVisible();
  await app.tap('Back');

  await app.tap(/Typed.*2 lines/);
  await app.tap(/bowl of rice.*67%/);
  await app.unfoldAttempts();
  await app.tap(/^Take 1.*67%/);
  await expectWords("I'd, mispronounced", 'like, missing', 'bowl, correct', 'rice, mispronounced');
  await expect(app.text('rice sounded close to lice: r, not l')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');

  // The cue is at 4 s, and the stored offset is 1 s.
  await app.tap(/plain.*2 lines/);
  await expect(app.button(/0:05\.0 – 0:06\.5.*Good night/)).toBeVisible();
  await app.tap('Movie menu');
  await app.tap(/Open Landscape Player/);
  await app.tap('Player settings');
  await expect(app.page.getByRole('dialog')).toContainText(/Repeats per line\W*3/);
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Favourites');
  await expect(app.button(/Stage 0.*Due today/)).toHaveText([/I'll be back/, /Good night/]);
  await app.tab('Settings');
  await expect(app.button(/^Voice.*Daniel/)).toBeVisible();
  await expect(app.text(/^0\.9/)).toBeVisible();
  expect(await app.storedFiles()).toEqual(
    Object.keys(STORAGE.files)
      .filter((path) => !path.startsWith('expo-sqlite'))
      .sort(),
  );
});
