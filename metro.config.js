const { require: requireTypeScript } = require('tsx/cjs/api');

const { createMetroConfig } = require('./scripts/create-metro-config');

/** Fails the build with the error that would otherwise stop the app at launch. */
function checkReleaseCatalogUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_CATALOG_URL;
  // Gradle and Xcode run `expo export:embed`. A plain `expo export` ships nowhere, so needs no URL.
  if (configuredUrl === undefined && !process.argv.includes('export:embed')) return;
  const { resolveCatalogUrl } = requireTypeScript('./src/platform/native/catalog-url', __filename);
  resolveCatalogUrl({ configuredUrl, isDevelopment: false });
}

if (process.env.NODE_ENV === 'production') checkReleaseCatalogUrl();

module.exports = createMetroConfig(__dirname);
