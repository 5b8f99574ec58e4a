import { Platform } from 'react-native';

import { clearPickedCopies, pickVideoFile } from '.';

const CACHED = 'file:///cache/DocumentPicker/1.mp4';

/** The library hands over the system's own address unless it is asked for a copy. */
const mockPhone = { cached: CACHED };
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: class {
    constructor(...parts) {
      this.path = parts.join('/');
    }
    delete() {
      if (!mockPhone.folders.delete(this.path)) throw new Error('It does not exist.');
    }
  },
}));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async ({ copyToCacheDirectory = true }) => ({
    assets: [{ name: 'Film.mp4', size: 9, uri: copyToCacheDirectory ? mockPhone.cached : mockPhone.picked }],
  }),
}));

function pickOn(platform, picked) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockPhone.picked = picked;
  return pickVideoFile();
}

test('iOS takes a picked film out of the inbox that the system empties', async () => {
  const film = await pickOn('ios', 'file:///tmp/app-Inbox/Film.mp4');
  expect(film).toEqual({ name: 'Film.mp4', size: 9, uri: CACHED, isOwnCopy: true });
});

test("Android gives the learner's own file, which must never be moved", async () => {
  const film = await pickOn('android', 'content://documents/7');
  expect(film).toEqual({ name: 'Film.mp4', size: 9, uri: 'content://documents/7', isOwnCopy: false });
});

test('abandoned picks are cleared from the cache, and nothing else is', () => {
  mockPhone.folders = new Set(['cache/ImagePicker', 'cache/ExponentAsset']);
  clearPickedCopies();
  expect([...mockPhone.folders]).toEqual(['cache/ExponentAsset']);
});
