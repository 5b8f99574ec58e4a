import { type Graph, namesOf, type Node, nodesFor } from './onnxGraph';

const isAudioCache = (name?: string | null): boolean => /^present\.\d+\.encoder\./.test(name ?? '');

/** Moonshine's decoder holds its whole network twice, under one `If`: for the first step, and for later ones. */
function keepBranch(decoder: Graph, branch: string, outputs: Graph['output']): void {
  const { attribute } = decoder.node[0] as Node;
  decoder.node = nodesFor(attribute.find(({ name }) => name === branch)?.g as Graph, namesOf(outputs));
  decoder.output = outputs;
}

/** Keeps what only the first step does, which is to project the audio into the keys and values of attention. */
export function keepProjection(decoder: Graph): void {
  const audioCaches = decoder.output.filter(({ name }) => isAudioCache(name));
  keepBranch(decoder, 'else_branch', audioCaches);
}

/** Keeps the later step. Given the projected audio and an empty text cache, it serves for the first one too. */
export function keepStep(decoder: Graph): void {
  const others = decoder.output.filter(({ name }) => !isAudioCache(name));
  keepBranch(decoder, 'then_branch', others);
}
