import { cueInContext, padRange } from '../../features/looping';
import type { Line, Movie } from '../../types/library';
import type { ActorWord, TimeRange } from '../../types/scoring';
import type { Database } from '../database';
import type { AudioCut, RecogniserHost } from '../recogniserHost/types';

/** How the actor says `lines[index]`, or null when the film does not say it. */
export type StudyActor = (movie: Movie, lines: Line[], index: number) => Promise<ActorWord[] | null>;

/** Room for a subtitle that is a little early or late, and for its neighbours' words. */
const CLIP_MARGIN_MS = 1500;

/** Studies each line once, and stores the answer. A failure is not stored, so it is tried again. */
export function createActorStudy(
  database: Database,
  recogniser: RecogniserHost,
  cutAudio: (videoPath: string, range: TimeRange) => Promise<AudioCut>,
): StudyActor {
  return async (movie, lines, index) => {
    const context = cueInContext(lines, index, movie);
    if (!context || !movie.videoPath || movie.videoFormat === 'mkv') return null;

    const { id } = lines[index];
    const stored = await database.lines.actorReading(id, movie);
    if (stored !== undefined) return stored;

    const cut = await cutAudio(movie.videoPath, padRange(context.cue, CLIP_MARGIN_MS, movie.durationMs));
    const words = await recogniser.studyActor(cut, context);
    await database.lines.saveActorReading(id, movie, words);
    return words;
  };
}
