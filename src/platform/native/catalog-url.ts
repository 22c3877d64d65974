const DEVELOPMENT_PORT = 8080;

interface CatalogUrlSources {
  /** The value of EXPO_PUBLIC_CATALOG_URL. */
  configuredUrl: string | undefined;
  /** The Expo development server's `host:port`. */
  developmentHostUri: string | undefined;
  isDevelopment: boolean;
}

/** In development the catalog host defaults to the machine that serves the bundle. */
export function resolveCatalogUrl(sources: CatalogUrlSources): string {
  const { configuredUrl, developmentHostUri = 'localhost', isDevelopment } = sources;
  if (!isDevelopment && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_CATALOG_URL must be an https:// URL in a release build, received "${configuredUrl ?? ''}"`,
    );
  }
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  return `http://${developmentHostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}
