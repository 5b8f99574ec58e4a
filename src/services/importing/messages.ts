import { MAX_CUES, MAX_LINE_CHARACTERS, MAX_SUBTITLE_MEGABYTES } from '../../constants/subtitles';
import { formatFilmTime } from '../../features/format';
import type { Refusal } from '../../features/subtitles';
import type { FilmFault } from '../film';

const CONVERT = 'Convert it to MP4 with H.264 video and AAC audio, then import it again.';

const inWords = (count: number): string => count.toLocaleString('en-US');

const SUBTITLE_MESSAGES: Record<Refusal['error'], string> = {
  empty: 'The subtitle file is empty. Choose one that has lines in it.',
  unparseable:
    'The subtitle file could not be read as SRT, VTT or SMI. It may be damaged or in another format.',
  'no-english':
    'The subtitle file has no English lines. Choose one that includes English. ' +
    'Korean from a second file can be added in the movie’s menu.',
  'no-korean': 'The subtitle file has no Korean lines. Choose one that includes Korean.',
  'too-large':
    `The subtitle file is too large. The limit is ${MAX_SUBTITLE_MEGABYTES} MB and ` +
    `${inWords(MAX_CUES)} cues; check that you chose the right file.`,
};

/** What to tell the learner about subtitles that were refused. */
export const subtitleMessage = ({ error, longCueAtMs }: Refusal): string =>
  longCueAtMs === undefined
    ? SUBTITLE_MESSAGES[error]
    : `The subtitle at ${formatFilmTime(longCueAtMs)} is too long. The limit is ` +
      `${inWords(MAX_LINE_CHARACTERS)} characters a line; the file may be damaged.`;

/** What to tell the learner when a second file's Korean cannot be lined up with the English. */
export const KOREAN_MISFIT_MESSAGE =
  'These Korean subtitles do not fit the times of this movie’s lines. They may be for another film.';

/** What to tell the learner about a film that was refused. */
export function filmMessage(film: FilmFault): string {
  switch (film.fault) {
    case 'protected':
      return 'This video is copy-protected (DRM) and cannot be imported. Choose an unprotected file.';
    case 'audio-codec':
      return `This device cannot play the video’s ${film.codec} audio. ${CONVERT}`;
    case 'video-codec':
      return `This device cannot play the video’s ${film.codec} picture. ${CONVERT}`;
    case 'no-audio':
      return 'This video has no sound, so there is nothing to shadow. Choose another file.';
    case 'incomplete':
      return 'This video is incomplete: its end is missing. Copy it to this device again, then import it.';
    case 'unreadable':
      return 'This video could not be read. It may be empty, damaged, or not really an MP4, MOV or MKV file.';
  }
}

function sizeInWords(bytes: number): string {
  return bytes >= 1e9 ? `${(Math.ceil(bytes / 1e8) / 10).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;
}

/** What to tell the learner when a film will not fit. */
export const spaceMessage = (missingBytes: number): string =>
  `There is not enough storage space for this video. Free ${sizeInWords(missingBytes)} and try again.`;

/** What to tell the learner when a picked file cannot be reached. */
export const unreachableMessage = (name: string): string =>
  `“${name}” could not be opened. Make sure that it is on this device, then choose it again.`;

/** What to tell the learner when the library refuses a write. */
export const unsavedMessage = (cause: unknown): string =>
  `The movie could not be saved (${cause instanceof Error ? cause.message : String(cause)}). Try again.`;
