export { fileStore } from './fileStore';
export { StorageFullError } from './storageFull';
export { FOLDERS, type FileStore, type OutsideFile, type RangeReader } from './types';
