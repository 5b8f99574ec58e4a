import * as tf from '@tensorflow/tfjs';
import { BackendWasm } from '@tensorflow/tfjs-backend-wasm';
import { once, sum } from 'es-toolkit';
import koffi from 'koffi';

const [ROW_MAJOR, AS_IS, TRANSPOSED] = [101, 111, 112];

type Kernel<Attributes> = (
  wasm: BackendWasm,
  inputs: Record<string, tf.TensorInfo>,
  attributes: Attributes,
) => tf.TensorInfo | tf.TensorInfo[];

function replaceKernel<Attributes>(kernelName: string, kernel: Kernel<Attributes>): void {
  tf.unregisterKernel(kernelName, 'wasm');
  tf.registerKernel({
    kernelName,
    backendName: 'wasm',
    kernelFunc({ backend, inputs, attrs }) {
      if (!(backend instanceof BackendWasm)) throw new Error('The WebAssembly backend did not start.');
      return kernel(backend, inputs as Record<string, tf.TensorInfo>, attrs as Attributes);
    },
  });
}

/**
 * Starts TensorFlow.js on WebAssembly, with quicker kernels for matrices. Its own product is a plain loop whenever an
 * operand is transposed, as in every gradient, which would stretch the fit from minutes to a day.
 */
export const startBackend = once(async (): Promise<void> => {
  const sgemm = koffi
    .load(process.env.OPENBLAS ?? 'libopenblas.so.0')
    .func(
      'void cblas_sgemm(int, int, int, int, int, int, float, float *, int, float *, int, float, float *, int)',
    );
  await tf.setBackend('wasm');

  replaceKernel<tf.BatchMatMulAttrs>(tf.BatchMatMul, (wasm, { a, b }, { transposeA, transposeB }) => {
    const [rows, inner] = transposeA ? [a.shape[1], a.shape[0]] : a.shape;
    const columns = b.shape[transposeB ? 0 : 1];
    const product = wasm.makeOutput([rows, columns], 'float32');
    const [left, right, result] = [a, b, product].map((it) => [wasm.typedArrayFromHeap(it), it.shape[1]]);
    const layouts = [transposeA, transposeB].map((isTransposed) => (isTransposed ? TRANSPOSED : AS_IS));
    sgemm(ROW_MAJOR, ...layouts, rows, columns, inner, 1, ...left, ...right, 0, ...result);
    return product;
  });

  // The stock versions of these two copy the whole operand out of the heap first.
  replaceKernel(tf.Identity, (wasm, { x: { dataId, shape, dtype } }) => {
    wasm.incRef(dataId);
    return { dataId, shape, dtype };
  });
  replaceKernel<{ numOrSizeSplits: number[]; axis: number }>(
    tf.SplitV,
    (wasm, { x }, { numOrSizeSplits: sizes, axis }) =>
      sizes.map((size, nth) => {
        const [rows, columns] = x.shape;
        const part = wasm.makeOutput(axis === 0 ? [size, columns] : [rows, size], x.dtype);
        const [from, to] = [x, part].map((it) => wasm.typedArrayFromHeap(it));
        const run = axis === 0 ? to.length : size;
        let start = sum(sizes.slice(0, nth)) * (axis === 0 ? columns : 1);
        for (let at = 0; at < to.length; at += run, start += columns)
          to.set(from.subarray(start, start + run), at);
        return part;
      }),
  );
});
