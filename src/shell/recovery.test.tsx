import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';

import { AppProviders } from './app-providers';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

function renderProviders(platform) {
  render(
    <AppProviders platform={platform}>
      <Text>Started</Text>
    </AppProviders>,
  );
}

function renderWithFailingMigration(platform) {
  platform.database.failurePattern = /CREATE TABLE/;
  renderProviders(platform);
}

test("a failed migration is reported in the user's language", async () => {
  renderWithFailingMigration(createOnboardedPlatform({ language: 'hi' }));

  expect(await screen.findByText('विधिवत खुल नहीं सका')).toBeVisible();
});

test('Retry starts the app once the migration can run', async () => {
  const platform = createOnboardedPlatform();
  renderWithFailingMigration(platform);
  await screen.findByText('Vidhivat could not open');

  platform.database.failurePattern = null;
  await pressControl('Retry');

  expect(await screen.findByText('Started')).toBeVisible();
});

test.each([
  ['fails', () => Promise.reject(new Error('read failed: EIO'))],
  ['returns truncated JSON', async () => '{"index":'],
])('Retry starts the app after a read of the bundled catalog %s', async (_, readDataAsset) => {
  const platform = createOnboardedPlatform();
  jest.spyOn(platform.files, 'readDataAsset').mockImplementationOnce(readDataAsset);
  renderProviders(platform);
  await screen.findByText('Vidhivat could not open');

  await pressControl('Retry');

  expect(await screen.findByText('Started')).toBeVisible();
});

test('a render error shows a recovery screen, whose Retry renders again', async () => {
  let shouldThrow = true;
  function UnreliableScreen() {
    if (shouldThrow) throw new Error('render failure');
    return <Text>Recovered</Text>;
  }
  render(
    <AppProviders platform={createOnboardedPlatform()}>
      <UnreliableScreen />
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');

  shouldThrow = false;
  await pressControl('Retry');

  expect(screen.getByText('Recovered')).toBeVisible();
});

test('an unknown link says that the page was not found, and leads to Today', async () => {
  await launchApp(createOnboardedPlatform(), '/unknown/page');

  expect(await screen.findByText('Page not found')).toBeVisible();

  await pressControl('Go to Today');

  expect(await screen.findByText('Full Panchang')).toBeOnTheScreen();
});
