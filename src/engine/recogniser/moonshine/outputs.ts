const LENGTH_DELIMITED = 2;
/** Field numbers in onnx.proto: ModelProto.graph, GraphProto.output and ValueInfoProto.name. */
const [GRAPH, OUTPUT, NAME] = [7, 12, 1];

/** One protobuf field of under 128 bytes. */
function field(number: number, content: number[]): number[] {
  return [(number << 3) | LENGTH_DELIMITED, content.length, ...content];
}

/**
 * Makes inner values of an ONNX model into outputs. Protobuf merges a message that appears twice,
 * so it is enough to append graphs that hold nothing but an output.
 */
export function withOutputs(model: Uint8Array, names: string[]): Uint8Array {
  const appended = names.flatMap((name) =>
    field(GRAPH, field(OUTPUT, field(NAME, [...new TextEncoder().encode(name)]))),
  );
  const extended = new Uint8Array(model.length + appended.length);
  extended.set(model);
  extended.set(appended, model.length);
  return extended;
}
