import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

const createClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // All data is local and changes only through this app. A read that fails reaches the error boundary.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  });

/** Caches what screens read from the device. */
export function QueryCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(createClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
