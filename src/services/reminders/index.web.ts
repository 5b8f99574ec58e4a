import type { Reminders } from './types';

/** A browser cannot schedule a notification without a server. */
export const reminders: Reminders | null = null;
