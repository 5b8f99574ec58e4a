import { onnx } from '../../model/onnxGraph';

const { FLOAT, INT8, INT32 } = onnx.TensorProto.DataType;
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

  constant(values: Float32Array | Int8Array | Int32Array, dims: number[]): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.slice().buffer);
    const dataType = { Float32Array: FLOAT, Int8Array: INT8, Int32Array: INT32 }[values[Symbol.toStringTag]];
    this.constants.push({ name, dims, dataType, rawData });
    return name;
  }

  toFloats(value: string): string {
    return this.apply('Cast', [value], { to: FLOAT });
  }

  /** A constant stored in a byte a value, with a scale for each slice along its first dimension. */
  compactConstant(values: Float32Array, dims: number[]): string {
    const size = values.length / dims[0];
    const scales = Float32Array.from({ length: dims[0] }, (_, slice) => {
      return Math.max(1e-9, ...values.subarray(slice * size, (slice + 1) * size).map(Math.abs)) / 127;
    });
    const bytes = new Int8Array(values.map((value, at) => Math.round(value / scales[Math.floor(at / size)])));
    const floats = this.toFloats(this.constant(bytes, dims));
    return this.apply('Mul', [floats, this.constant(scales, [dims[0], ...dims.slice(1).fill(1)])]);
  }

  /** The model's file, with one input of bytes, and the results that are its outputs under their own names. */
  toBytes(input: string, outputs: Record<string, string>): Uint8Array {
    const typed = (name: string, elemType: number): onnx.IValueInfoProto => ({
      name,
      type: { tensorType: { elemType } },
    });
    const renamings = Object.entries(outputs).map(([name, result]) => ({
      opType: 'Identity',
      input: [result],
      output: [name],
    }));
    const graph = {
      name: 'model',
      node: [...this.nodes, ...renamings],
      initializer: this.constants,
      input: [typed(input, INT8)],
      output: Object.keys(outputs).map((name) => typed(name, FLOAT)),
    };
    return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 14 }], graph }).finish();
  }
}
