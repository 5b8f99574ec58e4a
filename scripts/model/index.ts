// Fills assets/engine/ with the recogniser's model files. Files that are already right are left alone.
import fs from 'node:fs';
import path from 'node:path';

import { MODEL_FILES } from '../../src/constants/modelFiles';
import { runCommand } from '../lib/command';
import { ENGINE_FOLDER } from '../lib/modelFiles';
import { readPublished } from './moonshinePackage';
import { SOURCES } from './sources';

runCommand(async () => {
  fs.mkdirSync(ENGINE_FOLDER, { recursive: true });
  for (const name of MODEL_FILES) {
    const source = SOURCES[name];
    const bytes = 'entry' in source ? source.prepare(readPublished(source)) : await source();
    const target = path.join(ENGINE_FOLDER, name);
    if (!fs.existsSync(target) || !fs.readFileSync(target).equals(bytes)) fs.writeFileSync(target, bytes);
  }
});
