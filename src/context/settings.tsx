import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { saveSettings, type LoadedSettings, type Settings } from '../services/settings';
import { createRequiredContext } from './requiredContext';
import { useToast } from './toast';

interface SettingsValue {
  settings: Settings;
  changeSettings(change: Partial<Settings>): void;
}

const [SettingsContext, useSettings] = createRequiredContext<SettingsValue>('SettingsProvider');
export { useSettings };

interface SettingsProviderProps {
  loaded: LoadedSettings;
  children: ReactNode;
}

/** The learner's settings, saved as they change. */
export function SettingsProvider({ loaded, children }: SettingsProviderProps): ReactElement {
  const toast = useToast();
  const [settings, setSettings] = useState(loaded.settings);

  useEffect(() => {
    if (loaded.damaged)
      toast.say('Some settings were damaged and have been reset. Your movies and scores are safe.');
  }, [loaded, toast]);

  const changeSettings = useCallback(
    (change: Partial<Settings>) => {
      setSettings((current) => ({ ...current, ...change }));
      saveSettings(change).catch(() =>
        toast.fail('Your settings could not be saved. The device may be full.'),
      );
    },
    [toast],
  );

  const value = useMemo(() => ({ settings, changeSettings }), [settings, changeSettings]);
  return <SettingsContext value={value}>{children}</SettingsContext>;
}
