const CENTRE = 2;
const SURROUND_CHANNEL_COUNTS = [6, 8];

function meanOf(channels: Float32Array[]): Float32Array {
  return channels[0].map(
    (_, at) => channels.reduce((sum, channel) => sum + channel[at], 0) / channels.length,
  );
}

/**
 * The mono mixes in which to look for a line, best first. A 5.1 or 7.1 film keeps its dialogue in the
 * centre. The mean follows it, for a voice off to one side and for decoders that order channels otherwise.
 */
export function dialogueMixes(channels: Float32Array[]): Float32Array[] {
  const mean = meanOf(channels);
  return SURROUND_CHANNEL_COUNTS.includes(channels.length) ? [channels[CENTRE], mean] : [mean];
}
