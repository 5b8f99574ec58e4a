import { mapKeys, range } from 'es-toolkit';
import { type InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { Prediction } from './prediction';
import { START_TOKEN, VOCABULARY_SIZE } from './vocabulary';

const LAYERS = 6;
const HEADS = 8;
const HEAD_SIZE = 36;
/** Each token of a pass costs 128 KB of scores in a heap that never shrinks. */
const MOST_TOKENS_A_PASS = 24;
/** A usual take is done before the first. A long one would pile up 400 MB of garbage before its end. */
const COLLECT_AFTER_MS = { first: 250, next: 60 };

type Cache = Record<string, Tensor>;

const TEXT_CACHE = range(LAYERS).flatMap((layer) =>
  ['key', 'value'].map((part) => `present.${layer}.decoder.${part}`),
);
const NO_TEXT = new Tensor('float32', [], [1, HEADS, 0, HEAD_SIZE]);

/** The decoder's state after one token. Together, the steps make a tree of every text tried so far. */
interface Step {
  prediction: Prediction;
  /** The attention cache of a text that runs through this step, and may run on past it. */
  branch: { textCache: Cache };
  length: number;
  next: Map<number, Step>;
}

function truncate(cached: Tensor, length: number): Tensor {
  const cachedLength = cached.dims[2];
  if (cachedLength === length) return cached;
  const source = cached.data as Float32Array;
  const kept = new Float32Array(HEADS * length * HEAD_SIZE);
  for (let head = 0; head < HEADS; head++) {
    const start = head * cachedLength * HEAD_SIZE;
    kept.set(source.subarray(start, start + length * HEAD_SIZE), head * length * HEAD_SIZE);
  }
  return new Tensor('float32', kept, [1, HEADS, length, HEAD_SIZE]);
}

/** Runs the decoder over one piece of audio. Texts that begin alike share the work of their beginning. */
export class Decoding {
  private readonly first = new Map<number, Step>();
  private collectAt = performance.now() + COLLECT_AFTER_MS.first;

  constructor(
    private readonly decoder: InferenceSession,
    private readonly audioCache: Cache,
    private readonly collectGarbage?: () => void,
  ) {}

  /**
   * What the decoder expects before each of `tokens`, and after the last. A pass costs far more than a token in it,
   * so any pass that is needed also works out those that are `likelyNext`, for a later call to find.
   */
  async predict(tokens: number[], likelyNext: number[] = []): Promise<Prediction[]> {
    if (performance.now() > this.collectAt) {
      this.collectGarbage?.();
      this.collectAt = performance.now() + COLLECT_AFTER_MS.next;
    }
    const text = [START_TOKEN, ...tokens, ...likelyNext];
    const steps: Step[] = [];
    while (steps.length <= tokens.length) {
      const last: Step | undefined = steps[steps.length - 1];
      const known = (last?.next ?? this.first).get(text[steps.length]);
      if (known) steps.push(known);
      else await this.extend(last, text.slice(steps.length, steps.length + MOST_TOKENS_A_PASS));
    }
    return steps.map((step) => step.prediction);
  }

  private async extend(from: Step | undefined, tokens: number[]): Promise<void> {
    const past = { ...this.audioCache };
    for (const name of TEXT_CACHE) {
      past[name] = from ? truncate(from.branch.textCache[name], from.length) : NO_TEXT;
    }
    const { logits: scores, ...textCache } = await this.decoder.run({
      input_ids: new Tensor('int64', BigInt64Array.from(tokens, BigInt), [1, tokens.length]),
      ...mapKeys(past, (_, name) => name.replace('present', 'past_key_values')),
    });

    // Growing a branch at its tip replaces its cache, or dictation would keep one for every token.
    const isTip = from?.branch.textCache[TEXT_CACHE[0]].dims[2] === from?.length;
    const branch = from && isTip ? from.branch : { textCache: {} };
    branch.textCache = textCache;
    const logits = scores.data as Float32Array;
    let siblings = from?.next ?? this.first;
    tokens.forEach((token, index) => {
      const length = (from?.length ?? 0) + index + 1;
      const row = logits.subarray(index * VOCABULARY_SIZE, (index + 1) * VOCABULARY_SIZE);
      const step: Step = {
        prediction: new Prediction(row, length === 1),
        branch,
        length,
        next: new Map(),
      };
      siblings.set(token, step);
      siblings = step.next;
    });
  }
}
