import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetProvider, ToastHost } from '@/components';
import type { PlatformServices } from '@/platform/platform-services';
import { useServices } from '@/services/services-context';
import { FontScaleContext } from '@/styles/theme-context';

import { RenderErrorBoundary } from './render-error-boundary';
import { ServicesProvider } from './services-provider';
import { ThemeProvider } from './theme-provider';

function InterfaceProviders({ children }: PropsWithChildren) {
  return (
    <QueryClientProvider client={useServices().queryClient}>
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
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <FontScaleContext value={systemFontScale}>
          <ServicesProvider platform={platform}>
            <InterfaceProviders>{children}</InterfaceProviders>
          </ServicesProvider>
        </FontScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
