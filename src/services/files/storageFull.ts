/** A write failed for lack of space. Its message is ready to show. */
export class StorageFullError extends Error {
  constructor() {
    super('There is not enough storage space on this device. Free some space and try again.');
  }
}
