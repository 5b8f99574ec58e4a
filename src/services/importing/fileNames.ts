import type { VideoFormat } from '../../types/library';

const VIDEO_FORMATS = new Map<string, VideoFormat>([
  ['mp4', 'mp4'],
  ['m4v', 'mp4'],
  ['mov', 'mov'],
  ['mkv', 'mkv'],
]);
const SUBTITLE_EXTENSIONS = ['srt', 'vtt', 'smi'];
const EXTENSION = /\.([^.]*)$/;

const extensionOf = (name: string): string => EXTENSION.exec(name)?.[1].toLowerCase() ?? '';

/** A film's format by its name, when it is one that can be imported. */
export const videoFormatOf = (name: string): VideoFormat | undefined => VIDEO_FORMATS.get(extensionOf(name));

/** The message for a film with an unsupported extension. */
export const unsupportedVideo = (name: string): string =>
  `“${name}” is not a supported video. Choose an MP4, MOV or MKV file.`;

/** The message for a film with an unsupported extension, or null. */
export const checkVideoName = (name: string): string | null =>
  videoFormatOf(name) ? null : unsupportedVideo(name);

/** The message for subtitles with an unsupported extension, or null. */
export const checkSubtitleName = (name: string): string | null =>
  SUBTITLE_EXTENSIONS.includes(extensionOf(name))
    ? null
    : `“${name}” is not a supported subtitle file. Choose an SRT, VTT or SMI file.`;

/** A file's name without its extension. Apple's file systems spell Hangul letter by letter, so it is composed. */
export const titleFromFileName = (name: string): string =>
  (name.replace(EXTENSION, '').trim() || name).normalize();
