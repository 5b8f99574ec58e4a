import { type Graph, HEAD_SIZE, HEADS, makersIn, namesOf, type Node, nodesFor, onnx } from './onnxGraph';

const { FLOAT, INT64 } = onnx.TensorProto.DataType;

/** In a `Reshape`, this keeps the input's own size at that place. */
const SAME = 0;
/** Queries and keys are each scaled by the fourth root of the head size, rounded as the model rounds it. */
const SCALE = Math.sqrt(Math.fround(1 / Math.sqrt(HEAD_SIZE)));

/**
 * The exported attention layers measure their own tensors at every run, to find sizes that never change.
 * This writes those sizes down as constants, and drops the nodes that worked them out.
 */
export function fixAttentionShapes(graph: Graph): void {
  const constants = graph.initializer;
  const nodes = graph.node as Node[];
  const makerOf = makersIn(graph);

  function sizesFor(part: string): number[] {
    const constant = constants.find(({ name }) => name === part);
    if (constant) return [Number(Buffer.from(constant.rawData as Uint8Array).readBigInt64LE())];
    // A slice of a shape is the batch, heads and time of a rotary embedding. Anything else is one size.
    return makerOf.get(part)?.opType === 'Slice' ? [SAME, SAME, SAME] : [SAME];
  }

  function asConstant(node: Node): onnx.ITensorProto | null {
    const maker = makerOf.get(node.input[1]);
    if (node.opType === 'Reshape' && maker?.opType === 'Concat') {
      const sizes = maker.input.flatMap(sizesFor);
      return { name: `shape/${sizes}`, dataType: INT64, dims: [sizes.length], int64Data: sizes };
    }
    if (node.opType === 'Mul' && maker?.opType === 'Sqrt') {
      // One for each head: a single number would be fused into the next product, which rounds differently.
      return {
        name: 'attention_scale',
        dataType: FLOAT,
        dims: [HEADS, 1, 1],
        floatData: Array(HEADS).fill(SCALE),
      };
    }
    return null;
  }

  for (const node of nodes.filter(({ name }) => name.includes('_attn/'))) {
    const constant = asConstant(node);
    if (!constant) continue;
    node.input[1] = constant.name as string;
    if (!constants.some(({ name }) => name === constant.name)) constants.push(constant);
  }
  graph.node = nodesFor(graph, namesOf(graph.output));
}
