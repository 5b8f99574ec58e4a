import { AppState } from 'react-native';

import { microphone, recordTake } from '.';
import { createTakeBuilder } from '../../features/recording';

/** What iOS does: the stream takes the session for recording, and stopping it does not give it back. */
const mockPhone = {};
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false }),
  requestRecordingPermissionsAsync: async () => ({ granted: mockPhone.allows }),
  setAudioModeAsync: async (mode) => void (mockPhone.session = mode),
  AudioModule: {
    AudioStream: class {
      addListener(_, listener) {
        mockPhone.deliver = (ms) =>
          listener({ data: new Float32Array(44.1 * ms).buffer, sampleRate: 44_100 });
        return { remove: () => (mockPhone.deliver = null) };
      }
      async start() {
        mockPhone.session = 'record';
        if (mockPhone.busy) throw new Error('AudioStreamInitializationException');
        mockPhone.streaming = true;
      }
      stop() {
        mockPhone.streaming = false;
      }
      release() {}
    },
  },
}));

const LOUDSPEAKER = { playsInSilentMode: true, allowsRecording: false, shouldRouteThroughEarpiece: false };

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockPhone, { allows: true, busy: false, streaming: false, session: null });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    mockPhone.setAppState = listener;
    return { remove() {} };
  });
});

async function start() {
  const stop = new AbortController();
  const outcome = recordTake(microphone, createTakeBuilder(7000), () => {}, stop.signal).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(100);
  return { stop, outcome };
}

test.each([
  ['a second tap', (stop) => stop.abort()],
  ['locking the phone', () => mockPhone.setAppState('background')],
  ['a call, which stops the stream without a word', () => jest.advanceTimersByTime(2000)],
])('%s ends the take, keeps it, and gives the loudspeaker back', async (_, end) => {
  const { stop, outcome } = await start();
  mockPhone.deliver(1000);
  end(stop);
  expect((await outcome).durationMs).toBeCloseTo(1000, -1);
  expect(mockPhone).toMatchObject({ streaming: false, session: LOUDSPEAKER });
});

test('a refusal is told apart from other failures', async () => {
  mockPhone.allows = false;
  expect(await (await start()).outcome).toBe('denied');
});

test('a microphone that is in use is explained, and the loudspeaker given back', async () => {
  mockPhone.busy = true;
  expect((await (await start()).outcome).message).toMatch('Another app');
  expect(mockPhone.session).toMatchObject(LOUDSPEAKER);
});

test('a microphone that never delivers is closed and explained', async () => {
  const { outcome } = await start();
  jest.advanceTimersByTime(5000);
  expect((await outcome).message).toMatch('gave no sound');
  expect(mockPhone.streaming).toBe(false);
});
