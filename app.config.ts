import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.vidhivat';

const config: ExpoConfig = {
  name: 'Vidhivat',
  slug: 'vidhivat',
  scheme: 'vidhivat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    hi: {
      ios: {
        CFBundleDisplayName: 'विधिवत',
        NSLocationWhenInUseUsageDescription:
          'सूर्योदय, मुहूर्त और राहुकाल आपके स्थान से निकाले जाते हैं। आपका स्थान इसी फ़ोन में रहता है।',
      },
      android: { app_name: 'विधिवत' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup would copy the user's records to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon-foreground.png',
      backgroundImage: './assets/icons/adaptive-icon-background.png',
      monochromeImage: './assets/icons/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/without-push-entitlement',
    './plugins/with-font-scale-config-change',
    './plugins/with-text-width-fix',
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: '#CA3500' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sunrise, muhurats and Rahu Kaal are calculated for your location, which stays on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, so the App Store requires this text.
        motionUsagePermission: 'Vidhivat does not use motion data.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash-icon.png', imageWidth: 200, backgroundColor: '#5E1420' },
    ],
  ],
};

export default config;
