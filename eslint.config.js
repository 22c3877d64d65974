const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const FEATURES = readdirSync('src/features');
/** These may import another feature's index.ts. The rest link to each other only by route. */
const COMPOSING_FEATURES = ['today', 'settings', 'onboarding'];
const SHARED_MODULES = readdirSync('src').filter((name) => !['features', 'shell'].includes(name));

const importZones = [
  {
    target: ['./app', './src', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts', './benchmarks'],
    message: 'Shipped code does not import development code.',
  },
  {
    target: SHARED_MODULES.map((name) => `./src/${name}`),
    from: ['./src/features', './src/shell'],
    message: 'A shared module imports neither a feature nor the shell.',
  },
  { target: './src/features', from: './src/shell', message: 'The shell imports features.' },
  {
    target: './src/components',
    from: ['./src/database', './src/services', './src/store', './src/audio'],
    message: 'The design system has no data access.',
  },
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [
      `./${feature}`,
      ...(COMPOSING_FEATURES.includes(feature) ? FEATURES.map((name) => `./${name}/index.ts`) : []),
    ],
    message: 'Link to another feature by route, or move the code into a shared module.',
  })),
];

const MISSING_IN_HERMES = 'Hermes lacks this, although Node has it.';

module.exports = defineConfig([
  globalIgnores(['build', 'data', 'server', 'test-results', '**/.expo', '**/dist', '**/*.gen.*']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', { name: 'crypto', message: MISSING_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open two screens. Use router.navigate.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/PushToken|ToTopicAsync|AutoServerRegistration/]',
          message: 'Push APIs contact a third party. Alerts are local.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Hand a stand-in in from dev/preview.',
        },
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'iOS ignores aria-live. Use LiveText or useLiveRegion.',
        },
        {
          selector: 'Property[key.name=/^(fontWeight|fontStyle|letterSpacing)$/]',
          message: 'Use an AppText variant: these styles break Devanagari on Android.',
        },
      ],
    },
  },
  {
    files: ['src/panchang/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }] },
  },
  {
    // The city generator is a separate package, whose dependencies the app's install omits.
    files: ['scripts/cities/*.mjs'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^geo-tz/'] }] },
  },
]);
