const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Without `fontScale` in `configChanges`, a change of the system text size recreates the activity.
 * That discards the open screens and typed text, and expo-speech stays shut down until the process
 * restarts. With it, React Native reports the new scale when the activity next resumes.
 */
module.exports = function withFontScaleConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
