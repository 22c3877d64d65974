import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { PlatformServices } from '@/platform/platform-services';
import { FONT_ASSETS } from '@/styles/fonts';

import { AppProviders } from './app-providers';

const routeContext = require.context('../../app', true, /\.tsx$/);

// ServicesProvider hides the splash screen once there is something to show.
void preventAutoHideAsync();

export function App({ platform }: { platform: PlatformServices }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // After a font error the system's fonts keep the app usable.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
