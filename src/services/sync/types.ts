import type { Line, Movie } from '../../types/library';
import type { ActorWord, TimeRange } from '../../types/scoring';
import type { Database } from '../database';
import type { SoundTracks } from '../film';
import type { AudioCut, RecogniserHost } from '../recogniserHost/types';

/** A movie that has a film to listen to. */
export interface PlayableMovie extends Movie {
  videoPath: string;
  durationMs: number;
}

/** What listening to films takes from the rest of the app. */
export interface SyncNeeds {
  database: Pick<Database, 'movies' | 'lines' | 'timings' | 'actorReadings'>;
  recogniser: Pick<RecogniserHost, 'version' | 'studyActor' | 'dictate' | 'whenFree'>;
  cutAudio(videoPath: string, range: TimeRange, audioTrack: number | null): Promise<AudioCut>;
  listSoundTracks(videoPath: string): Promise<SoundTracks>;
}

type LineOfMovie = Pick<Line, 'id' | 'movieId'>;

/** Puts lines in step with their film, and studies the actor. Null words mean that the film does not say the line. */
export interface Sync {
  /** Studies a line at its present times, and mends its edges. It never searches or rejects, so a take can wait for it. */
  actorOf(line: LineOfMovie): Promise<ActorWord[] | null>;
  /** Does the same for the open line, then searches if there is any doubt where it is. Each outcome goes to `onWords`. */
  putInStep(
    line: LineOfMovie,
    signal: AbortSignal,
    onWords: (words: ActorWord[] | null) => void,
  ): Promise<void>;
  /** Puts the next spoken line in step, ahead of its being opened. */
  prepareNext(line: LineOfMovie, signal: AbortSignal): Promise<void>;
  /** Follows a fault that has been found to both ends of the film. It does nothing for a well-timed file. */
  survey(movieId: string, signal: AbortSignal): Promise<void>;
  /** Whether the open line is being searched for. */
  isSearching(): boolean;
  /** Calls back when that changes, or a movie's timing or sound track does. */
  subscribe(listener: () => void): () => void;
}
