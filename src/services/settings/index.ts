import AsyncStorage from '@react-native-async-storage/async-storage';
import { isBoolean } from 'es-toolkit';

import { LOOP_MODES, SPEEDS, type LoopMode } from '../../features/practice';

export interface Settings {
  lastLineId: string | null;
  /** Empty until the learner chooses a voice. */
  voiceId: string;
  rate: number;
  reminderOn: boolean;
  /** HH:mm, local time. */
  reminderTime: string;
  subtitleLang: 'en' | 'ko';
  loop: LoopMode;
  /** How fast Practice plays a line, by either speaker. */
  speed: number;
  /** Practice's main button starts a hands-free run, and not one take. */
  handsFree: boolean;
  /** Practice keeps a line's words out of sight until its result shows. */
  hideText: boolean;
}

export interface LoadedSettings {
  settings: Settings;
  /** Some stored value was unreadable, and its default stands in. */
  damaged: boolean;
}

/** The model voice's slowest and fastest rates. */
export const RATE_RANGE = { min: 0.5, max: 1.5 };

const DEFAULTS: Settings = {
  lastLineId: null,
  voiceId: '',
  rate: 1,
  reminderOn: false,
  reminderTime: '20:00',
  subtitleLang: 'en',
  loop: 'on',
  speed: 1,
  handsFree: false,
  hideText: false,
};

const IS_VALID: Record<keyof Settings, (value: unknown) => boolean> = {
  lastLineId: (value) => value === null || typeof value === 'string',
  voiceId: (value) => typeof value === 'string',
  rate: (value) => typeof value === 'number' && value >= RATE_RANGE.min && value <= RATE_RANGE.max,
  reminderOn: isBoolean,
  reminderTime: (value) => typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  subtitleLang: (value) => value === 'en' || value === 'ko',
  loop: (value) => LOOP_MODES.some((mode) => mode === value),
  speed: (value) => SPEEDS.some((speed) => speed === value),
  handsFree: isBoolean,
  hideText: isBoolean,
};

const NAMES = Object.keys(DEFAULTS) as (keyof Settings)[];
const keyOf = (name: string): string => `settings.${name}`;

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Each value has its own key, so that a damaged one costs only itself. */
export async function loadSettings(): Promise<LoadedSettings> {
  const stored = new Map(await AsyncStorage.multiGet(NAMES.map(keyOf)));
  const settings = { ...DEFAULTS };
  const damagedKeys: string[] = [];
  for (const name of NAMES) {
    const json = stored.get(keyOf(name));
    if (json === null || json === undefined) continue;
    const value = parse(json);
    if (IS_VALID[name](value)) Object.assign(settings, { [name]: value });
    else damagedKeys.push(keyOf(name));
  }
  if (damagedKeys.length > 0) await AsyncStorage.multiRemove(damagedKeys);
  return { settings, damaged: damagedKeys.length > 0 };
}

/** Stores the values given and leaves the others. */
export const saveSettings = (change: Partial<Settings>): Promise<void> =>
  AsyncStorage.multiSet(Object.entries(change).map(([name, value]) => [keyOf(name), JSON.stringify(value)]));
