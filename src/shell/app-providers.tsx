import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetProvider, ToastHost } from '@/components';
import type { PlatformServices } from '@/platform/platform-services';
import { useServices } from '@/services/services-context';
import { darkTheme, lightTheme } from '@/styles/theme';
import { FontScaleContext, SystemFontScaleContext, ThemeContext } from '@/styles/theme-context';

import { RenderErrorBoundary } from './render-error-boundary';
import { ServicesProvider } from './services-provider';
import { ThemeProvider } from './theme-provider';

function InterfaceProviders({ children }: PropsWithChildren) {
  const { queryClient } = useServices();
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <RenderErrorBoundary>
          <SheetProvider>{children}</SheetProvider>
          <ToastHost />
        </RenderErrorBoundary>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

export function AppProviders({
  platform,
  children,
}: PropsWithChildren<{ platform: PlatformServices }>) {
  const { subscribe, getScale } = platform.fontScale;
  const systemFontScale = useSyncExternalStore(subscribe, getScale);
  // Applies to the startup error, which is rendered without ThemeProvider.
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SystemFontScaleContext value={systemFontScale}>
          <FontScaleContext value={systemFontScale}>
            <ThemeContext value={systemTheme}>
              <ServicesProvider platform={platform}>
                <InterfaceProviders>{children}</InterfaceProviders>
              </ServicesProvider>
            </ThemeContext>
          </FontScaleContext>
        </SystemFontScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
