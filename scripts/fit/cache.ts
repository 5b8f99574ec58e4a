import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Slow results kept on disk, so that a second fit redoes only what is missing. */
export class Cache {
  constructor(private readonly folder: string) {
    mkdirSync(folder, { recursive: true });
  }

  has(name: string): boolean {
    return existsSync(path.join(this.folder, name));
  }

  read<Value>(name: string): Value {
    return JSON.parse(readFileSync(path.join(this.folder, name), 'utf8')) as Value;
  }

  write(name: string, value: unknown): void {
    writeFileSync(path.join(this.folder, name), JSON.stringify(value));
  }

  readFloats(name: string): Float32Array {
    return new Float32Array(new Uint8Array(readFileSync(path.join(this.folder, name))).buffer);
  }

  writeFloats(name: string, parts: Float32Array[]): void {
    const bytes = parts.map((part) => new Uint8Array(part.buffer, part.byteOffset, part.byteLength));
    writeFileSync(path.join(this.folder, name), Buffer.concat(bytes));
  }
}
