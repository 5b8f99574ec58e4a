import { INPUT_SIZE } from '../../src/engine/recogniser/phones/phoneModel';
import { OnnxGraph } from './learning/onnx';
import { PHONE_LAYERS, type PhoneNetwork } from './phoneTraining';

/** ONNX keeps the taps of one input together, where the trainer keeps the inputs of one tap together. */
function tapsLast(weights: number[], inputs: number, taps: number): Float32Array {
  return Float32Array.from(weights, (_, at) => {
    const within = at % (inputs * taps);
    return weights[at - within + (within % taps) * inputs + Math.floor(within / taps)];
  });
}

function addNetwork(graph: OnnxGraph, channels: string, { means, spreads, layers }: PhoneNetwork): string {
  const perChannel = (values: number[]): string =>
    graph.constant(Float32Array.from(values), [values.length, 1]);
  let value = graph.apply('Div', [graph.apply('Sub', [channels, perChannel(means)]), perChannel(spreads)]);
  layers.forEach(({ weights, biases }, depth) => {
    const { outputs, offsets } = PHONE_LAYERS[depth];
    const inputs = PHONE_LAYERS[depth - 1]?.outputs ?? INPUT_SIZE;
    const reach = offsets[offsets.length - 1];
    const operands = [
      depth > 0 ? graph.apply('Relu', [value]) : value,
      graph.compactConstant(tapsLast(weights, inputs, offsets.length), [outputs, inputs, offsets.length]),
      graph.constant(Float32Array.from(biases), [outputs]),
    ];
    value = graph.apply('Conv', operands, { pads: [reach, reach], dilations: [Math.max(1, reach)] });
  });
  return value;
}

/** The ONNX file of a phone model that averages these networks. */
export function phoneModelFile(networks: PhoneNetwork[]): Uint8Array {
  const graph = new OnnxGraph();
  const channels = graph.apply('Transpose', ['frames'], { perm: [0, 2, 1] });
  const total = networks
    .map((network) => addNetwork(graph, channels, network))
    .reduce((a, b) => graph.apply('Add', [a, b]));
  const average = graph.apply('Div', [total, graph.constant(Float32Array.of(networks.length), [1])]);
  graph.apply('Transpose', [average], { perm: [0, 2, 1] });
  return graph.toBytes(['frames'], 'scores');
}
