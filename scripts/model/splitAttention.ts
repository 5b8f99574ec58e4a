import { range } from 'es-toolkit';

import { type Graph, HEADS, makersIn, namesOf, type Node, nodesFor, onnx } from './onnxGraph';

const ALONG_HEADS = [{ name: 'axis', type: onnx.AttributeProto.AttributeType.INT, i: 1 }];

/**
 * Has attention work on one head at a time. Over 30 s of audio, the weights of all heads at once take 100 MB
 * of a heap that never shrinks.
 */
export function splitAttention(graph: Graph): void {
  const makerOf = makersIn(graph);
  const partsOf = (name: string): string[] => range(HEADS).map((head) => `${name}/${head}`);

  graph.node = (graph.node as Node[]).flatMap((node): onnx.INodeProto[] => {
    const softmax = makerOf.get(node.input[0]);
    const scores = softmax?.opType === 'Softmax' && makerOf.get(softmax.input[0]);
    if (!scores) return [node];
    // The scalings stay beside their product, with which the runtime fuses them.
    const scalings = scores.input.flatMap((name) => makerOf.get(name) ?? []);
    const splits = [...scalings.map(({ input }) => input[0]), node.input[1]].map((name) => ({
      opType: 'Split',
      attribute: ALONG_HEADS,
      input: [name],
      output: partsOf(name),
    }));
    const attentions = range(HEADS).flatMap((head) =>
      [...scalings, scores, softmax, node].map(({ opType, attribute, input, output }) => ({
        opType,
        attribute,
        input: input.map((name) => (makerOf.has(name) ? partsOf(name)[head] : name)),
        output: output.map((name) => partsOf(name)[head]),
      })),
    );
    const join = {
      opType: 'Concat',
      attribute: ALONG_HEADS,
      input: partsOf(node.output[0]),
      output: node.output,
    };
    return [...splits, ...attentions, join];
  });
  graph.node = nodesFor(graph, namesOf(graph.output));
}
