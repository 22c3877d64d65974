import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp } from './launch-app';

/** The default `time` is Tuesday, 26 October 2027, 09:41 in India. */
export async function launchOffline(path: string, { time, deviceTz, ...settings } = {}) {
  const platform = createOnboardedPlatform(settings);
  platform.network.isConnected = false;
  if (time) platform.clock.setTime(time);
  if (deviceTz) platform.clock.timeZone = deviceTz;
  await launchApp(platform, path);
  return platform;
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}
