import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  type Input,
} from 'mediabunny';

import type { TimeRange } from '../../types/scoring';
import type { FileStore } from '../files/types';
import type { AudioCut } from '../recogniserHost/types';
import { englishTrackOf } from './englishTrack';
import { withFilm } from './openFilm';

async function cut(input: Input, { startMs, endMs }: TimeRange): Promise<AudioCut> {
  const track = await englishTrackOf(input);
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) throw new Error('The film has no audio that can be cut.');

  const packets = new EncodedPacketSink(track);
  // A decoder needs a little of what came before to get the first samples right.
  const from = startMs / 1000 - ((await track.getPreRollDuration()) ?? 0);
  const first = (await packets.getPacket(from)) ?? (await packets.getFirstPacket());
  if (!first || first.timestamp + first.duration < from) throw new Error('The film ends before this line.');

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  let packet: typeof first | null = first;
  do {
    await source.add(packet.clone({ timestamp: packet.timestamp - first.timestamp }), { decoderConfig });
    packet = await packets.getNextPacket(packet);
  } while (packet && packet.timestamp < endMs / 1000);
  await output.finalize();

  return { bytes: new Uint8Array(target.buffer ?? []), startMs: first.timestamp * 1000 };
}

/** Copies the packets of a range into an MP4. `startMs` is the film time of its first decoded sample. */
export function cutAudio(files: FileStore, videoPath: string, range: TimeRange): Promise<AudioCut> {
  return withFilm(files, videoPath, (input) => cut(input, range));
}
