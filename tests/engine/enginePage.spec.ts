import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, expect, test } from '@playwright/test';
import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';

import { ENGINE_PAGE } from '../../scripts/lib/modelFiles';
import {
  FILE_URLS,
  readSpeech,
  rounded,
  scoreInNode,
  scoreRequest,
  speechTakes,
} from '../../scripts/lib/pageTakes';
import { SAMPLE_RATE } from '../../src/constants/audio';
import { readSubtitles } from '../../src/features/subtitles';
import { cutAudio } from '../../src/services/film/cut';
import { inboxScript } from '../../src/types/engineMessages';
import { quietChromium } from '../browser';
import { createMemoryFileStore } from '../fakes/memoryFileStore';

const SAMPLE = path.resolve(__dirname, '../../assets/sample');

let browser;
test.beforeAll(async () => {
  // This flag is what `allowFileAccessFromFileURLs` sets in Android's web view.
  browser = await chromium.launch(quietChromium('--allow-file-access-from-files'));
});
test.afterAll(() => browser.close());

/** Loads the page from its file, with the bridge that react-native-webview gives it. */
async function openPage(beforeLoad = () => {}) {
  const page = await browser.newPage();
  let hear;
  const nextMessage = () => new Promise((resolve) => (hear = resolve));
  await page.exposeFunction('toApp', (json) => hear(JSON.parse(json)));
  await page.addInitScript(() => (window.ReactNativeWebView = { postMessage: window.toApp }));
  await page.addInitScript(beforeLoad);

  const loaded = nextMessage();
  await page.goto(pathToFileURL(ENGINE_PAGE).href);
  expect(await loaded).toEqual({ type: 'loaded' });

  async function ask(request) {
    const reply = nextMessage();
    await page.evaluate(inboxScript(JSON.stringify(request)));
    return reply;
  }
  return { page, ask };
}

const studyRequest = ({ bytes, startMs }, cue) => ({
  type: 'studyActor',
  cutBase64: Buffer.from(bytes).toString('base64'),
  startMs,
  context: { cue, before: null, after: null },
});

/** A 48 kHz WAV file with one spoken fixture in each channel. */
async function mixOf(files) {
  const channels = files.map(readSpeech);
  const frames = 3 * channels[2].length;
  const data = Int16Array.from({ length: frames * files.length }, (_, at) => {
    return channels[at % files.length][Math.floor(at / files.length / 3)] ?? 0;
  });
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  const format = { format: 's16', numberOfChannels: files.length, sampleRate: 3 * SAMPLE_RATE };
  await source.add(new AudioSample({ data, timestamp: 0, ...format }));
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

test.describe('the started page', () => {
  let engine;
  test.beforeAll(async () => {
    engine = await openPage();
    expect(await engine.ask({ type: 'start', fileUrls: FILE_URLS })).toEqual({ type: 'answer', value: null });
  });
  test.afterAll(() => engine.page.close());

  test('scores every spoken fixture as Node does', async () => {
    const takes = speechTakes();
    const results = [];
    for (const take of takes) results.push((await engine.ask(scoreRequest(take))).value);

    expect(results.map(({ outcome }) => outcome)).toEqual(
      expect.arrayContaining(['scored', 'different-line']),
    );
    expect(rounded(results)).toEqual(rounded(await scoreInNode(takes)));
  });

  test('finds the words of a line that is cut from the sample movie, at the film’s times', async () => {
    const { lines } = readSubtitles(fs.readFileSync(path.join(SAMPLE, 'subtitles.smi')));
    const { startMs, endMs, textEn: text } = lines.find((line) => line.textEn === "I'll be back.");
    const files = createMemoryFileStore();
    await files.write('film.mp4', fs.readFileSync(path.join(SAMPLE, 'sample.mp4')));
    const cut = await cutAudio(files, 'film.mp4', { startMs: startMs - 300, endMs: endMs + 300 });

    const { value: words } = await engine.ask(studyRequest(cut, { startMs, endMs, text }));

    expect(words).toHaveLength(3);
    expect(words[0].window.startMs).toBeGreaterThan(startMs - 150);
    expect(words[2].window.endMs).toBeLessThan(endMs + 150);
  });

  test('hears the centre of a 5.1 mix through other voices', async () => {
    const [line, other] = ['see-you-tomorrow.slt.wav', 'different-line.rms.wav'];
    const bytes = await mixOf([other, other, line, other, other, other]);
    const cue = { startMs: 60_000, endMs: 61_700, text: 'See you tomorrow.' };

    const { value: words } = await engine.ask(studyRequest({ bytes, startMs: 60_000 }, cue));

    expect(words).toHaveLength(3);
  });

  test('refuses audio that it cannot decode, and goes on working', async () => {
    const cut = { bytes: new TextEncoder().encode('not audio'), startMs: 0 };
    expect(await engine.ask(studyRequest(cut, { startMs: 0, endMs: 900, text: 'Hello.' }))).toEqual({
      type: 'refused',
      cause: 'This device cannot decode the film’s audio.',
    });
    expect(await engine.ask(scoreRequest(speechTakes()[0]))).toMatchObject({ value: { outcome: 'scored' } });
  });

  test('takes a line that looks like code as text', async () => {
    const text = '");window.ran=1;("\\");window.ran=1;//\u2028</script>`${window.ran=1}`';
    const reply = await engine.ask(scoreRequest({ ...speechTakes()[0], text }));

    expect(reply.type).toBe('answer');
    expect(await engine.page.evaluate('window.ran')).toBeUndefined();
  });

  test('caps a memory that asks for 4 GB', async () => {
    const [worker] = engine.page.workers();
    const growPast512Mb = () =>
      new WebAssembly.Memory({ initial: 1, maximum: 65_536, shared: true }).grow(8192);
    await expect(worker.evaluate(growPast512Mb)).rejects.toThrow(/Maximum memory size exceeded/);
  });

  test('cannot reach a server, from the page or from its worker', async () => {
    const reached = [];
    const server = http.createServer((request, response) => response.end(String(reached.push(request.url))));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${server.address().port}`;
    const tryFetch = (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => {},
        () => {},
      );

    await engine.page.evaluate(tryFetch, `${origin}/page`);
    await engine.page.workers()[0].evaluate(tryFetch, `${origin}/worker`);
    const blank = await browser.newPage();
    await blank.goto(`${origin}/control`);
    await blank.close();
    server.close();

    expect(reached.filter((url) => url !== '/favicon.ico')).toEqual(['/control']);
  });
});

test('a missing model file is named', async () => {
  const { ask } = await openPage();
  const name = 'moonshine_encoder.onnx';

  expect(await ask({ type: 'start', fileUrls: { ...FILE_URLS, [name]: `${FILE_URLS[name]}.gone` } })).toEqual(
    {
      type: 'failed',
      cause: 'The speech model could not be loaded. Reinstall the app if this goes on.',
      detail: expect.stringContaining(`${name} could not be read`),
    },
  );
});

test('a web view without WebAssembly says so', async () => {
  const { ask } = await openPage(() => delete window.WebAssembly);

  expect(await ask({ type: 'start', fileUrls: FILE_URLS })).toEqual({
    type: 'failed',
    cause: expect.stringContaining('WebAssembly is switched off'),
  });
});
