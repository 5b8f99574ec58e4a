import * as Speech from 'expo-speech';

import { listVoices, speak, voiceInUse } from '.';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const voice = (identifier, language, name = identifier, quality = 'Default', more = {}) => ({
  identifier,
  language,
  name,
  quality,
  ...more,
});

async function listed(...installed) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(installed);
  return (await listVoices()).map(({ name, accent, quality }) => `${name}, ${accent}, ${quality}`);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('iOS voices get their true quality, best first and jokes last', async () => {
  expect(
    await listed(
      voice('com.apple.speech.synthesis.voice.Bells', 'en-US', 'Bells'),
      voice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Daniel'),
      voice('com.apple.voice.compact.ko-KR.Yuna', 'ko-KR', 'Yuna'),
      voice('com.apple.voice.enhanced.en-US.Evan', 'en-US', 'Evan (Enhanced)', 'Enhanced'),
      voice('com.apple.voice.premium.en-US.Zoe', 'en-US', 'Zoe (Premium)'),
    ),
  ).toEqual([
    'Zoe, American English, Premium',
    'Evan, American English, Enhanced',
    'Daniel, British English, Default',
    'Bells, American English, Default',
  ]);
});

test('Android ids become names, and voices that need a network are left out', async () => {
  expect(
    await listed(
      voice('en-us-x-sfg-local', 'en-US', undefined, 'Enhanced'),
      voice('en-us-x-sfg-network', 'en-US', undefined, 'Enhanced'),
      voice('en-GB-language', 'en-GB'),
      voice('Google US English', 'en-US', undefined, undefined, { localService: false }),
    ),
  ).toEqual(['Voice SFG, American English, Enhanced', 'System voice, British English, Default']);
});

test('a list that never comes is empty', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));
  const voices = listVoices();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await voices).toEqual([]);
});

test('a removed voice falls back to the best that is left', () => {
  const voices = [{ id: 'best' }, { id: 'other' }];
  expect([voiceInUse(voices, 'other').id, voiceInUse(voices, 'removed').id]).toEqual(['other', 'best']);
});

test('a voice that never starts, as on iOS with a stale id, fails and is stopped', async () => {
  const outcome = speak('Hello', { id: 'zoe', language: 'en-US' }, 0.7, new AbortController().signal).catch(
    (e) => e,
  );
  expect(Speech.speak).toHaveBeenCalledWith('Hello', expect.objectContaining({ voice: 'zoe', rate: 0.7 }));
  await jest.advanceTimersByTimeAsync(5000);
  expect((await outcome).message).toMatch('could not speak');
  expect(Speech.stop).toHaveBeenCalled();
});
