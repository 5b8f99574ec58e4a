import { expect } from '@playwright/test';

export const speech = (name) => `tests/fixtures/speech/${name}.wav`;
export const film = (name) => `tests/fixtures/films/${name}`;
export const filmCase = (name) => `tests/fixtures/film-cases/${name}`;
export const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

/** Practice's main button, before and after a take. */
export const RECORD = /^(Record|Retry)$/;

/** An SRT file of `[startMs, endMs, text]` cues. */
export function srt(cues, name = 'film.srt') {
  const time = (ms) => new Date(ms).toISOString().slice(11, 23).replace('.', ',');
  return textFile(
    name,
    cues.map(([from, to, text], at) => `${at + 1}\n${time(from)} --> ${time(to)}\n${text}\n`).join('\n'),
  );
}

/** What a learner does, in the words that they see. */
export function learnerAt(page, device) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const text = (content) =>
    page.getByText(content, { exact: typeof content === 'string' }).filter({ visible: true });
  const tap = (name) => button(name).click();

  async function choose(name, file) {
    const chooser = page.waitForEvent('filechooser');
    await tap(name);
    await (await chooser).setFiles(file);
  }

  async function fillImport(video, subtitles) {
    await tap(/Import Movie/);
    await choose(/Choose video/, video);
    await choose(/Choose subtitles/, subtitles);
  }

  async function startSaying(wav) {
    device.willHear(wav);
    await tap(RECORD);
    await expect(button('Stop recording')).toBeVisible({ timeout: 15_000 });
  }

  return {
    page,
    button,
    text,
    tap,
    choose,
    fillImport,
    startSaying,
    result: page.getByRole('region', { name: 'Result' }),
    tab: (name) => page.getByRole('tab', { name }).click(),
    openLine: (content) => page.getByRole('button').filter({ hasText: content }).click(),

    async importMovie(video, subtitles) {
      await fillImport(video, subtitles);
      await tap('Import');
      await expect(button('Movie menu')).toBeVisible({ timeout: 60_000 });
    },

    async typeLines(title, ...lines) {
      await tap('Enter Lines Manually');
      await page.getByLabel('Title').fill(title);
      await page.getByLabel('Lines', { exact: true }).fill(lines.join('\n'));
      await tap('Save');
      await expect(button('Movie menu')).toBeVisible();
    },

    /** Records a take and lets the silence rule end it. */
    async say(wav) {
      await startSaying(wav);
      await expect(button(RECORD)).toBeVisible({ timeout: 35_000 });
    },

    /** From now on, whenever the microphone opens, says the file for the line on screen. Gives each one's count. */
    async sayEachLine(wavs) {
      const counts = wavs.map(() => 0);
      await page.exposeFunction('onMicrophone', (position) => {
        counts[position - 1]++;
        device.willHear(wavs[position - 1]);
      });
      await page.evaluate(() => {
        const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        navigator.mediaDevices.getUserMedia = async (constraints) => {
          const { ariaLabel } = document.querySelector('[role=heading][aria-label^="Line "]');
          await window.onMicrophone(Number(ariaLabel.split(' ')[1]));
          return open(constraints);
        };
      });
      return counts;
    },

    unfoldAttempts: () => tap(/^\d+ attempts?/),

    video: () =>
      page
        .locator('video')
        .evaluate(({ currentTime, paused, playbackRate }) => ({ currentTime, paused, playbackRate })),

    /** The paths of the films, subtitles and takes in app storage. */
    storedFiles: () =>
      page.evaluate(async () => {
        const paths = [];
        for await (const folder of (await navigator.storage.getDirectory()).values()) {
          if (!['videos', 'subtitles', 'takes'].includes(folder.name)) continue;
          for await (const name of folder.keys()) paths.push(`${folder.name}/${name}`);
        }
        return paths.sort();
      }),

    removeStoredFolder: (name) =>
      page.evaluate(async (folderName) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
        for (const file of await Array.fromAsync(folder.keys())) await folder.removeEntry(file);
      }, name),
  };
}
