import { type Graph, HEAD_SIZE, HEADS, namesOf, type Node, nodesFor, onnx } from './onnxGraph';

const { GRAPH, TENSOR } = onnx.AttributeProto.AttributeType;
const { FLOAT } = onnx.TensorProto.DataType;

const isAudioCache = (name: string): boolean => /^(past_key_values|present)\.\d+\.encoder\./.test(name);

const renamed = (nodes: Node[], rename: (name: string) => string): onnx.INodeProto[] =>
  nodes.map((node) => ({ ...node, input: node.input.map(rename), output: node.output.map(rename) }));

const copy = (from: string, to: string): onnx.INodeProto => ({
  opType: 'Identity',
  input: [from],
  output: [to],
});

const emptyCache = (name: string): onnx.INodeProto => ({
  opType: 'Constant',
  output: [name],
  attribute: [{ name: 'value', type: TENSOR, t: { dims: [1, HEADS, 0, HEAD_SIZE], dataType: FLOAT } }],
});

const branch = (name: string, node: onnx.INodeProto[], outputs: string[]): onnx.IAttributeProto => ({
  name,
  type: GRAPH,
  g: { name, node, output: outputs.map((output) => ({ name: `${name}/${output}` })) },
});

/** The decoder's two networks: for a step that has a cache, and for the first step. */
export function branchesOf(decoder: Graph): Graph[] {
  const { attribute } = decoder.node[0] as Node;
  return ['then_branch', 'else_branch'].map((name) => attribute.find((it) => it.name === name)?.g as Graph);
}

/**
 * Moonshine's decoder holds its whole network twice, under one `If`. But a first step is only a later one
 * with an empty text cache and a new audio cache. So this keeps one network, and leaves the `If` to choose
 * the caches. The attention shapes must be fixed first, or the audio cache would depend on the text.
 */
export function flattenDecoder(decoder: Graph): void {
  const [laterStep, firstStep] = branchesOf(decoder);
  const caches = namesOf(decoder.input).filter((name) => name.startsWith('past_key_values.'));
  const newAudioCaches = namesOf(decoder.output).filter(isAudioCache);
  const otherOutputs = namesOf(decoder.output).filter((name) => !isAudioCache(name));
  const choices = [...caches, ...newAudioCaches];
  const chosen = (name: string): string => (caches.includes(name) ? `chosen/${name}` : name);

  const projection = nodesFor(firstStep, newAudioCaches);
  const projected = new Set(projection.flatMap((node) => node.output));
  const makeCaches = [
    ...renamed(projection, (name) => (projected.has(name) ? `else_branch/${name}` : name)),
    ...caches.map((name) =>
      isAudioCache(name)
        ? copy(`else_branch/${name.replace('past_key_values', 'present')}`, `else_branch/${name}`)
        : emptyCache(`else_branch/${name}`),
    ),
  ];
  const passCaches = [
    ...caches.map((name) => copy(name, `then_branch/${name}`)),
    ...newAudioCaches.map((name) => emptyCache(`then_branch/${name}`)),
  ];

  const choice = {
    ...decoder.node[0],
    output: choices.map(chosen),
    attribute: [branch('then_branch', passCaches, choices), branch('else_branch', makeCaches, choices)],
  };
  decoder.node = [choice, ...renamed(nodesFor(laterStep, otherOutputs), chosen)];
}
