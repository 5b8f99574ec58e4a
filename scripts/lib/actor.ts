import { SAMPLE_RATE } from '../../src/constants/audio';
import type { Engine } from '../../src/engine/types';
import type { ActorWord } from '../../src/types/scoring';

/** Studies a recording that holds one line and nothing else. */
export function studyWholeClip(
  engine: Engine,
  samples: Float32Array,
  text: string,
): Promise<ActorWord[] | null> {
  const cue = { text, startMs: 0, endMs: (samples.length / SAMPLE_RATE) * 1000 };
  return engine.studyActor({ samples, startMs: 0, cue, before: null, after: null });
}
