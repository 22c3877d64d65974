import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { i18n as I18n } from 'i18next';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/i18n';
import type { PlatformServices } from '@/platform/platform-services';
import { ServicesContext, type ServicesContextValue } from '@/services/services-context';
import { DEFAULT_SETTINGS } from '@/store/settings';
import { loadSettingsStore } from '@/store/settings-store';

import { createAppServices } from './create-app-services';
import { RecoveryScreen } from './recovery-screen';

/** Each new object starts the services again. */
interface StartRequest {
  eraseData?(): Promise<void>;
}

async function startServices(platform: PlatformServices, i18n: I18n) {
  // The language is applied first, so that a database failure is reported in it.
  const settingsStore = await loadSettingsStore(platform.settingsStorage);
  await i18n.changeLanguage(settingsStore.getState().settings.language);
  settingsStore.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });
  return createAppServices(platform, settingsStore);
}

interface ServicesProviderProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function ServicesProvider({ platform, children }: ServicesProviderProps) {
  const [i18n] = useState(() => createI18n(DEFAULT_SETTINGS.language));
  const [request, setRequest] = useState<StartRequest>({});
  const [outcome, setOutcome] = useState<ServicesContextValue | 'failed' | null>(null);
  /** Settles once the previous run has released the database. */
  const previousRunRef = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;
    const resetApp = (eraseData: () => Promise<void>) => {
      setOutcome(null);
      setRequest({ eraseData });
    };
    const startup = previousRunRef.current
      .then(request.eraseData)
      .then(() => startServices(platform, i18n));
    startup.then(
      (services) => isCurrent && setOutcome({ ...services, resetApp }),
      (error: unknown) => {
        console.error('Startup failed', error);
        if (isCurrent) setOutcome('failed');
      },
    );
    return () => {
      isCurrent = false;
      previousRunRef.current = Promise.allSettled([startup.then((services) => services.dispose())]);
    };
  }, [platform, i18n, request]);

  useEffect(() => {
    if (outcome) hideSplashScreen();
  }, [outcome]);

  return (
    <I18nextProvider i18n={i18n}>
      {outcome === 'failed' ? (
        <RecoveryScreen
          reason={request.eraseData ? 'eraseError' : 'startupError'}
          onRetry={() => setRequest({ ...request })}
        />
      ) : (
        outcome && <ServicesContext value={outcome}>{children}</ServicesContext>
      )}
    </I18nextProvider>
  );
}
