import { createStore } from '../store';

export type SoundName = 'original' | 'voice' | 'practice';

/** Makes or records sound until it ends or the signal aborts, and settles only once it is silent. */
export type Sound = (signal: AbortSignal) => Promise<void>;

export interface SoundOwner {
  /** Silences whatever is sounding, then starts this, unless a later call has replaced it by then. */
  play(name: SoundName, sound: Sound): Promise<void>;
  stop(): void;
  /** The latest sound asked for, until it is over. */
  current(): SoundName | null;
  subscribe(listener: () => void): () => void;
}

interface Holder {
  name: SoundName;
  controller: AbortController;
}

/** The one place that decides what sounds, so that two things never do. */
export function createSoundOwner(): SoundOwner {
  const holder = createStore<Holder | null>(null);
  let silence: Promise<unknown> = Promise.resolve();

  function handTo(next: Holder | null): void {
    const previous = holder.current();
    holder.set(next);
    previous?.controller.abort();
  }

  return {
    play(name, sound) {
      const turn = { name, controller: new AbortController() };
      const { signal } = turn.controller;
      const over = silence
        .then(() => (signal.aborted ? undefined : sound(signal)))
        .finally(() => holder.current() === turn && handTo(null));
      silence = over.catch(() => undefined);
      handTo(turn);
      return over;
    },
    stop: () => handTo(null),
    current: () => holder.current()?.name ?? null,
    subscribe: holder.subscribe,
  };
}
