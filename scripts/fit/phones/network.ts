import * as tf from '@tensorflow/tfjs';

import { FEATURE_SCALE } from '../../../src/engine/recogniser/phones/frameFeatures';
import type { PhonePosteriors } from '../../../src/engine/recogniser/phones/phoneModel';
import { OUTPUT_COUNT } from '../../../src/engine/recogniser/phones/phoneScores';
import { Dense, type LayerWeights } from '../learning/descent';
import { OnnxGraph } from '../learning/onnx';
import type { Random } from '../random';

/** A time-delay network: one layer on each frame, then residual layers that also see a frame on either side. */
export interface Architecture {
  /** Which of a frame's features it reads. */
  columns: number[];
  width: number;
  /** How far to either side each residual layer looks, in frames. */
  dilations: number[];
}

/** A trained network. */
export interface FittedNetwork extends Architecture {
  layers: LayerWeights[];
}

const TAPS = 3;

/** A phone network that is being trained. */
export class PhoneNetwork {
  readonly layers: Dense[];

  constructor(
    private readonly architecture: Architecture,
    random: Random,
  ) {
    const { columns, width, dilations } = architecture;
    this.layers = [
      new Dense(columns.length, width, random),
      ...dilations.map(() => new Dense(TAPS * width, width, random, 0.5)),
      new Dense(width, OUTPUT_COUNT, random, 0.5),
    ];
  }

  apply(frames: tf.Tensor2D, dropoutMasks: tf.Tensor2D[] = []): tf.Tensor2D {
    const dropOut = (values: tf.Tensor2D, depth: number): tf.Tensor2D =>
      tf.mul(values, dropoutMasks.at(depth) ?? 1);
    const [count] = frames.shape;
    let hidden = tf.relu(this.layers[0].apply(dropOut(frames, 0)));
    this.architecture.dilations.forEach((reach, depth) => {
      const [kept, edge] = [dropOut(hidden, depth + 1), tf.zeros<tf.Rank.R2>([reach, hidden.shape[1]])];
      const earlier = tf.concat([edge, tf.split<tf.Tensor2D>(kept, [count - reach, reach])[0]]);
      const later = tf.concat([tf.split<tf.Tensor2D>(kept, [reach, count - reach])[1], edge]);
      hidden = tf.add(hidden, tf.relu(this.layers[depth + 1].apply(tf.concat([earlier, kept, later], 1))));
    });
    return this.layers[this.layers.length - 1].apply(dropOut(hidden, -1));
  }

  fitted(): FittedNetwork {
    const { columns, width, dilations } = this.architecture;
    return { columns, width, dilations, layers: this.layers.map((layer) => layer.fitted()) };
  }
}

function addConvolution(
  graph: OnnxGraph,
  input: string,
  { weights, biases }: LayerWeights,
  reach = 0,
): string {
  const [outputs, taps] = [biases.length, reach > 0 ? TAPS : 1];
  const inputs = weights.length / outputs / taps;
  // ONNX orders a kernel by output, input and tap, which is the reverse of a layer's order.
  const kernel = weights.map((_, at) => {
    const [output, input, tap] = [Math.floor(at / taps / inputs), Math.floor(at / taps) % inputs, at % taps];
    return weights[(tap * inputs + input) * outputs + output];
  });
  return graph.apply(
    'Conv',
    [input, graph.compactConstant(kernel, [outputs, inputs, taps]), graph.constant(biases, [outputs])],
    { pads: [reach, reach], dilations: [Math.max(1, reach)] },
  );
}

function addNetwork(
  graph: OnnxGraph,
  channels: string,
  { columns, dilations, layers }: FittedNetwork,
): string {
  const read = graph.apply('Gather', [
    channels,
    graph.constant(Int32Array.from(columns), [1, columns.length]),
  ]);
  let hidden = graph.apply('Relu', [addConvolution(graph, read, layers[0])]);
  dilations.forEach((reach, depth) => {
    const change = graph.apply('Relu', [addConvolution(graph, hidden, layers[depth + 1], reach)]);
    hidden = graph.apply('Add', [hidden, change]);
  });
  return addConvolution(graph, hidden, layers[layers.length - 1]);
}

/** The ONNX file of a phone model, each of whose outputs is the mean of some networks. */
export function phoneModelFile(ensembles: Record<keyof PhonePosteriors, FittedNetwork[]>): Uint8Array {
  const graph = new OnnxGraph();
  const divide = (value: string, by: number): string =>
    graph.apply('Div', [value, graph.constant(Float32Array.of(by), [1])]);
  const channels = divide(graph.toFloats(graph.apply('Transpose', ['frames'])), FEATURE_SCALE);
  const meanOf = (networks: FittedNetwork[]): string => {
    const total = graph.apply(
      'Sum',
      networks.map((network) => addNetwork(graph, channels, network)),
    );
    return graph.apply('Transpose', [divide(total, networks.length)], { perm: [0, 2, 1] });
  };
  const tolerant = meanOf(ensembles.tolerant);
  return graph.toBytes('frames', {
    tolerant,
    native: ensembles.native === ensembles.tolerant ? tolerant : meanOf(ensembles.native),
  });
}
