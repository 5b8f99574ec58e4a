import { SAMPLE_RATE } from '../../constants/audio';

/** The browser has no decoder for a cut, or the cut is damaged. */
export class UndecodableError extends Error {}

/** Decodes a cut of film audio into its channels at `SAMPLE_RATE`. Workers have no such decoder. */
export async function decodeCut(bytes: Uint8Array): Promise<Float32Array[]> {
  // The decoder resamples to its context's rate. An offline context leaves the phone's audio session alone.
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(bytes.slice().buffer).catch(() => {
    throw new UndecodableError('This device cannot decode the film’s audio.');
  });
  return Array.from({ length: audio.numberOfChannels }, (_, index) => audio.getChannelData(index));
}
