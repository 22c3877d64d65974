import { screen, waitFor } from '@testing-library/react-native';

import { findPoojaProgress } from '@/database/pooja-progress-repository';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, launchApp, pressControl, pressTab } from '@test/launch-app';
import { TORONTO } from '@test/locations';
import { listTexts, seedProgress } from '@test/poojas';

let platform: FakePlatform;
beforeEach(() => {
  platform = createOnboardedPlatform();
});

test("weekly poojas start with today's", async () => {
  await launchApp(platform, '/poojas');

  await pressTab('Weekly');

  expect(listTexts(/day .* Pooja$/).slice(0, 3)).toEqual([
    'Tuesday Hanuman Pooja',
    'Wednesday Ganesha Pooja',
    'Thursday Vishnu Pooja',
  ]);
});

test('festival poojas start with the nearest, and show their local dates', async () => {
  await launchApp(createOnboardedPlatform({ location: TORONTO }), '/poojas');

  await pressTab('Festival');

  expect(listTexts(/ Pooja$/).slice(0, 2)).toEqual(['Dhanteras Pooja', 'Diwali Lakshmi Pooja']);
  expect(screen.getByRole('button', { name: 'Diwali Lakshmi Pooja' })).toHaveTextContent(
    /Thu, 28 Oct/,
  );
});

test('offline, a pooja that is not saved says so on its card and its screen', async () => {
  platform.network.setOnline(false);
  await launchApp(platform, '/poojas');
  expect(await screen.findByRole('button', { name: 'Ganesh Pooja' })).toHaveTextContent(
    /Download when online/,
  );

  await pressControl('Ganesh Pooja');

  expect(await screen.findByRole('heading', { name: 'Download when online' })).toBeVisible();
});

describe('resume banner', () => {
  beforeEach(() => seedProgress(platform, 'ganesh-pooja'));

  test.each(['/', '/poojas'])('%s resumes at the saved step', async (path) => {
    await launchApp(platform, path);

    await pressControl('Resume at step 7');

    expect(await screen.findByText(/^Step 7 of/)).toBeVisible();
  });

  test('dismissing the banner discards the progress, and Undo restores it', async () => {
    const { database } = await launchApp(platform, '/poojas');

    await pressControl('Do not resume Ganesh Pooja');
    await waitFor(() => expect(screen.queryAllByText(/^Resume/)).toHaveLength(0));
    expect(await findPoojaProgress(database, 'ganesh-pooja')).toBeNull();

    await pressControl('Undo');
    expect(await screen.findByText('Resume at step 7')).toBeVisible();
  });
});
