// The time that ONNX Runtime takes to load a model grows faster than its count of nodes, and is most of the
// engine's start. These rewrites drop nodes, and change no result but the rounding of the decoder's logits.
import { ENCODER_LAYERS } from '../../src/engine/recogniser/moonshine/encoding';
import { fixAttentionShapes } from './fixAttentionShapes';
import { fuseNodes, RUNTIME_OPERATORS } from './fuseNodes';
import { type Graph, onnx } from './onnxGraph';
import { quantiseLogits } from './quantiseLogits';
import { splitAttention } from './splitAttention';
import { keepProjection, keepStep } from './splitDecoder';

type Rewrite = (bytes: Uint8Array) => Uint8Array;

/** The runtime compares every known shape with every other, to reuse buffers. That costs more than it saves. */
function forgetShapes(graph: Graph): void {
  graph.valueInfo = [];
  for (const { type } of [...graph.input, ...graph.output]) delete type?.tensorType?.shape;
}

function dropUnread(graph: Graph): void {
  const read = new Set(graph.node.flatMap(({ input }) => input));
  graph.initializer = graph.initializer.filter(({ name }) => read.has(name));
  graph.input = graph.input.filter(({ name }) => read.has(name));
}

function exposeLayers(graph: Graph): void {
  const [{ type }] = graph.output;
  graph.output = ENCODER_LAYERS.map((name) => ({ name, type }));
}

const rewriting =
  (...changes: ((graph: Graph) => void)[]): Rewrite =>
  (bytes) => {
    const model = onnx.ModelProto.decode(bytes);
    for (const change of [...changes, forgetShapes, dropUnread]) change(model.graph as Graph);
    model.opsetImport.push(RUNTIME_OPERATORS);
    return onnx.ModelProto.encode(model).finish();
  };

/** Moonshine's encoder, with fewer nodes, and with the inner layers that the phone model reads as outputs. */
export const slimEncoder: Rewrite = rewriting(fixAttentionShapes, fuseNodes, splitAttention, exposeLayers);

/** The part of Moonshine's decoder that runs once for a piece of audio. */
export const slimProjector: Rewrite = rewriting(keepProjection, fixAttentionShapes, fuseNodes);

/** The part of Moonshine's decoder that runs for every token. */
export const slimDecoder: Rewrite = rewriting(keepStep, fixAttentionShapes, fuseNodes, quantiseLogits);
