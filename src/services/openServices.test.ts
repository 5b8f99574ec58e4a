import { openSqlJs } from '../../tests/fakes/sqlJsDatabase';

/** What Android does: every opening shares one native handle, which dies when any of them is collected. */
const mockPhone = {};
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    mockPhone.openings += 1;
    const call =
      (name) =>
      async (...args) => {
        if (mockPhone.fault) throw new Error(mockPhone.fault);
        return mockPhone.sql[name](...args);
      };
    return { execAsync: call('execAsync'), runAsync: call('runAsync'), getAllAsync: call('getAllAsync') };
  },
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => {} }));
jest.mock('./recogniserHost', () => ({ createRecogniserHost: () => ({}) }));
jest.mock('./files', () => ({
  fileStore: jest.requireActual('../../tests/fakes/memoryFileStore').createMemoryFileStore(),
}));

function collectGarbage() {
  if (mockPhone.openings > 1) mockPhone.fault = 'java.lang.NullPointerException';
}
const settle = () => new Promise((resolve) => setTimeout(resolve));

let openServices;
beforeEach(async () => {
  Object.assign(mockPhone, { sql: await openSqlJs(), openings: 0, fault: null });
  jest.resetModules();
  ({ openServices } = jest.requireActual('./openServices'));
});

test('the library still answers after the app is mounted again', async () => {
  await openServices();
  const { database } = await openServices();
  collectGarbage();
  expect(await database.movies.list('2027-01-01')).toEqual([]);
});

test('a launch that failed can be tried again', async () => {
  mockPhone.fault = 'database or disk is full';
  await expect(openServices()).rejects.toThrow('disk is full');

  mockPhone.fault = null;
  const { database } = await openServices();
  collectGarbage();
  expect(await database.movies.list('2027-01-01')).toEqual([]);
});

test('mounting again does not sweep away a film that is still being imported', async () => {
  const { files } = await openServices();
  await files.write('videos/new.mp4', Uint8Array.of(1));
  await openServices();
  await settle();
  expect(await files.playableUri('videos/new.mp4')).not.toBeNull();
});
