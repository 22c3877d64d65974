const { getDefaultConfig } = require('expo/metro-config');

/** Returns Metro's configuration for `projectRoot`: .svg is a component, and .txt an asset. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.assetExts.push('txt');
  config.resolver.sourceExts.push('svg');
  // Babel's transform of imports, React Native's default, gives a smaller bundle than Expo's.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
}

module.exports = { createMetroConfig };
