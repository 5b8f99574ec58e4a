import vm from 'node:vm';

import { act, render } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';

import { PAGE_INBOX } from '../../types/engineMessages';
import { createRecogniserHost, RecogniserView } from '.';
import { RELEASE_DELAY_MS } from './createRecogniserHost';
import { locateEngineFiles } from './engineFiles';
import { ANSWER_TIMEOUT_MS } from './EnginePage';

const FILES = { pageUrl: 'file:///cache/engine.html', fileUrls: { 'model.onnx': 'file:///cache/1.onnx' } };
const NO_SPEECH = { outcome: 'no-speech' };

let mockViews;
jest.mock('./engineFiles', () => ({ locateEngineFiles: jest.fn() }));
// Like the library's, this view takes scripts through its ref and reports events through its props.
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  class WebView extends Component {
    scripts = [];
    componentDidMount = () => mockViews.push(this);
    componentWillUnmount = () => (this.isGone = true);
    injectJavaScript = (script) => this.scripts.push(script);
    render = () => null;
  }
  return { WebView };
});

let host;
let appListeners;

const view = () => mockViews.at(-1);
const liveViews = () => mockViews.filter(({ isGone }) => !isGone);
const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const fire = (event, nativeEvent = {}) => act(async () => view().props[event]({ nativeEvent }));
const pageSays = (message) => fire('onMessage', { data: JSON.stringify(message) });
const answer = (value) => pageSays({ type: 'answer', value });

/** Runs the injected scripts, as the page would. */
function requests() {
  const received = [];
  const page = { [PAGE_INBOX]: (json) => received.push(JSON.parse(json)) };
  view().scripts.forEach((script) => vm.runInNewContext(script, page));
  return received;
}

async function startPage() {
  await wait();
  await pageSays({ type: 'loaded' });
  await answer(null);
}

function moveApp(state) {
  AppState.currentState = state;
  return act(async () => [...appListeners].forEach((listener) => listener(state)));
}

/** The outcome of a call so far. */
function track(promise) {
  const outcome = {};
  promise.then(
    (value) => (outcome.value = value),
    (error) => (outcome.error = error.message),
  );
  return outcome;
}
const score = (text = 'Hello.', samples = new Int16Array(4)) =>
  track(host.scoreTake({ samples, text, actor: null }));
const study = (text = 'Hello.') =>
  track(
    host.studyActor(
      { bytes: new Uint8Array(3), startMs: 0 },
      { cue: { startMs: 0, endMs: 900, text }, before: null, after: null },
    ),
  );

beforeEach(() => {
  jest.useFakeTimers();
  mockViews = [];
  appListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  };
  locateEngineFiles.mockReset().mockResolvedValue(FILES);
  host = createRecogniserHost();
  render(<RecogniserView host={host} />);
});

describe('a take that is coming', () => {
  test('keeps background work waiting until every reservation is released', async () => {
    const [first, second] = [host.reserve(), host.reserve()];
    const free = track(host.whenFree().then(() => 'free'));
    first();
    first();
    await wait();
    expect(free).toEqual({});

    second();
    await wait();
    expect(free).toEqual({ value: 'free' });
  });

  test('goes before the open line’s actor, who goes before dictation', async () => {
    score();
    study();
    track(host.dictate({ bytes: new Uint8Array(3), startMs: 0 }));
    await startPage();
    await answer(NO_SPEECH);
    await answer(null);
    expect(requests().map(({ type }) => type)).toEqual(['start', 'scoreTake', 'studyActor', 'dictate']);
  });
});

describe('calls', () => {
  test('nothing is loaded until the host is used', async () => {
    await wait(RELEASE_DELAY_MS);
    expect(locateEngineFiles).not.toHaveBeenCalled();
    expect(mockViews).toEqual([]);
  });

  test('a call waits for the engine to start, and carries its own samples and text exactly', async () => {
    const text = '");ran();("\\ \u2028 </script> `${ran()}` 돌아올게';
    const take = score(text, Int16Array.of(9, 1, -2, 9).subarray(1, 3));
    await startPage();
    await answer(NO_SPEECH);

    expect(requests()).toEqual([
      { type: 'start', fileUrls: FILES.fileUrls },
      {
        type: 'scoreTake',
        int16Base64: Buffer.of(1, 0, 0xfe, 0xff).toString('base64'),
        reference: { text, actor: null },
      },
    ]);
    expect(take).toEqual({ value: NO_SPEECH });
  });

  test('takes go ahead of waiting actors, newest first, and each gets its own answer', async () => {
    const calls = [study('old line'), score('early take'), score('final take'), study('new line')];
    await startPage();
    for (const value of [1, 2, 3, 4]) await answer(value);

    const asked = requests().map((request) => request.reference?.text ?? request.context?.cue.text);
    expect(asked.slice(1)).toEqual(['final take', 'early take', 'new line', 'old line']);
    expect(calls.map(({ value }) => value)).toEqual([4, 2, 1, 3]);
  });

  test('a cut that cannot be decoded is rejected without a restart', async () => {
    const actor = study();
    await startPage();
    await pageSays({ type: 'refused', cause: 'No decoder.' });

    expect(actor).toEqual({ error: 'No decoder.' });
    expect(liveViews()).toEqual([mockViews[0]]);
  });
});

