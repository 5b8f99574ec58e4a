import { EncodedPacketSink, type Input } from 'mediabunny';

import type { FileStore } from '../files/types';
import { codecOf, familiarName, playsOn, sampleEntryOf } from './codecs';
import { englishTrackOf } from './englishTrack';
import { withFilm } from './openFilm';

/** Why a film cannot be played. */
export type FilmFault =
  | { fault: 'unreadable' | 'incomplete' | 'protected' | 'no-audio' }
  | { fault: 'audio-codec' | 'video-codec'; codec: string };

/** A playable film's length and, where it has several audio tracks, the one to play; or its fault. */
export type Probe = { durationMs: number; audioTrack?: number } | FilmFault;

/** Common Encryption's sample entries, and FairPlay's. */
const ENCRYPTED_ENTRIES = ['enca', 'encv', 'drms', 'drmi', 'aavd'];
/** Muxers round a track's listed length, but never by this much. */
const MISSING_END_SECONDS = 5;

async function probe(input: Input, platform: string): Promise<Probe> {
  const tracks = await input.getTracks();
  if (tracks.length === 0) return { fault: 'unreadable' };
  const entries = await Promise.all(tracks.map(sampleEntryOf));
  if (entries.some((entry) => ENCRYPTED_ENTRIES.includes(entry))) return { fault: 'protected' };

  const audio = await englishTrackOf(input);
  if (!audio) return { fault: 'no-audio' };
  const audioCodec = await codecOf(audio);
  if (!playsOn(platform, audioCodec)) return { fault: 'audio-codec', codec: familiarName(audioCodec) };

  // Chapter thumbnails are video tracks too, so one playable track is enough.
  const videoCodecs = await Promise.all((await input.getVideoTracks()).map(codecOf));
  if (videoCodecs.length > 0 && !videoCodecs.some((codec) => playsOn(platform, codec))) {
    return { fault: 'video-codec', codec: familiarName(videoCodecs[0]) };
  }

  // A copy that stopped early can have a whole index, but not the last packets that it lists.
  const lastPacket = await new EncodedPacketSink(audio).getPacket(Infinity);
  const listedSeconds = (await audio.getDurationFromMetadata()) ?? 0;
  if (!lastPacket || lastPacket.timestamp < listedSeconds - MISSING_END_SECONDS)
    return { fault: 'incomplete' };

  const seconds = (await input.getDurationFromMetadata()) || lastPacket.timestamp + lastPacket.duration;
  const audioTracks = await input.getAudioTracks();
  return {
    durationMs: Math.round(seconds * 1000),
    audioTrack: audioTracks.length > 1 ? audioTracks.indexOf(audio) : undefined,
  };
}

/** Reads a film's index, and one packet, to judge whether a platform can play it. */
export function probeFilm(files: FileStore, videoPath: string, platform: string): Promise<Probe> {
  return withFilm(files, videoPath, (input) => probe(input, platform)).catch(() => ({ fault: 'unreadable' }));
}
