import { onnx } from 'onnx-proto';

export { onnx };

/** A decoded graph, in which every list is present. */
export type Graph = onnx.GraphProto;
/** A decoded node, in which every list is present. */
export type Node = onnx.NodeProto;

/** Moonshine tiny's attention: how many heads, and how many numbers in each. */
export const [HEADS, HEAD_SIZE] = [8, 36];

/** The names of a graph's inputs or outputs. */
export const namesOf = (values: onnx.IValueInfoProto[]): string[] => values.map(({ name }) => name as string);

/** The node that makes each value of a graph. */
export const makersIn = (graph: Graph): Map<string, Node> =>
  new Map((graph.node as Node[]).map((node) => [node.output[0], node]));

/** The nodes of a graph that `outputs` depend on, in their order. */
export function nodesFor(graph: Graph, outputs: string[]): Node[] {
  const needed = new Set(outputs);
  const kept: Node[] = [];
  for (const node of [...(graph.node as Node[])].reverse()) {
    if (!node.output.some((name) => needed.has(name))) continue;
    kept.unshift(node);
    node.input.forEach((name) => needed.add(name));
  }
  return kept;
}
