import { act, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { navigateBack } from '@/components';
import { useTheme } from '@/styles/theme-context';
import { MS_PER_MINUTE } from '@/time/zoned-time';
import { COUNTER_PATH } from '@test/jaap';
import { createOnboardedPlatform, renderWithServices } from '@test/launch-app';
import { TROMSO } from '@test/locations';

const BEFORE_VARANASI_SUNSET = '2027-10-26T17:20:00+05:30';

function ThemeName() {
  return <Text testID="theme-name">{useTheme().isDark ? 'dark' : 'light'}</Text>;
}

const getThemeName = () => screen.getByTestId('theme-name').props.children;

/** Renders the routes only if there is a `path`. */
async function renderTheme({ time = BEFORE_VARANASI_SUNSET, path, ...settings } = {}) {
  const platform = createOnboardedPlatform({ theme: 'automatic', ...settings });
  platform.clock.setTime(time);
  await renderWithServices(
    <>
      <ThemeName />
      {path && <ExpoRoot context={getMockContext('app')} location={path} />}
    </>,
    platform,
  );
  return platform;
}

function advanceMinutes({ clock }, minuteCount: number) {
  return act(async () => clock.advanceTime(minuteCount * MS_PER_MINUTE));
}

async function practiseThroughSunset(path: string) {
  const platform = await renderTheme({ path });
  await waitFor(() => expect(platform.keepAwake.lockCount).toBe(1));
  await advanceMinutes(platform, 3);
}

test.each([
  ['automatic', 'light', 'dark'],
  ['light', 'light', 'light'],
  ['dark', 'dark', 'dark'],
])(
  'the %s theme is %s before sunset and %s after it',
  async (theme, expectedBefore, expectedAfter) => {
    const platform = await renderTheme({ theme });
    expect(getThemeName()).toBe(expectedBefore);

    await advanceMinutes(platform, 3);

    expect(getThemeName()).toBe(expectedAfter);
  },
);

test('the automatic theme stays light until a sunset that follows midnight', async () => {
  const platform = await renderTheme({ location: TROMSO, time: '2027-07-27T00:01:00+02:00' });
  expect(getThemeName()).toBe('light');

  await advanceMinutes(platform, 30);

  expect(getThemeName()).toBe('dark');
});

test('the automatic theme does not switch during a pooja', async () => {
  await practiseThroughSunset('/player/ganesh-pooja');

  expect(getThemeName()).toBe('light');
});

test('the automatic theme switches only after the jaap counter closes', async () => {
  await practiseThroughSunset(COUNTER_PATH);
  expect(getThemeName()).toBe('light');

  await act(async () => navigateBack());

  await waitFor(() => expect(getThemeName()).toBe('dark'));
});
