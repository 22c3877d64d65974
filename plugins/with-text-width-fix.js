const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Android 15 can drop the last word of a Devanagari label when it measures by glyph bounds. */
module.exports = function withTextWidthFix(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' },
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: '@style/AppTextView',
    });
    return modConfig;
  });
};
