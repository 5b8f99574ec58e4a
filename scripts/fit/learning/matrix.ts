import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import { OnnxGraph } from './onnx';

/** Numbers in rows. */
export interface Matrix {
  values: Float32Array;
  rows: number;
  columns: number;
}

/** A matrix of zeros. */
export function zeros(rows: number, columns: number): Matrix {
  return { values: new Float32Array(rows * columns), rows, columns };
}

const sessions = new Map<string, InferenceSession>();

/** Multiplies two matrices, either of them transposed, with the ONNX runtime's SIMD code. */
export async function multiply(a: Matrix, b: Matrix, transposed?: 'transA' | 'transB'): Promise<Matrix> {
  const key = transposed ?? 'neither';
  let session = sessions.get(key);
  if (!session) {
    const graph = new OnnxGraph();
    graph.apply('Gemm', ['a', 'b'], transposed ? { [transposed]: 1 } : {});
    session = await InferenceSession.create(graph.toBytes(['a', 'b'], 'product'));
    sessions.set(key, session);
  }
  const asTensor = ({ values, rows, columns }: Matrix): Tensor =>
    new Tensor('float32', values, [rows, columns]);
  const { product } = await session.run({ a: asTensor(a), b: asTensor(b) });
  return { values: product.data as Float32Array, rows: product.dims[0], columns: product.dims[1] };
}
