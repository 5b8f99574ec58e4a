// The time that ONNX Runtime takes to load a model grows faster than its count of nodes, and is most of the
// engine's start. These rewrites drop nodes, and leave every input, output and result exactly as it was.
import { fixAttentionShapes } from './fixAttentionShapes';
import { branchesOf, flattenDecoder } from './flattenDecoder';
import { fuseNodes, RUNTIME_OPERATORS } from './fuseNodes';
import { type Graph, onnx, valuesRead } from './onnxGraph';

function simplify(network: Graph, constants: onnx.ITensorProto[]): void {
  fixAttentionShapes(network, constants);
  fuseNodes(network, constants);
}

/** The runtime compares every known shape with every other, to reuse buffers. That costs more than it saves. */
function forgetShapes(graph: Graph): void {
  graph.valueInfo = [];
  for (const { type } of [...graph.input, ...graph.output]) delete type?.tensorType?.shape;
}

function rewrite(bytes: Uint8Array, change: (graph: Graph) => void): Uint8Array {
  const model = onnx.ModelProto.decode(bytes);
  const graph = model.graph as Graph;
  change(graph);
  forgetShapes(graph);
  const read = new Set(valuesRead(graph));
  graph.initializer = graph.initializer.filter(({ name }) => read.has(name as string));
  model.opsetImport.push(RUNTIME_OPERATORS);
  return onnx.ModelProto.encode(model).finish();
}

/** Moonshine's encoder, with fewer nodes. */
export const slimEncoder = (bytes: Uint8Array): Uint8Array =>
  rewrite(bytes, (encoder) => simplify(encoder, encoder.initializer));

/** Moonshine's decoder, with fewer nodes. */
export const slimDecoder = (bytes: Uint8Array): Uint8Array =>
  rewrite(bytes, (decoder) => {
    branchesOf(decoder).forEach((network) => simplify(network, decoder.initializer));
    flattenDecoder(decoder);
  });
