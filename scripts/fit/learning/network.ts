import type { Random } from '../random';
import { type Matrix, multiply, zeros } from './matrix';

const MOMENTUM = 0.9;
const SPREAD_MEMORY = 0.99;

/** Numbers that are learned, by AdamW. */
class Parameters {
  private readonly momentum: Float32Array;
  private readonly spread: Float32Array;
  private steps = 0;

  constructor(readonly values: Float32Array) {
    this.momentum = new Float32Array(values.length);
    this.spread = new Float32Array(values.length);
  }

  learn(gradient: Float32Array, rate: number, decay: number): void {
    const { values, momentum, spread } = this;
    this.steps++;
    const step = (rate * Math.sqrt(1 - SPREAD_MEMORY ** this.steps)) / (1 - MOMENTUM ** this.steps);
    for (let at = 0; at < values.length; at++) {
      momentum[at] = MOMENTUM * momentum[at] + (1 - MOMENTUM) * gradient[at];
      spread[at] = SPREAD_MEMORY * spread[at] + (1 - SPREAD_MEMORY) * gradient[at] * gradient[at] + 1e-20;
      values[at] -= (step * momentum[at]) / (Math.sqrt(spread[at]) + 1e-8) + rate * decay * values[at];
    }
  }
}

/** One layer: a convolution over rows, which with the single offset 0 is a dense layer. */
export interface LayerShape {
  outputs: number;
  /** Which rows it reads, counted from the row that it writes. */
  offsets: number[];
}

/** A layer's weights have a row for each output, holding the inputs of each offset in turn. */
export class Layer {
  readonly weights: Parameters;
  readonly biases: Parameters;
  private gathered = zeros(0, 0);

  constructor(
    readonly inputs: number,
    readonly shape: LayerShape,
    random: Random,
  ) {
    const fanIn = inputs * shape.offsets.length;
    const limit = Math.sqrt(3 / fanIn);
    this.weights = new Parameters(
      new Float32Array(shape.outputs * fanIn).map(() => random.between(-limit, limit)),
    );
    this.biases = new Parameters(new Float32Array(shape.outputs));
  }

  private get matrix(): Matrix {
    const { outputs, offsets } = this.shape;
    return { values: this.weights.values, rows: outputs, columns: this.inputs * offsets.length };
  }

  /** Calls `visit` with the start of each input row that is read, and of its place among the gathered rows. */
  private eachRead(rows: number, visit: (inputAt: number, gatheredAt: number) => void): void {
    const { offsets } = this.shape;
    for (let row = 0; row < rows; row++) {
      offsets.forEach((offset, tap) => {
        const source = row + offset;
        if (source >= 0 && source < rows)
          visit(source * this.inputs, (row * offsets.length + tap) * this.inputs);
      });
    }
  }

  async forward(input: Matrix): Promise<Matrix> {
    this.gathered = input;
    if (this.shape.offsets.length > 1) {
      this.gathered = zeros(input.rows, this.matrix.columns);
      this.eachRead(input.rows, (inputAt, gatheredAt) => {
        this.gathered.values.set(input.values.subarray(inputAt, inputAt + this.inputs), gatheredAt);
      });
    }
    const output = await multiply(this.gathered, this.matrix, 'transB');
    const biases = this.biases.values;
    for (let at = 0; at < output.values.length; at++) output.values[at] += biases[at % biases.length];
    return output;
  }

  async inputGradient(gradient: Matrix): Promise<Matrix> {
    const { values: spread } = await multiply(gradient, this.matrix);
    const result = zeros(gradient.rows, this.inputs);
    this.eachRead(gradient.rows, (inputAt, gatheredAt) => {
      for (let at = 0; at < this.inputs; at++) result.values[inputAt + at] += spread[gatheredAt + at];
    });
    return result;
  }

  async learn(gradient: Matrix, rate: number, decay: number): Promise<void> {
    const biasGradient = new Float32Array(gradient.columns);
    for (let at = 0; at < gradient.values.length; at++)
      biasGradient[at % gradient.columns] += gradient.values[at];
    this.weights.learn((await multiply(gradient, this.gathered, 'transA')).values, rate, decay);
    this.biases.learn(biasGradient, rate, 0);
  }
}

/** A stack of layers with rectifiers between them. */
export class Network {
  readonly layers: Layer[];
  private hidden: Matrix[] = [];

  constructor(inputs: number, shapes: LayerShape[], random: Random) {
    this.layers = shapes.map((shape, at) => new Layer(shapes[at - 1]?.outputs ?? inputs, shape, random));
  }

  async forward(input: Matrix): Promise<Matrix> {
    this.hidden = [];
    let output = await this.layers[0].forward(input);
    for (const layer of this.layers.slice(1)) {
      const { values } = output;
      for (let at = 0; at < values.length; at++) values[at] = (values[at] + Math.abs(values[at])) / 2;
      this.hidden.push(output);
      output = await layer.forward(output);
    }
    return output;
  }

  /** Takes one step down the gradient of the loss at the last `forward`'s outputs. */
  async learn(outputGradient: Matrix, rate: number, decay: number): Promise<void> {
    let gradient = outputGradient;
    for (let depth = this.layers.length - 1; depth > 0; depth--) {
      const below = await this.layers[depth].inputGradient(gradient);
      const active = this.hidden[depth - 1].values;
      for (let at = 0; at < active.length; at++) below.values[at] *= Number(active[at] > 0);
      await this.layers[depth].learn(gradient, rate, decay);
      gradient = below;
    }
    await this.layers[0].learn(gradient, rate, decay);
  }
}

/** The mean and spread of each column, which bring a network's inputs to one scale. */
export function measureColumns({ values, rows, columns }: Matrix): { means: number[]; spreads: number[] } {
  const [sums, squares] = [new Float64Array(columns), new Float64Array(columns)];
  values.forEach((value, at) => {
    sums[at % columns] += value;
    squares[at % columns] += value * value;
  });
  const means = Array.from(sums, (total) => total / rows);
  return {
    means,
    spreads: means.map((mean, column) => Math.sqrt(squares[column] / rows - mean ** 2 + 1e-4)),
  };
}
