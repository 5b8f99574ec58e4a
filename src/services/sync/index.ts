import { nextLineToSurvey, spansFile } from '../../features/timing';
import { findWrittenWords } from '../../features/wording/writtenWords';
import { LineStudy } from './LineStudy';
import type { Script } from './Script';
import { listenAround, searchAround } from './search';
import { TimedFilm } from './TimedFilm';
import type { Sync, SyncNeeds } from './types';

export type { Sync, SyncNeeds } from './types';

/** Makes the app's one listener to films. What it finds is stored; a failure is not, so it is tried again. */
export function createSync(needs: SyncNeeds): Sync {
  const listeners = new Set<() => void>();
  const firstLooks = new Map<string, ReturnType<Sync['actorOf']>>();
  /** The signal of the open line's search, while there is one. */
  let searching: AbortSignal | null = null;
  let lastScript: Script | undefined;

  const onChange = (): void => listeners.forEach((listener) => listener());

  async function load(movieId: string, signal: AbortSignal | null): Promise<TimedFilm | null> {
    const film = await TimedFilm.load({ ...needs, signal, onChange }, movieId, lastScript);
    lastScript = film?.script;
    return film;
  }

  function showSearch(signal: AbortSignal | null): void {
    searching = signal;
    signal?.addEventListener('abort', onChange);
    onChange();
  }

  const actorOf: Sync['actorOf'] = ({ id, movieId }) => {
    const look =
      firstLooks.get(id) ??
      load(movieId, null)
        .then(async (film) => film && (await LineStudy.begin(film, film.script.indexOf(id))).words)
        .catch(() => null)
        .finally(() => firstLooks.delete(id));
    firstLooks.set(id, look);
    return look;
  };

  const putInStep: Sync['putInStep'] = async (line, signal, onWords) => {
    const opened = await load(line.movieId, signal);
    if (!opened) return onWords(null);
    const index = opened.script.indexOf(line.id);
    // A film's first line needs a dictation anyway. Taking it first saves studying the wrong place.
    if (opened.isUnchecked && opened.isMovable(index)) {
      showSearch(signal);
      // The line is studied even if this fails, as it will again in the search.
      await listenAround(opened, index).catch(() => undefined);
      if (signal.aborted) return;
    }

    const words = await actorOf(line);
    if (signal.aborted) return;
    onWords(words);

    const film = await load(line.movieId, signal);
    const study = film && (await LineStudy.begin(film, index));
    if (!study?.needsSearch) return;
    showSearch(signal);
    await study.settle();
    onWords(study.words);
  };

  return {
    actorOf,

    putInStep: (line, signal, onWords) =>
      putInStep(line, signal, onWords).finally(() => searching === signal && showSearch(null)),

    async prepareNext({ id, movieId }, signal) {
      const film = await load(movieId, signal);
      const next = film?.script.lines
        .slice(film.script.indexOf(id) + 1)
        .find(({ textEn }) => findWrittenWords(textEn).length > 0);
      if (!film || !next) return;
      const study = await LineStudy.begin(film, next.index);
      if (study.needsSearch) await study.settle();
    },

    async survey(movieId, signal) {
      const film = await load(movieId, signal);
      while (film?.isAutomatic) {
        const index = nextLineToSurvey(film.timing, film.sections, film.cues);
        const { correction, isDiagnosed } = film.timing;
        if (!isDiagnosed && correction.length > 0 && (index === null || spansFile(film.sections, film.cues)))
          await film.change(() => ({ isDiagnosed: true }));
        if (index === null) return;
        const known = film.timing.anchors.length;
        await searchAround(film, index, async () => film.timing.anchors.length > known);
      }
    },

    isSearching: () => searching?.aborted === false,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
