import { chromium } from '@playwright/test';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { SAMPLE_RATE } from '../../src/constants/audio';
import { decodeWav, encodeWav } from '../../src/features/recording/wav';
import { quietChromium } from '../browser';

/** A learner waits for the red button. The file does not, and on a busy machine would lose its first word. */
const LEAD_IN_SAMPLES = 0.75 * SAMPLE_RATE;

/** Serves the exported web build on a free loopback port. */
export async function serveApp() {
  if (!fs.existsSync('dist/index.html'))
    throw new Error('There is no web build. Run "npm run build:web" first.');
  const server = http.createServer(sirv('dist', { etag: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** A stand-in for one phone: a browser profile that outlives a relaunch, with a WAV file as its microphone. */
export function createDevice({ args = [], ...options } = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'shadowing-'));
  const microphone = path.join(folder, 'microphone.wav');
  let context;

  return {
    folder,
    /** The next take hears a moment's silence, this file, and then silence again. */
    willHear(wav) {
      const spoken = decodeWav(typeof wav === 'string' ? fs.readFileSync(wav) : wav);
      const samples = new Int16Array(LEAD_IN_SAMPLES + spoken.length);
      samples.set(spoken, LEAD_IN_SAMPLES);
      fs.writeFileSync(microphone, encodeWav(samples));
    },

    async launch() {
      await context?.close();
      context = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
        ...quietChromium(
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${microphone}%noloop`,
          ...args,
        ),
        viewport: { width: 390, height: 844 },
        permissions: ['microphone'],
        ...options,
      });
      return context;
    },

    async dispose() {
      await context?.close();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
