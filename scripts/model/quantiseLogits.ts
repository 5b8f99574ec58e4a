import { RUNTIME_OPERATORS } from './fuseNodes';
import { type Graph, makersIn, namesOf, type Node, nodesFor, onnx } from './onnxGraph';

const { INTS } = onnx.AttributeProto.AttributeType;
const { INT64 } = onnx.TensorProto.DataType;

/** The weights of this many tokens fit in a processor's nearest cache, which halves the product's time. */
const TOKENS_A_BLOCK = 64;

/**
 * As published, the decoder expands its 8-bit vocabulary to 38 MB of floats at every step, and that is over half
 * of the step's time. This multiplies in 8 bits, as its other layers do.
 */
export function quantiseLogits(decoder: Graph): void {
  const makers = makersIn(decoder);
  const inputsOf = (value: string): string[] => (makers.get(value) as Node).input;
  const [hidden, expanded] = inputsOf('logits');
  const [transposed, scale, zeroPoint] = inputsOf(expanded);
  const [vocabulary] = inputsOf(transposed);
  const [tokens, width] = (decoder.initializer.find(({ name }) => name === vocabulary)?.dims ?? []).map(
    Number,
  );

  function add(node: onnx.INodeProto, output = `logits/${decoder.node.length}`): string {
    decoder.node.push({ ...node, output: [output] });
    return output;
  }
  function reshape(value: string, shape: number[], output?: string): string {
    const name = `shape/${shape}`;
    decoder.initializer.push({ name, dataType: INT64, dims: [shape.length], int64Data: shape });
    return add({ opType: 'Reshape', input: [value, name] }, output);
  }
  const transpose = (value: string, order: number[]): string =>
    add({ opType: 'Transpose', input: [value], attribute: [{ name: 'perm', type: INTS, ints: order }] });

  decoder.node = decoder.node.filter((node) => node !== makers.get('logits'));
  const blocks = transpose(reshape(vocabulary, [-1, TOKENS_A_BLOCK, width]), [0, 2, 1]);
  const product = add({
    opType: 'DynamicQuantizeMatMul',
    domain: RUNTIME_OPERATORS.domain,
    input: [hidden, blocks, scale, zeroPoint],
  });
  reshape(transpose(product, [1, 0, 2]), [1, -1, tokens], 'logits');
  decoder.node = nodesFor(decoder, namesOf(decoder.output));
}
