import { useLibraryChanges } from '../../../context/libraryChanges';
import { useModelVoice } from '../../../context/modelVoice';
import { useServices } from '../../../context/services';
import { useToast } from '../../../context/toast';
import type { Devices } from '../../../features/practice';
import { microphone, recordTake } from '../../../services/microphone';
import { playRecording, type FilmControls } from '../../../services/playback';

const WHOLE_TAKE = { startMs: 0, endMs: Infinity };

/** The app's services, as the practice session asks for them. */
export function useDevices(film: FilmControls): Devices {
  const { database, recogniser, sound, sync, takes } = useServices();
  const { reading } = useModelVoice();
  const changes = useLibraryChanges();
  const { say, fail } = useToast();

  return {
    sound,
    film: (passAt, onPosition) => (signal) => film.play(passAt, signal, onPosition),
    voice: reading,
    recording: (attemptId, range) => async (signal) =>
      playRecording(await takes.uriOf(attemptId), range ?? WHOLE_TAKE, signal),
    record: (builder, onProgress, signal) => recordTake(microphone, builder, onProgress, signal),
    actorOf: (line) => sync.actorOf(line),
    reserveEngine: recogniser.reserve,
    score: (samples, reference) => recogniser.scoreTake({ samples, ...reference }),
    newTake: ({ line, part }) => takes.newTake(line.id, part),
    samplesOf: takes.samplesOf,
    saveResult: ({ line }, attemptId, result) => changes.saveResult(line, attemptId, result),
    listAttempts: ({ line, part }) => database.attempts.list(line.id, part),
    findAttempt: database.attempts.find,
    say,
    fail,
  };
}
