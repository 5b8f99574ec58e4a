import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { extract } from 'tar';

import { MOONSHINE_PACKAGE, type PackedSource, SOURCES } from './sources';

const CACHE = path.resolve(__dirname, '../../node_modules/.cache/moonshine');

const hashOf = (file: string, kind: string, encoding: 'hex' | 'base64'): string =>
  createHash(kind).update(fs.readFileSync(file)).digest(encoding);

/** Fetches through npm itself, so that the user's registry, proxy and cache all apply. */
function download(folder: string): string {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Moonshine is not unpacked yet. Run "npm run model".');
  const options = ['--pack-destination', folder, '--ignore-scripts', '--prefer-offline', '--loglevel=error'];
  execFileSync(process.execPath, [npm, 'pack', MOONSHINE_PACKAGE.spec, ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const tarball = path.join(folder, fs.readdirSync(folder)[0]);
  if (hashOf(tarball, 'sha512', 'base64') !== MOONSHINE_PACKAGE.sha512) {
    throw new Error(`${MOONSHINE_PACKAGE.spec} does not match its pinned hash, so nothing was unpacked.`);
  }
  return tarball;
}

function unpack(): void {
  const entries = Object.values(SOURCES).flatMap((source) => ('entry' in source ? source.entry : []));
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'moonshine-'));
  try {
    fs.mkdirSync(CACHE, { recursive: true });
    extract({ file: download(folder), cwd: CACHE, sync: true }, entries);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}

/** A Moonshine file exactly as its makers published it. The package is fetched only if no good copy is here. */
export function readPublished({ entry, sha256 }: PackedSource): Uint8Array {
  const file = path.join(CACHE, entry);
  const isGood = (): boolean => fs.existsSync(file) && hashOf(file, 'sha256', 'hex') === sha256;
  if (!isGood()) {
    unpack();
    if (!isGood()) throw new Error(`${entry} does not match its pinned hash.`);
  }
  return fs.readFileSync(file);
}
