import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSettings, saveSettings } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a damaged value costs only itself, and is reported once', async () => {
  await saveSettings({ voiceId: 'zoe', subtitleLang: 'ko', loop: 'gap' });
  await AsyncStorage.multiSet([
    ['settings.rate', '99'],
    ['settings.speed', '0'],
    ['settings.reminderTime', '{"cut'],
  ]);

  const settings = {
    lastLineId: null,
    voiceId: 'zoe',
    rate: 1,
    reminderOn: false,
    reminderTime: '20:00',
    subtitleLang: 'ko',
    loop: 'gap',
    speed: 1,
    handsFree: false,
    hideText: false,
  };
  expect(await loadSettings()).toEqual({ settings, damaged: true });
  expect(await loadSettings()).toEqual({ settings, damaged: false });
});
