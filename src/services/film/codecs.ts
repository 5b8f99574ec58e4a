import type { InputTrack } from 'mediabunny';

const EVERYWHERE = ['avc', 'aac', 'mp3', 'flac', 'pcm'];

/** What else each platform's player decodes. Players give no error for the rest, only silence or a blank. */
const ALSO_ON: Record<string, string[]> = {
  ios: ['hevc', 'mp4v', 'prores', 'ac3', 'eac3', 'alac'],
  android: ['hevc', 'hev1', 'mp4v', 'vp9', 'av1', 'opus', 'vorbis', 'mp3-in-mp4a'],
  web: ['vp9', 'av1', 'opus', 'vorbis', 'mp3-in-mp4a'],
};

const FAMILIAR_NAMES: Record<string, string> = {
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  hev1: 'HEVC (hev1)',
  hevc: 'HEVC (H.265)',
  'mp3-in-mp4a': 'MP3',
  mp4v: 'MPEG-4 Part 2',
  opus: 'Opus',
  prores: 'ProRes',
  truehd: 'TrueHD',
  vorbis: 'Vorbis',
};

/** The four letters that a film's index gives as a track's kind. */
export const sampleEntryOf = async (track: InputTrack): Promise<string> =>
  String(await track.getInternalCodecId()).toLowerCase();

/** mediabunny's name for a track's codec, or the film's own where it has none. */
export async function codecOf(track: InputTrack): Promise<string> {
  const entry = await sampleEntryOf(track);
  const codec = (await track.getCodec()) ?? entry;
  // iOS plays HEVC and MP3, but not from these sample entries.
  if (entry === 'hev1') return entry;
  if (codec === 'mp3' && entry === 'mp4a') return 'mp3-in-mp4a';
  return codec.startsWith('pcm') ? 'pcm' : codec;
}

/** Whether every platform decodes a codec. */
export const playsEverywhere = (codec: string): boolean => EVERYWHERE.includes(codec);

/** Whether one platform decodes a codec. */
export const playsOn = (platform: string, codec: string): boolean =>
  playsEverywhere(codec) || (ALSO_ON[platform]?.includes(codec) ?? false);

/** A codec's name as a converter would list it. */
export const familiarName = (codec: string): string => FAMILIAR_NAMES[codec] ?? codec.toUpperCase();
