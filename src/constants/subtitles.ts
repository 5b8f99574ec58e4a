/** The largest subtitle file that is read. A feature film's is about 0.1 MB. */
export const MAX_SUBTITLE_MEGABYTES = 10;
/** The same limit in bytes. */
export const MAX_SUBTITLE_BYTES = MAX_SUBTITLE_MEGABYTES * 1024 * 1024;
/** The most cues that one language of a subtitle file may have. */
export const MAX_CUES = 20_000;
/** The longest text of one line, imported or typed. A take's 30 s hold about half of it. */
export const MAX_LINE_CHARACTERS = 1000;
