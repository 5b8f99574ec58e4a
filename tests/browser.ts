import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const found = [process.env.CHROMIUM, ...onPath, ...USUAL_PLACES].find(
    (file) => file && fs.existsSync(file),
  );
  if (!found) {
    throw new Error(
      'The browser tests need Chromium or Google Chrome. Install one (Debian: "apt install chromium"), ' +
        'or set CHROMIUM to its path.',
    );
  }
  return found;
}

/** Launch options for a Chromium that makes no requests of its own. */
export const quietChromium = (...args) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    ...args,
  ],
});
