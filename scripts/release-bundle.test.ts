import { spawnSync } from 'node:child_process';

/** The command by which Gradle bundles a release. */
const EXPO_ARGUMENTS =
  'export:embed --platform android --dev false --entry-file index.ts --bundle-output build/release.bundle';

test.each([undefined, 'http://catalog.example'])(
  'a release build fails with the catalog URL %s',
  (catalogUrl) => {
    const { status, stderr } = spawnSync('npx', ['expo', ...EXPO_ARGUMENTS.split(' ')], {
      encoding: 'utf8',
      env: {
        ...process.env,
        NODE_ENV: undefined,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_CATALOG_URL: catalogUrl,
      },
    });

    expect(stderr).toContain('EXPO_PUBLIC_CATALOG_URL must be an https:// URL');
    expect(status).toBe(1);
  },
);
