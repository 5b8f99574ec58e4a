import { expect, test } from '@playwright/test';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { readModelFile } from '../../scripts/lib/modelFiles';
import { readSpeech } from '../../scripts/lib/pageTakes';
import { readPublished } from '../../scripts/model/moonshinePackage';
import { SOURCES } from '../../scripts/model/sources';
import { toFloatSamples } from '../../src/engine/page/pcm';

const STEPS = [[1, 1126, 920], [526], [2712, 2675, 373]];

/** Every number that the models give for a first step and for two steps with a cache. */
async function resultsOf(read) {
  const encoder = await InferenceSession.create(await read('moonshine_encoder.onnx'));
  const decoder = await InferenceSession.create(await read('moonshine_decoder.onnx'));
  const samples = toFloatSamples(readSpeech('different-line.rms.wav'));
  const { last_hidden_state: audio } = await encoder.run({
    input_values: new Tensor(samples, [1, samples.length]),
  });

  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  const cache = Object.fromEntries(
    cacheNames.map((name) => [name, new Tensor('float32', [], [0, 8, 1, 36])]),
  );
  const results = [audio];
  for (const [step, tokens] of STEPS.entries()) {
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens, [1, tokens.length]),
      encoder_hidden_states: audio,
      use_cache_branch: new Tensor('bool', [step > 0]),
    });
    results.push(...Object.values(outputs));
    for (const name of cacheNames.filter((name) => step === 0 || name.includes('decoder'))) {
      cache[name] = outputs[name.replace('past_key_values', 'present')];
    }
  }
  await Promise.all([encoder.release(), decoder.release()]);
  return Buffer.concat(results.map(({ data }) => Buffer.from(data.buffer, data.byteOffset, data.byteLength)));
}

test('the slimmed models compute what the published ones do, bit for bit', async () => {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readModelFile('onnxruntime.wasm');

  const published = await resultsOf((name) => readPublished(SOURCES[name]));
  const shipped = await resultsOf(readModelFile);

  expect(published.length).toBeGreaterThan(1_000_000);
  expect(shipped.equals(published)).toBe(true);
});
