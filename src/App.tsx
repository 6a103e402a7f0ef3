import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashRecovery } from '@/components/app/CrashRecovery';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { useAppTheme } from '@/hooks/common/useAppTheme';
import { RuntimeContext } from '@/hooks/common/useRuntime';
import type { AppDependencies } from '@/models/dependencies';
import { AppShell } from '@/navigation/AppShell';
import { createAppRuntime } from '@/runtime/appRuntime';

void SplashScreen.preventAutoHideAsync();

function ThemedApp(): ReactElement {
  const theme = useAppTheme();
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashRecovery}>
        <AppShell />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [runtime] = useState(() => createAppRuntime(dependencies));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app starts with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <ThemedApp />
            </QueryClientProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
