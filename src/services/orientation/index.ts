import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// Browsers and tablets refuse a lock. Layouts follow the window, so they work either way.
const ignore = (): void => undefined;

/** Turns the screen sideways, and keeps it so. */
export const lockLandscape = (): void => void lockAsync(OrientationLock.LANDSCAPE).catch(ignore);

/** Lets the screen follow the phone again. */
export const unlockOrientation = (): void => void unlockAsync().catch(ignore);
