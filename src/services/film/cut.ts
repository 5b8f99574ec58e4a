import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

import type { TimeRange } from '../../types/scoring';
import type { FileStore } from '../files/types';
import type { AudioCut } from '../recogniserHost/types';
import { withFilm, type Film } from './openFilm';
import { rankedTracksOf } from './soundTracks';
import type { Edit } from './trackBoxes';

const UNEDITED: Edit = { start: -Infinity, end: Infinity, shift: 0 };

/** The packets that a player plays without a break between two of its times, stamped with those times. */
async function packetsPlayed(
  track: InputAudioTrack,
  edits: Edit[],
  from: number,
  to: number,
): Promise<EncodedPacket[]> {
  const sink = new EncodedPacketSink(track);
  const played: EncodedPacket[] = [];
  let clock: number | null = null;
  for (const { start, end, shift } of edits.filter((edit) => edit.end > from)) {
    if (clock !== null && (clock < start || clock >= to)) break;
    let packet: EncodedPacket | null =
      (await sink.getPacket((clock ?? Math.max(from, start)) + shift)) ?? (await sink.getFirstPacket());
    if (!packet || packet.timestamp + packet.duration - shift < from) break;
    clock ??= packet.timestamp - shift;
    do {
      played.push(packet.clone({ timestamp: clock }));
      clock += packet.duration;
      packet = await sink.getNextPacket(packet);
    } while (packet && clock < Math.min(to, end));
  }
  return played;
}

async function cut(film: Film, { startMs, endMs }: TimeRange, audioTrack: number | null): Promise<AudioCut> {
  const track = (await rankedTracksOf(film)).find(({ index }) => index === (audioTrack ?? index))?.track;
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) throw new Error('The film has no audio that can be cut.');

  // A decoder needs a little of what came before to get the first samples right.
  const from = startMs / 1000 - ((await track.getPreRollDuration()) ?? 0);
  const edits = film.trackBoxes.get(track.id)?.edits ?? [UNEDITED];
  const packets = await packetsPlayed(track, edits, from, endMs / 1000);
  if (packets.length === 0) throw new Error('The film ends before this line.');

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  const [first] = packets;
  for (const packet of packets) {
    await source.add(packet.clone({ timestamp: packet.timestamp - first.timestamp }), { decoderConfig });
  }
  await output.finalize();

  return { bytes: new Uint8Array(target.buffer ?? []), startMs: first.timestamp * 1000 };
}

/** Copies the packets of a range into an MP4. `startMs` is the film time of its first decoded sample. */
export function cutAudio(
  files: FileStore,
  videoPath: string,
  range: TimeRange,
  audioTrack: number | null = null,
): Promise<AudioCut> {
  return withFilm(files, videoPath, (film) => cut(film, range, audioTrack));
}
