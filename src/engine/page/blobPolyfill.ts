/** Stands in for SoundSwallower's `blob-polyfill`, which needs a document and so breaks in a worker. */
export const { Blob } = globalThis;
