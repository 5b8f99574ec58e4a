import { SAMPLE_RATE } from '../../constants/audio';

const HEADER_BYTES = 44;

/** A take as a mono, 16-bit WAV file. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const file = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(file.buffer);
  const ascii = new TextEncoder();

  file.set(ascii.encode('RIFF'), 0);
  header.setUint32(4, file.length - 8, true);
  file.set(ascii.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // length of the format block
  header.setUint16(20, 1, true); // linear PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, 2 * SAMPLE_RATE, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a sample
  header.setUint16(34, 16, true); // bits a sample
  file.set(ascii.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(file.buffer, HEADER_BYTES).set(samples);
  return file;
}

/** The samples of a file that `encodeWav` wrote. */
export const decodeWav = (file: Uint8Array): Int16Array =>
  new Int16Array(new Uint8Array(file.subarray(HEADER_BYTES)).buffer);
