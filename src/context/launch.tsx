import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';

import { FONTS } from '../constants/fonts';
import { openServices } from '../services/openServices';
import { RecogniserView } from '../services/recogniserHost';
import { loadSettings } from '../services/settings';
import { ServicesProvider } from './services';
import { SettingsProvider } from './settings';

/** Opens the library, settings and fonts side by side, and shows the app once all are ready. */
export function LaunchProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { data } = useQuery({
    queryKey: ['launch'],
    queryFn: () => Promise.all([openServices(), loadSettings(), loadFonts(FONTS)]),
  });
  if (!data) return null;

  const [services, settings] = data;
  return (
    <ServicesProvider value={services}>
      <SettingsProvider loaded={settings}>{children}</SettingsProvider>
      <RecogniserView host={services.recogniser} />
    </ServicesProvider>
  );
}
