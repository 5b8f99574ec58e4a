// Builds the engine into one self-contained page, assets/engine/engine.html, that may use no network.
// Beside it goes the engine's version, a hash of that page and the model files.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { MODEL_FILES } from '../src/constants/modelFiles';
import { ENGINE_FOLDER, ENGINE_PAGE } from './lib/modelFiles';

const SOURCE = path.resolve(__dirname, '../src/engine/page');

/** The result is safe inside a script element: esbuild itself escapes any closing tag. */
function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE, entry)],
    bundle: true,
    format: 'iife',
    minify: true,
    write: false,
    // The oldest web views that compute WebAssembly SIMD rightly and know 'wasm-unsafe-eval'.
    target: ['safari16.5', 'chrome97'],
    // ONNX Runtime builds a URL from this, which throws for a worker that was started from a file.
    define: { 'import.meta.url': '"app://engine/"' },
  });
  const code = outputFiles[0].text;
  if (code.includes('<!--'))
    throw new Error(`${entry} holds "<!--", which would change how the page is parsed.`);
  return code;
}

function policyFor(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    // The model files lie beside the page: on the app's own site, or in a folder on the phone.
    "connect-src 'self' file:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

const script = bundle('main.ts');
const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policyFor(script)}">
<title>Recogniser</title>
<script id="worker" type="text/plain">${bundle('worker.ts')}</script>
<script>${script}</script>
</html>
`;

fs.mkdirSync(ENGINE_FOLDER, { recursive: true });
fs.writeFileSync(ENGINE_PAGE, page);

const version = createHash('sha256').update(page);
for (const name of MODEL_FILES) version.update(fs.readFileSync(path.join(ENGINE_FOLDER, name)));
fs.writeFileSync(
  path.join(ENGINE_FOLDER, 'version.json'),
  JSON.stringify(version.digest('hex').slice(0, 16)),
);
