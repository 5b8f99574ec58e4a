import { fileStore } from './fileStore';

/** What Android does: it copies as many bytes as the source says it has, and a pipe says none. */
const mockSizes = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', availableDiskSpace: 1e10 },
  File: class {
    parentDirectory = { create() {} };
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return mockSizes.has(this.uri);
    }
    get size() {
      return mockSizes.get(this.uri);
    }
    async copy({ uri }) {
      mockSizes.set(uri, this.size);
    }
    async move(target) {
      await this.copy(target);
      this.delete();
    }
    delete() {
      mockSizes.delete(this.uri);
    }
  },
}));

const FILM = { name: 'Film.mp4', uri: 'content://documents/7', size: 5000 };

beforeEach(() => mockSizes.clear());

test("a film is copied in, and the learner's own file stays", async () => {
  mockSizes.set(FILM.uri, FILM.size);
  await fileStore.bringIn(FILM, 'videos/a.mp4');
  expect(Object.fromEntries(mockSizes)).toEqual({ [FILM.uri]: 5000, 'file:///documents/videos/a.mp4': 5000 });
});

test("a picker's copy is moved in, and moved back when it is given back", async () => {
  const copy = { ...FILM, uri: 'file:///cache/1.mp4', isOwnCopy: true };
  mockSizes.set(copy.uri, copy.size);
  await fileStore.bringIn(copy, 'videos/a.mp4');
  expect([...mockSizes.keys()]).toEqual(['file:///documents/videos/a.mp4']);
  await fileStore.giveBack(copy, 'videos/a.mp4');
  expect([...mockSizes.keys()]).toEqual([copy.uri]);
});

test('a film that comes through a pipe is refused, and leaves no empty copy', async () => {
  mockSizes.set(FILM.uri, 0);
  await expect(fileStore.bringIn(FILM, 'videos/a.mp4')).rejects.toThrow('The copy is empty.');
  expect(await fileStore.playableUri('videos/a.mp4')).toBeNull();
});
