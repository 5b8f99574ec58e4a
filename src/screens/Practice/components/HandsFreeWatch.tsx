import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** For as long as it is rendered, keeps the screen awake and watches for the learner leaving the app. */
export function HandsFreeWatch({ onLeave }: { onLeave: () => void }): null {
  // A browser can refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && onLeave());
    return () => subscription.remove();
  }, [onLeave]);
  return null;
}
