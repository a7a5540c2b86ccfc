import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './src/components/ui/DoubleTapGuard';
import { CrashScreen, ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { paperSettings, paperTheme } from './src/components/ui/paperTheme';
import { Toasts } from './src/components/ui/Toasts';
import { JobsContext } from './src/hooks/useJobs';
import { useStartUp } from './src/hooks/useStartUp';
import { RootStack } from './src/navigation/RootStack';
import { WhileInFront } from './src/navigation/WhileInFront';

export default function App(): ReactNode {
  const startUp = useStartUp();
  if (startUp.status === 'loading') return null;

  return (
    <SafeAreaProvider>
      <DoubleTapGuard>
        {startUp.status === 'failed' ? (
          <CrashScreen title="The app cannot start" message={startUp.message} onRetry={startUp.retry} />
        ) : (
          // Dialogs mount inside PaperProvider, so the store and the jobs must stand outside it.
          <JobsContext value={startUp.jobs}>
            <WhileInFront>
              <ErrorBoundary>
                <PaperProvider theme={paperTheme} settings={paperSettings}>
                  <RootStack />
                </PaperProvider>
              </ErrorBoundary>
            </WhileInFront>
          </JobsContext>
        )}
        <Toasts />
        <StatusBar style="light" />
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}
