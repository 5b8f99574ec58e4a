import { EncodedPacketSink } from 'mediabunny';

import type { FileStore, RangeReader } from '../files/types';
import { boxesIn } from './boxes';
import { codecOf, familiarName, playsOn, sampleEntryOf } from './codecs';
import { withFilm, type Film } from './openFilm';
import { candidatesAmong, obstacleTo, rankedTracksOf } from './soundTracks';

/** Why a film cannot be played. */
export type FilmFault =
  | { fault: 'unreadable' | 'incomplete' | 'protected' | 'no-audio' }
  | { fault: 'audio-codec' | 'video-codec'; codec: string };

/** A playable film's length and, where it has several audio tracks, the one to play and any doubt that it will. */
export interface Playable {
  durationMs: number;
  audioTrack?: number;
  warning?: string;
}

/** What reading a film's index finds. */
export type Probe = Playable | FilmFault;

/** Common Encryption's sample entries, and FairPlay's. */
const ENCRYPTED_ENTRIES = ['enca', 'encv', 'drms', 'drmi', 'aavd'];
/** Muxers round a track's listed length, but never by this much. */
const MISSING_END_SECONDS = 5;
/** The boxes that hold a film. Cameras leave other things after them. */
const MEDIA_BOXES = ['moov', 'moof', 'mdat'];

async function endsInsideMedia(file: RangeReader): Promise<boolean> {
  const last = (await boxesIn(file, null)).at(-1);
  return !!last && MEDIA_BOXES.includes(last.type) && last.end > file.size;
}

async function probe(film: Film, file: RangeReader, platform: string): Promise<Probe> {
  if (await endsInsideMedia(file)) return { fault: 'incomplete' };
  const { input, trackBoxes } = film;
  const tracks = await input.getTracks();
  if (tracks.length === 0) return { fault: 'unreadable' };
  const entries = await Promise.all(tracks.map(sampleEntryOf));
  if (entries.some((entry) => ENCRYPTED_ENTRIES.includes(entry))) return { fault: 'protected' };

  const ranked = await rankedTracksOf(film);
  if (ranked.length === 0) return { fault: 'no-audio' };
  const [audio] = candidatesAmong(ranked, platform);
  if (!audio) return { fault: 'audio-codec', codec: familiarName(ranked[0].codec) };

  // Chapter thumbnails are video tracks too, so one playable track is enough.
  const videoCodecs = await Promise.all((await input.getVideoTracks()).map(codecOf));
  if (videoCodecs.length > 0 && !videoCodecs.some((codec) => playsOn(platform, codec))) {
    return { fault: 'video-codec', codec: familiarName(videoCodecs[0]) };
  }

  // A copy that stopped between two boxes lacks the last packets that its index lists.
  const lastPacket = await new EncodedPacketSink(audio.track).getPacket(Infinity);
  const listedSeconds = (await audio.track.getDurationFromMetadata()) ?? 0;
  if (!lastPacket || lastPacket.timestamp < listedSeconds - MISSING_END_SECONDS)
    return { fault: 'incomplete' };

  const seconds =
    trackBoxes.get(audio.track.id)?.edits?.at(-1)?.end ||
    (await input.getDurationFromMetadata()) ||
    lastPacket.timestamp + lastPacket.duration;
  return {
    durationMs: Math.round(seconds * 1000),
    audioTrack: ranked.length > 1 ? audio.index : undefined,
    warning: obstacleTo(audio, ranked, platform) ?? undefined,
  };
}

/** Reads a film's index, and one packet, to judge whether a platform can play it. */
export function probeFilm(files: FileStore, videoPath: string, platform: string): Promise<Probe> {
  return withFilm(files, videoPath, (film, file) => probe(film, file, platform)).catch(() => ({
    fault: 'unreadable',
  }));
}
