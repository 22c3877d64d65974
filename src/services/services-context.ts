import { createContext, useContext } from 'react';

import type { PlatformServices } from '@/platform/platform-services';

import type { AppServices } from './app-services';

export interface ServicesContextValue extends AppServices {
  /** Unmounts every screen, disposes of the services, awaits `eraseData`, and starts again. */
  resetApp(eraseData: () => Promise<void>): void;
}

export const ServicesContext = createContext<ServicesContextValue | null>(null);

export function useServices(): ServicesContextValue {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function usePlatform(): PlatformServices {
  return useServices().platform;
}