describe('failures', () => {
  const MISHAPS = [
    ['iOS kills the web process', () => fire('onContentProcessDidTerminate'), /lack of memory/],
    [
      'Android kills the web process',
      () => fire('onRenderProcessGone', { didCrash: false }),
      /lack of memory/,
    ],
    ['the engine throws', () => pageSays({ type: 'failed', cause: 'bad_alloc' }), /bad_alloc/],
    ['the page goes silent', () => wait(ANSWER_TIMEOUT_MS), /too long/],
    ['the page is reloaded', () => pageSays({ type: 'loaded' }), /reloaded/],
  ];

  test.each(MISHAPS)('when %s, the take is scored on a new page', async (_, mishap) => {
    const take = score();
    await startPage();
    await mishap();
    await startPage();
    await answer(NO_SPEECH);

    expect(take).toEqual({ value: NO_SPEECH });
    expect(liveViews()).toEqual([mockViews[1]]);
  });

  test.each(MISHAPS)('when %s twice, the call is rejected with the cause', async (_, mishap, cause) => {
    const take = score();
    for (let tries = 0; tries < 2; tries++) {
      await startPage();
      await mishap();
    }

    expect(take).toEqual({ error: expect.stringMatching(cause) });
    expect(liveViews()).toEqual([]);
  });

  test('two failed starts reject all waiting calls, and a later call starts afresh', async () => {
    const waiting = [score(), study()];
    await wait();
    await wait(ANSWER_TIMEOUT_MS);
    await fire('onError', { description: 'net::ERR_FILE_NOT_FOUND' });
    expect(waiting).toEqual(Array(2).fill({ error: 'The recogniser did not load: net::ERR_FILE_NOT_FOUND' }));
    expect(mockViews).toHaveLength(2);

    const later = score();
    await startPage();
    await answer(NO_SPEECH);
    expect(later).toEqual({ value: NO_SPEECH });
  });

  test('files that cannot be unpacked are reported', async () => {
    locateEngineFiles.mockRejectedValue(new Error('ENOSPC'));
    const take = score();
    await wait();

    expect(take).toEqual({ error: expect.stringContaining('could not be unpacked') });
  });

  test('a call that breaks the engine does not take the others with it', async () => {
    const [actor, take] = [study(), score()];
    for (let tries = 0; tries < 2; tries++) {
      await startPage();
      await fire('onRenderProcessGone');
    }
    await startPage();
    await answer(null);

    expect([actor, take]).toEqual([{ value: null }, { error: expect.any(String) }]);
  });

  test('time in the background does not count as silence', async () => {
    const take = score();
    await startPage();
    await moveApp('background');
    await wait(10 * ANSWER_TIMEOUT_MS);
    await moveApp('active');
    await answer(NO_SPEECH);

    expect(take).toEqual({ value: NO_SPEECH });
    expect(mockViews).toHaveLength(1);
  });

  test('a page killed in the background is started again only when the app returns', async () => {
    host.retain();
    await startPage();
    await moveApp('background');
    await fire('onContentProcessDidTerminate');
    await wait(ANSWER_TIMEOUT_MS);
    expect(liveViews()).toEqual([]);

    await moveApp('active');
    expect(liveViews()).toEqual([mockViews[1]]);
  });
});

describe('release', () => {
  test('the page stays while anyone holds it, and goes a while after the last lets go', async () => {
    const [first, second] = [host.retain(), host.retain()];
    await startPage();
    first();
    first();
    await wait(2 * RELEASE_DELAY_MS);
    second();
    await wait(RELEASE_DELAY_MS - 1);
    expect(liveViews()).toHaveLength(1);

    await wait(1);
    expect(liveViews()).toEqual([]);
    expect(appListeners.size).toBe(0);
  });

  test('coming back in time keeps the same page', async () => {
    const release = host.retain();
    await startPage();
    release();
    await wait(RELEASE_DELAY_MS - 1);
    host.retain();
    await wait(2 * RELEASE_DELAY_MS);

    expect(liveViews()).toEqual([mockViews[0]]);
  });

  test('a call in progress is finished first', async () => {
    const release = host.retain();
    await startPage();
    release();
    await wait(RELEASE_DELAY_MS - 1);
    const take = score();
    await wait(2);
    await answer(NO_SPEECH);
    expect(take).toEqual({ value: NO_SPEECH });

    await wait(RELEASE_DELAY_MS);
    expect(liveViews()).toEqual([]);
  });
});

test('the web view may read the engine’s folder, and neither opens nor hands on any other address', async () => {
  host.retain();
  await wait();
  const { props } = view();
  expect(props).toMatchObject({
    allowFileAccessFromFileURLs: true,
    allowingReadAccessToURL: 'file:///cache/',
  });

  const decide = jest.fn();
  const request = createOnShouldStartLoadWithRequest(
    decide,
    props.originWhitelist,
    props.onShouldStartLoadWithRequest,
  );
  for (const url of [FILES.pageUrl, 'https://example.com/', 'tel:1']) request({ nativeEvent: { url } });

  expect(decide.mock.calls.map(([isAllowed]) => isAllowed)).toEqual([true, false, false]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
