import { BACKGROUND_DB } from '../../features/recording/speech';
import { FRAME_MS, LAYER_SIZE, type Moonshine } from './moonshine';
import { frameFeatures } from './phones/frameFeatures';
import { frameLevels, VOICE_DB } from './speech';

/** A weak consonant is as near as the vowel beside it. */
const REACH_FRAMES = 6;

/** Speech as the models read it, a row for each frame of Moonshine's encoder. */
export interface Frames {
  /** For the phone model. */
  features: Int8Array;
  /** For the decoder. */
  encoded: Float32Array;
  /** Whether a frame is so soft that any speech in it may be somebody else's. */
  faint: boolean[];
}

/** Encodes speech that `cropToSpeech` has levelled. */
export async function encodeFrames(samples: Float32Array, moonshine: Moonshine): Promise<Frames> {
  const encoding = await moonshine.encode(samples);
  const encoded = encoding[encoding.length - 1];
  const levels = frameLevels(samples, FRAME_MS).slice(1);
  const faint = Array.from({ length: encoded.length / LAYER_SIZE }, (_, frame) => {
    const nearby = levels.slice(Math.max(0, frame - REACH_FRAMES), frame + REACH_FRAMES + 1);
    return Math.max(...nearby) < VOICE_DB - BACKGROUND_DB;
  });
  return { features: frameFeatures(samples, encoding), encoded, faint };
}
