import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Sound, SoundName } from '../services/sound';
import { useServices } from './services';
import { useToast } from './toast';

export interface Sounds {
  /** Replaces whatever is sounding. A failure becomes a toast. */
  play(name: SoundName, sound: Sound): void;
  /** Stops the sound of that name if it is the current one, and plays it otherwise. */
  toggle(name: SoundName, sound: Sound): void;
  stop(): void;
}

/** The app's one sound owner, as screens use it. */
export function useSounds(): Sounds {
  const owner = useServices().sound;
  const toast = useToast();
  return useMemo(() => {
    const play: Sounds['play'] = (name, sound) => void owner.play(name, sound).catch(toast.fail);
    return {
      play,
      toggle: (name, sound) => (owner.current() === name ? owner.stop() : play(name, sound)),
      stop: owner.stop,
    };
  }, [owner, toast]);
}

/** What is playing or recording now. */
export function useCurrentSound(): SoundName | null {
  const { sound } = useServices();
  return useSyncExternalStore(sound.subscribe, sound.current);
}

/** Ends a screen's sound as the learner leaves it. */
export function useSilenceOnLeaving(): void {
  const { stop } = useSounds();
  useFocusEffect(useCallback(() => stop, [stop]));
}
