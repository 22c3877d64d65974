import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { TAB_ROLE } from '@/components';
import { useServices, type ServicesContextValue } from '@/services/services-context';
import { AppProviders } from '@/shell/app-providers';
import type { Settings } from '@/store/settings';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';

import { createFakePlatform, type FakePlatform } from './fakes/fake-platform';
import { VARANASI } from './locations';

/** A phone whose user has finished onboarding in English, in Varanasi. */
export function createOnboardedPlatform(settings: Partial<Settings> = {}): FakePlatform {
  const platform = createFakePlatform();
  const storedSettings = { isOnboarded: true, language: 'en', location: VARANASI, ...settings };
  platform.settingsStorage.values.set(SETTINGS_STORAGE_KEY, JSON.stringify(storedSettings));
  return platform;
}

function ServicesObserver({ onChange }) {
  const services = useServices();
  useEffect(() => void onChange(services), [onChange, services]);
  return null;
}

/** Renders `children` inside the real app's providers, without its routes. */
export async function renderWithServices(
  children: ReactNode,
  platform = createOnboardedPlatform(),
): Promise<ServicesContextValue> {
  const handleServices = jest.fn();
  render(
    <AppProviders platform={platform}>
      <ServicesObserver onChange={handleServices} />
      {children}
    </AppProviders>,
  );
  await waitFor(() => expect(handleServices).toHaveBeenCalled(), { interval: 5 });
  return handleServices.mock.lastCall[0];
}

/** Starts the real app, with its real routes, at `path`. */
export function launchApp(platform: FakePlatform, path = '/'): Promise<ServicesContextValue> {
  return renderWithServices(<ExpoRoot context={getMockContext('app')} location={path} />, platform);
}

/** Ends the process with no lifecycle event: writes that have not finished are lost. */
export async function killApp(platform: FakePlatform) {
  platform.database.dropConnection();
  await act(async () => screen.unmount());
  platform.clock.clearTimers();
}

/** Waits for the control with this accessible name, presses it, and lets local work settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** On iOS, only its selection state distinguishes a tab from a button of the same name. */
export async function pressTab(name: string) {
  const controls = await screen.findAllByRole(TAB_ROLE, { name });
  const tabs = controls.filter(({ props }) => props.accessibilityState.selected !== undefined);
  expect(tabs.length).toBe(1);
  await act(async () => fireEvent.press(tabs[0]));
}
