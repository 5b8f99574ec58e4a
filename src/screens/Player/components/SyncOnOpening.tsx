import { useCorrectionNotice, useOpenLine } from '../../../context/listening';
import type { Line } from '../../../types/library';

/** Puts the subtitles in step from the line that the Player opens on. Listening to every line would drain the battery. */
export function SyncOnOpening({ line }: { line: Line }): null {
  useOpenLine(line);
  useCorrectionNotice(line.movieId);
  return null;
}
