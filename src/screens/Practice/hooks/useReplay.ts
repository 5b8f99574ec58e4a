import { useModelVoice } from '../../../context/modelVoice';
import { useServices } from '../../../context/services';
import { useSounds } from '../../../context/sounds';
import { padRange } from '../../../features/looping';
import { speakableText } from '../../../features/wording/writtenWords';
import { playRecording } from '../../../services/playback';
import type { Sound } from '../../../services/sound';
import type { Attempt, AttemptDetail, Line, Movie } from '../../../types/library';
import type { TimeRange } from '../../../types/scoring';
import type { ActorReading } from './useActorReading';
import type { Original } from './useOriginal';

export interface Replay {
  modelVoice(): void;
  take(attempt: Attempt): void;
  /** The original, or the model voice where there is none, and then the take. */
  compare(attempt: AttemptDetail): void;
  ownWord(attempt: Attempt, window: TimeRange): void;
  /** Who can say the written word at this position, and how to hear them. */
  modelWord(position: number, text: string): { speaker: 'Actor' | 'Voice'; play(): void };
}

const WORD_MARGIN_MS = 50;
const SPEECH_MARGIN_MS = 300;

/** The part of a take that holds its words, leaving out the wait before and the silence after. */
function spokenRange({ score, durationMs }: AttemptDetail): TimeRange {
  const windows = score?.words.flatMap(({ window }) => window ?? []) ?? [];
  if (windows.length === 0) return { startMs: 0, endMs: durationMs };
  return padRange(
    { startMs: windows[0].startMs, endMs: windows[windows.length - 1].endMs },
    SPEECH_MARGIN_MS,
    durationMs,
  );
}

/** Everything that can be heard on request, besides the loop. */
export function useReplay(movie: Movie, line: Line, original: Original, actor: ActorReading): Replay {
  const { takes } = useServices();
  const sounds = useSounds();
  const { reading } = useModelVoice();

  const voice = reading(speakableText(line.textEn));
  const recording =
    (attempt: Attempt, range: TimeRange): Sound =>
    async (signal) =>
      playRecording(await takes.uriOf(attempt), range, signal);

  return {
    modelVoice: () => sounds.toggle('voice', voice),

    take: (attempt) => sounds.play('take', recording(attempt, { startMs: 0, endMs: attempt.durationMs })),

    compare: (attempt) =>
      sounds.toggle('comparison', async (signal) => {
        await (original.range ? original.excerpt(original.range) : voice)(signal);
        if (!signal.aborted) await recording(attempt, spokenRange(attempt))(signal);
      }),

    ownWord: (attempt, window) =>
      sounds.play('word', recording(attempt, padRange(window, WORD_MARGIN_MS, attempt.durationMs))),

    modelWord(position, text) {
      const window = original.range && actor.words?.[position]?.window;
      const sound = window
        ? original.excerpt(padRange(window, WORD_MARGIN_MS, movie.durationMs))
        : reading(text);
      return { speaker: window ? 'Actor' : 'Voice', play: () => sounds.play('word', sound) };
    },
  };
}
