import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { msUntilTomorrow, today } from '../features/review';
import type { Day } from '../types/library';

function onPossibleNewDay(listener: () => void): () => void {
  let timer = setTimeout(check, msUntilTomorrow());
  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, msUntilTomorrow());
    listener();
  }
  // Timers sleep with the app, so coming back is checked too.
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The local day, kept fresh at midnight and on coming to the foreground. */
export const useToday = (): Day => useSyncExternalStore(onPossibleNewDay, today);
