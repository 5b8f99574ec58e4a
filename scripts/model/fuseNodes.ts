import { type Graph, makersIn, namesOf, type Node, nodesFor, onnx } from './onnxGraph';

const { FLOAT, INT } = onnx.AttributeProto.AttributeType;

/** The set of ONNX Runtime's own operators, which a model must name before it uses one. */
export const RUNTIME_OPERATORS = { domain: 'com.microsoft', version: 1 };

/** Replaces runs of nodes with single ones, as ONNX Runtime would otherwise do at every start. */
export function fuseNodes(graph: Graph): void {
  const makerOf = makersIn(graph);

  /** Walks back from a node, each step along one input to a maker of one type. Empty if the graph differs. */
  function trace(from: Node, ...steps: [input: number, opType: string][]): Node[] {
    const path = [from];
    for (const [input, opType] of steps) {
      const maker = makerOf.get(path[path.length - 1].input[input]);
      if (maker?.opType !== opType) return [];
      path.push(maker);
    }
    return path.slice(1);
  }

  function quantisedProduct(last: Node): onnx.INodeProto | null {
    const [, product] = trace(last, [0, 'Cast'], [0, 'MatMulInteger']);
    const [scales] = trace(last, [1, 'Mul']);
    if (!product || !scales) return null;
    const [left, right, ...zeroPoints] = product.input;
    return {
      opType: 'MatMulIntegerToFloat',
      domain: RUNTIME_OPERATORS.domain,
      input: [left, right, ...scales.input, ...zeroPoints],
    };
  }

  function normalisation(last: Node): onnx.INodeProto | null {
    const [quotient, , sum] = trace(last, [0, 'Div'], [1, 'Sqrt'], [0, 'Add'], [0, 'ReduceMean'], [0, 'Pow']);
    const epsilon = graph.initializer.find(({ name }) => name === sum?.input[1]);
    if (!epsilon) return null;
    return {
      opType: 'SimplifiedLayerNormalization',
      input: [quotient.input[0], last.input[1]],
      attribute: [
        { name: 'axis', type: INT, i: -1 },
        { name: 'stash_type', type: INT, i: 1 },
        { name: 'epsilon', type: FLOAT, f: Buffer.from(epsilon.rawData as Uint8Array).readFloatLE() },
      ],
    };
  }

  for (const node of (graph.node as Node[]).filter(({ opType }) => opType === 'Mul')) {
    Object.assign(node, quantisedProduct(node) ?? normalisation(node));
  }
  graph.node = nodesFor(graph, namesOf(graph.output));
}
