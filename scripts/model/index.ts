// Fills assets/engine/ with the recogniser's model files. Files that are already right are left alone.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { extract } from 'tar';

import { MODEL_FILES } from '../../src/constants/modelFiles';
import { ENGINE_FOLDER } from '../lib/modelFiles';
import { type InstalledSource, MOONSHINE_PACKAGE, type PackedSource, SOURCES } from './sources';

const NODE_MODULES = path.resolve(__dirname, '../../node_modules');

const sha256 = (file: string): string => createHash('sha256').update(fs.readFileSync(file)).digest('hex');
const hasHash = (file: string, hash: string): boolean => fs.existsSync(file) && sha256(file) === hash;

/** Fetches through npm itself, so that the user's registry, proxy and cache all apply. */
function downloadMoonshine(folder: string): string {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this with "npm run model".');
  const options = ['--pack-destination', folder, '--ignore-scripts', '--prefer-offline', '--loglevel=error'];
  execFileSync(process.execPath, [npm, 'pack', MOONSHINE_PACKAGE.spec, ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const tarball = path.join(folder, fs.readdirSync(folder)[0]);
  if (createHash('sha512').update(fs.readFileSync(tarball)).digest('base64') !== MOONSHINE_PACKAGE.sha512) {
    throw new Error(`${MOONSHINE_PACKAGE.spec} does not match its pinned hash, so nothing was unpacked.`);
  }
  return tarball;
}

function unpack(wanted: (PackedSource & { target: string })[]): void {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'moonshine-'));
  try {
    const entries = wanted.map(({ entry }) => entry);
    extract({ file: downloadMoonshine(folder), cwd: folder, sync: true }, entries);
    for (const { entry, sha256: hash, target } of wanted) {
      const unpacked = path.join(folder, entry);
      if (!hasHash(unpacked, hash)) throw new Error(`${entry} does not match its pinned hash.`);
      fs.copyFileSync(unpacked, target);
    }
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}

function copyInstalled({ installed }: InstalledSource, target: string): void {
  const original = path.join(NODE_MODULES, installed);
  if (!hasHash(target, sha256(original))) fs.copyFileSync(original, target);
}

fs.mkdirSync(ENGINE_FOLDER, { recursive: true });
const toUnpack = [];
for (const name of MODEL_FILES) {
  const source = SOURCES[name];
  const target = path.join(ENGINE_FOLDER, name);
  if ('installed' in source) copyInstalled(source, target);
  else if (!hasHash(target, source.sha256)) toUnpack.push({ ...source, target });
}
if (toUnpack.length > 0) unpack(toUnpack);
