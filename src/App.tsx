import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider } from 'jotai';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupGate } from '@/navigation/StartupGate';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { PlatformContext } from '@/providers/PlatformContext';
import { ErrorScreen } from '@/screens/ErrorScreen';

type AppProps = {
  platform: PlatformAdapters;
};

export function App({ platform }: AppProps): ReactNode {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary
              // An error in the first render comes before the effect that hides the splash screen.
              onError={() => platform.hideSplashScreen()}
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen cause="render_error" onRetry={resetErrorBoundary} />
              )}
            >
              <AtomProvider>
                <StartupGate />
              </AtomProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
