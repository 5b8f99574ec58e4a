import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// Browsers and tablets refuse a lock. Layouts follow the window, so they work either way.
const ignore = (): void => undefined;

/** Turns the screen sideways until the returned function is called. */
export function holdLandscape(): () => void {
  lockAsync(OrientationLock.LANDSCAPE).catch(ignore);
  return () => void unlockAsync().catch(ignore);
}
