import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { ReadModelFile } from '../../src/engine/types';

/** Where the model files and the engine page are put for Metro to bundle. Git ignores it. */
export const ENGINE_FOLDER = path.resolve(__dirname, '../../assets/engine');

/** The built engine page. */
export const ENGINE_PAGE = path.join(ENGINE_FOLDER, 'engine.html');

/** Gives the engine its model files when it runs in Node. */
export const readModelFile: ReadModelFile = (name) => readFile(path.join(ENGINE_FOLDER, name));
