import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './components/basics';
import { FailurePage, ToastView } from './components/feedback';
import { LaunchProvider } from './context/launch';
import { QueryCacheProvider } from './context/queryCache';
import { ToastProvider } from './context/toast';
import { Navigator } from './screens/navigation/Navigator';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <DoubleTapGuard>
        <ErrorBoundary FallbackComponent={FailurePage}>
          <ToastProvider view={ToastView}>
            <QueryCacheProvider>
              <LaunchProvider>
                <Navigator />
              </LaunchProvider>
            </QueryCacheProvider>
          </ToastProvider>
        </ErrorBoundary>
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}
