import { StorageFullError } from './storageFull';
import type { FileStore, OutsideFile, Overlay } from './types';

/** When storage fills, Chromium also closes the pipe that feeds the file, and either error may come first. */
const STORAGE_FULL_ERRORS = ['QuotaExceededError', 'AbortError'];

/** By path, then by the overlays. */
const addresses = new Map<string, Record<string, string>>();

const isNamed = (error: unknown, name: string): boolean => error instanceof Error && error.name === name;
const bytesOf = async (body: Blob | Response): Promise<Uint8Array> =>
  new Uint8Array(await body.arrayBuffer());

function nullIfMissing(error: unknown): null {
  if (isNamed(error, 'NotFoundError')) return null;
  throw error;
}

async function folderNamed(name: string, create = false): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create });
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = path.split('/');
  return (await folderNamed(folder, create)).getFileHandle(name, { create });
}

const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

function releaseAddresses(path: string): void {
  Object.values(addresses.get(path) ?? {}).forEach((address) => URL.revokeObjectURL(address));
  addresses.delete(path);
}

async function remove(path: string): Promise<void> {
  releaseAddresses(path);
  const [folder, name] = path.split('/');
  await folderNamed(folder)
    .then((handle) => handle.removeEntry(name))
    .catch(nullIfMissing);
}

/** Makes a file whole, or leaves none. */
async function create(path: string, content: Response): Promise<void> {
  releaseAddresses(path);
  try {
    await content.body?.pipeTo(await (await handleAt(path, true)).createWritable());
  } catch (error) {
    await remove(path);
    throw STORAGE_FULL_ERRORS.some((name) => isNamed(error, name)) ? new StorageFullError() : error;
  }
}

/** A picked file has a blob: address, and a bundled one an address on the app's own origin. */
async function openOutside({ name, uri }: OutsideFile): Promise<Response> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${name} is missing.`);
  return response;
}

/** A blob only points to its parts, so nothing is read or copied. */
function overlaid(file: Blob, { at, ascii }: Overlay): Blob {
  return new Blob([file.slice(0, at), ascii, file.slice(at + ascii.length)], { type: file.type });
}

/** App storage in a browser: the origin private file system. */
export const fileStore: FileStore = {
  write: (path, bytes) => create(path, new Response(bytes as Uint8Array<ArrayBuffer>)),
  read: async (path) => bytesOf(await fileAt(path)),
  bringIn: async (file, path) => create(path, await openOutside(file)),
  giveBack: (_, path) => remove(path),
  readOutside: async (file) => bytesOf(await openOutside(file)),
  remove,

  async open(path) {
    const file = await fileAt(path);
    return { size: file.size, read: (start, end) => bytesOf(file.slice(start, end)), close: () => {} };
  },

  async playableUri(path, overlays = []) {
    const file = await fileAt(path).catch(nullIfMissing);
    if (!file) return null;
    const made = addresses.get(path) ?? {};
    addresses.set(path, made);
    return (made[JSON.stringify(overlays)] ??= URL.createObjectURL(overlays.reduce(overlaid, file)));
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
