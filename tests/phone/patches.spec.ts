import fs from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { autolinking, ROOT } from './expo';

const read = (...parts) => fs.readFileSync(path.join(ROOT, ...parts), 'utf8');

for (const name of fs.readdirSync(path.join(ROOT, 'patches'))) {
  const [library, version] = path.basename(name, '.patch').split('+');

  test(`the patch to ${library} is applied, and Android builds it in place of the prebuilt library`, () => {
    expect(JSON.parse(read('node_modules', library, 'package.json')).version).toBe(version);
    const patch = read('patches', name);
    const source = read(/^\+\+\+ b\/(.+)$/m.exec(patch)[1]);
    for (const added of patch.match(/(?<=^\+) .+$/gm)) expect(source).toContain(added);
    expect(autolinking('resolve', 'android').configuration.buildFromSource).toContain(library);
  });
}
