import { onnx } from '../../model/onnxGraph';

const { FLOAT, INT8 } = onnx.TensorProto.DataType;
const { INT, INTS } = onnx.AttributeProto.AttributeType;

/** Builds a small ONNX model, one operation at a time. Each method gives the name of its result. */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];

  apply(opType: string, input: string[], attributes: Record<string, number | number[]> = {}): string {
    const output = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    this.nodes.push({ opType, input, output: [output], attribute });
    return output;
  }

  constant(values: Float32Array | Int8Array, dims: number[]): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.slice().buffer);
    this.constants.push({ name, dims, dataType: values instanceof Int8Array ? INT8 : FLOAT, rawData });
    return name;
  }

  /** A constant stored in a byte a value, with a scale for each slice along its first dimension. */
  compactConstant(values: Float32Array, dims: number[]): string {
    const size = values.length / dims[0];
    const scales = Float32Array.from({ length: dims[0] }, (_, slice) => {
      return Math.max(1e-9, ...values.subarray(slice * size, (slice + 1) * size).map(Math.abs)) / 127;
    });
    const bytes = Int8Array.from(values, (value, at) => Math.round(value / scales[Math.floor(at / size)]));
    const floats = this.apply('Cast', [this.constant(bytes, dims)], { to: FLOAT });
    return this.apply('Mul', [floats, this.constant(scales, [dims[0], ...dims.slice(1).fill(1)])]);
  }

  /** The model's file, with the last result as its output. */
  toBytes(inputs: string[], output: string): Uint8Array {
    const describe = (name: string): onnx.IValueInfoProto => ({
      name,
      type: { tensorType: { elemType: FLOAT } },
    });
    const last = { opType: 'Identity', input: this.nodes[this.nodes.length - 1].output, output: [output] };
    const graph = {
      name: output,
      node: [...this.nodes, last],
      initializer: this.constants,
      input: inputs.map(describe),
      output: [describe(output)],
    };
    return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 14 }], graph }).finish();
  }
}
