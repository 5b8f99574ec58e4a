import { nextLineToSurvey } from '../../features/timing';
import { findWrittenWords } from '../../features/wording/writtenWords';
import { LineStudy } from './LineStudy';
import { type HeardByTrack, Search } from './Search';
import { TimedFilm } from './TimedFilm';
import type { Sync, SyncNeeds } from './types';

export type { Sync, SyncNeeds } from './types';

/** Makes the app's one listener to films. What it finds is stored; a failure is not, so it is tried again. */
export function createSync(needs: SyncNeeds): Sync {
  const listeners = new Set<() => void>();
  const firstLooks = new Map<string, ReturnType<Sync['actorOf']>>();
  /** The signal of the open line's search, while there is one. */
  let searching: AbortSignal | null = null;
  let lastHeard: { videoPath: string; byTrack: HeardByTrack } | null = null;

  const onChange = (): void => listeners.forEach((listener) => listener());
  const load = (movieId: string, signal: AbortSignal | null): Promise<TimedFilm | null> =>
    TimedFilm.load({ ...needs, signal, onChange }, movieId);

  function searchOf(film: TimedFilm): Search {
    const { videoPath } = film.movie;
    if (lastHeard?.videoPath !== videoPath) lastHeard = { videoPath, byTrack: new Map() };
    return new Search(film, lastHeard.byTrack);
  }

  async function showSearch(signal: AbortSignal, search: () => Promise<void>): Promise<void> {
    const hide = (): void => {
      if (searching === signal) searching = null;
      onChange();
    };
    searching = signal;
    onChange();
    signal.addEventListener('abort', hide);
    await search().finally(hide);
  }

  const actorOf: Sync['actorOf'] = ({ id, movieId }) => {
    const look =
      firstLooks.get(id) ??
      load(movieId, null)
        .then(async (film) => film && (await LineStudy.begin(film, film.indexOf(id))).words)
        .catch(() => null)
        .finally(() => firstLooks.delete(id));
    firstLooks.set(id, look);
    return look;
  };

  return {
    actorOf,

    async putInStep(line, signal, onWords) {
      const words = await actorOf(line);
      if (signal.aborted) return;
      onWords(words);

      const film = await load(line.movieId, signal);
      const study = film && (await LineStudy.begin(film, film.indexOf(line.id)));
      if (!film || !study?.needsSearch) return;
      await showSearch(signal, () => study.settle(searchOf(film)));
      onWords(study.words);
    },

    async prepareNext({ id, movieId }, signal) {
      const film = await load(movieId, signal);
      const next = film?.lines
        .slice(film.indexOf(id) + 1)
        .find(({ textEn }) => findWrittenWords(textEn).length > 0);
      if (!film || !next) return;
      const study = await LineStudy.begin(film, next.index);
      if (study.needsSearch) await study.settle(searchOf(film));
    },

    async survey(movieId, signal) {
      const film = await load(movieId, signal);
      let search: Search | undefined;
      while (film?.isAutomatic) {
        const index = nextLineToSurvey(film.timing, film.sections, film.cues);
        if (index === null) return;
        const known = film.timing.anchors.length;
        search ??= searchOf(film);
        await search.around(index, async () => film.timing.anchors.length > known);
      }
    },

    isSearching: () => searching !== null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
