import { AppState, Platform } from 'react-native';

import { microphone } from './device';

const mockCalls = [];
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: async () => mockCalls.push('set mode'),
  setIsAudioActiveAsync: async (isActive) => mockCalls.push(`active ${isActive}`),
  AudioModule: {
    AudioStream: class {
      addListener = () => ({ remove() {} });
      start = async () => {};
      stop = () => mockCalls.push('stop');
      release = () => {};
    },
  },
}));

test.each([
  ['iOS takes the session back from other apps', 'ios', 'active', ['stop', 'set mode', 'active true']],
  ['iOS leaves it to them once the learner has left', 'ios', 'background', ['stop', 'set mode']],
  ["Android's routing is left alone", 'android', 'active', ['stop']],
])('after a take, %s', async (_, platform, appState, calls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  mockCalls.length = 0;
  const close = await microphone.open(() => {});
  await close();
  expect(mockCalls).toEqual(calls);
});
