import { execFileSync } from 'node:child_process';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

test('Android requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android does not back the records up to a cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android does not recreate the activity when the font scale or the UI mode changes', () => {
  const configChanges = manifest.application[0].activity[0].$['android:configChanges'].split('|');

  expect(configChanges).toEqual(expect.arrayContaining(['fontScale', 'uiMode']));
});

test('iOS declares neither the microphone nor background location', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test('iOS requests an approximate location', () => {
  expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
});

test('iOS runs in the background only for audio', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
