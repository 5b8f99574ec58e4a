import { AppState } from 'react-native';

/**
 * Calls back once the app has been out of the background for `ms` on end, and returns a cancel function.
 * Phones suspend a web view that nobody can see, so silence in the background proves nothing.
 */
export function startForegroundTimer(ms: number, onExpire: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const restart = (): void => {
    clearTimeout(timer);
    if (AppState.currentState !== 'background') timer = setTimeout(onExpire, ms);
  };
  const subscription = AppState.addEventListener('change', restart);
  restart();

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
