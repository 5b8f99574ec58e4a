import { renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

import { useLandscape } from './useLandscape';

const mockCalls = [];
const screen = new EventEmitter();
const mockNavigation = {
  addListener(name, listener) {
    screen.on(name, listener);
    return () => screen.off(name, listener);
  },
};

jest.mock('../../navigation/routes', () => ({ useStack: () => mockNavigation }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: async (lock) => mockCalls.push(lock),
  unlockAsync: async () => mockCalls.push('unlock'),
}));

test('the lock is made again once the screen has slid in, and lifted on leaving', () => {
  const { unmount } = renderHook(useLandscape);
  screen.emit('transitionEnd', { data: { closing: false } });
  expect(mockCalls).toEqual(['landscape', 'landscape']);

  screen.emit('transitionEnd', { data: { closing: true } });
  unmount();
  screen.emit('transitionEnd', { data: { closing: false } });
  expect(mockCalls).toEqual(['landscape', 'landscape', 'unlock']);
});
