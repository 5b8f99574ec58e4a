import { expect, test } from '@playwright/test';
import { mapKeys, pickBy } from 'es-toolkit';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { readModelFile } from '../../scripts/lib/modelFiles';
import { readPublished } from '../../scripts/model/moonshinePackage';
import { SOURCES } from '../../scripts/model/sources';
import { speech } from './speech';

const STEPS = [[1, 1126, 920], [526], [2712, 2675, 373]];

const asPast = (outputs, attention) =>
  mapKeys(
    pickBy(outputs, (_, name) => name.includes(attention)),
    (_, name) => name.replace('present', 'past_key_values'),
  );
const bytesOf = (tensors) =>
  Buffer.concat(tensors.map(({ data }) => Buffer.from(data.buffer, data.byteOffset, data.byteLength)));

/** Every number that the models give for a first step and for two steps with a cache. */
async function resultsOf(encoder, decoder, projector?) {
  const samples = speech('different-line.rms');
  const { last_hidden_state: audio } = await encoder.run({
    input_values: new Tensor(samples, [1, samples.length]),
  });

  const cacheNames = decoder.inputNames.filter((name) => name.startsWith('past_key_values'));
  const cache = Object.fromEntries(
    cacheNames.map((name) => [name, new Tensor('float32', [], [1, 8, 0, 36])]),
  );
  if (projector)
    Object.assign(cache, asPast(await projector.run({ encoder_hidden_states: audio }), 'encoder'));
  const [states, logits] = [[audio], []];
  for (const [step, tokens] of STEPS.entries()) {
    const outputs = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens, [1, tokens.length]),
      ...(!projector && { encoder_hidden_states: audio, use_cache_branch: new Tensor('bool', [step > 0]) }),
    });
    Object.assign(cache, asPast(outputs, 'decoder'), step === 0 && asPast(outputs, 'encoder'));
    states.push(...Object.values(cache));
    logits.push([...outputs.logits.data]);
  }
  return { states: bytesOf(states), logits: logits.flat() };
}

test('the slimmed models compute what the published ones do, bit for bit but for the rounding of logits', async () => {
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readModelFile('onnxruntime.wasm');
  const asPublished = (part) => InferenceSession.create(readPublished(SOURCES[`moonshine_${part}.onnx`]));
  const asShipped = async (part) => InferenceSession.create(await readModelFile(`moonshine_${part}.onnx`));

  const published = await resultsOf(await asPublished('encoder'), await asPublished('decoder'));
  const shipped = await resultsOf(
    await asShipped('encoder'),
    await asShipped('decoder'),
    await asShipped('projector'),
  );

  expect(published.states.length).toBeGreaterThan(1_000_000);
  expect(shipped.states.equals(published.states)).toBe(true);
  expect(shipped.logits).toHaveLength(7 * 32_768);
  const worst = shipped.logits.reduce(
    (most, logit, at) => Math.max(most, Math.abs(logit - published.logits[at])),
    0,
  );
  // In nats, over every token of the vocabulary.
  expect(worst).toBeLessThan(0.25);
});
