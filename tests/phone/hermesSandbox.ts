import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { build } from 'esbuild';

const ROOT = path.join(__dirname, '../..');

/** What V8 has and Hermes lacks, or has only in some releases. */
const ABSENT = [
  ...['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator'],
  ...[
    'Intl.Segmenter',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
    'Intl.DisplayNames',
  ],
  ...[
    'Array.fromAsync',
    'Array.prototype.toSorted',
    'Object.groupBy',
    'Map.groupBy',
    'Promise.withResolvers',
  ],
  ...['String.prototype.isWellFormed', 'String.prototype.toWellFormed'],
  ...['ArrayBuffer.prototype.resize', 'ArrayBuffer.prototype.transfer'],
];

/** Hermes's own additions, and the timers and streams of React Native's and Expo's start-up. */
const PROVIDED = {
  ...{ HermesInternal: {}, TextEncoder, atob, btoa, console, performance, queueMicrotask },
  ...{ setTimeout, clearTimeout, setInterval, clearInterval, setImmediate, clearImmediate },
  ...{ URL, URLSearchParams, ReadableStream, WritableStream, TransformStream },
  navigator: { product: 'ReactNative' },
};

/** The very polyfills that a phone gets, from react-native/Libraries/Core and expo/src/winter. */
const POLYFILLS = `
  import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
  import structuredClone from '@ungap/structured-clone';
  import { TextDecoder } from './node_modules/expo/src/winter/TextDecoder';
  Object.assign(globalThis, { AbortController, AbortSignal, structuredClone, TextDecoder });`;

/** Packages swap in a .native.js file through a "react-native" field, which Metro reads and esbuild does not. */
const nativeTwins = {
  name: 'native-twins',
  setup: (esbuild) =>
    esbuild.onResolve({ filter: /^\..*\.js$/ }, (request) => {
      const twin = path.join(request.resolveDir, request.path.replace(/js$/, 'native.js'));
      return fs.existsSync(twin) ? { path: twin } : null;
    }),
};

/** Bundles with Metro's choice of files for a phone. */
async function bundle(contents) {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'app',
    platform: 'browser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: ['.native.ts', '.ts', '.native.js', '.js', '.json'],
    plugins: [nativeTwins],
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

/**
 * Loads modules into a V8 context that has only a phone's globals. Gives a function that runs a
 * self-contained function there, with the modules' exports and a JSON argument, and returns its result.
 */
export async function loadWithHermesGlobals(modules: string[]) {
  const context = vm.createContext({ ...PROVIDED });
  const run = (code) => vm.runInContext(code, context);
  run(`globalThis.window = globalThis.self = globalThis.global = globalThis; globalThis.process = { env: {} };
       ${ABSENT.map((name) => `delete ${name};`).join('')}`);
  run(await bundle(POLYFILLS));
  run(await bundle(modules.map((module) => `export * from './${module}';`).join('\n')));
  return async (work, argument?) =>
    JSON.parse(JSON.stringify(await run(`(${work})(app, ${JSON.stringify(argument)})`)));
}
