import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp, pressTab } from '@test/launch-app';
import { pressLabel, pressVerseAction } from '@test/reader';

test('deleting the only bookmark shows the empty state', async () => {
  await launchApp(createOnboardedPlatform(), '/reader/vakratunda-shloka');
  await pressVerseAction('Verse 1', 'Bookmark');
  await pressLabel('Close');
  await pressLabel('Back');
  await pressTab('Library');
  await pressLabel('Bookmarks');

  await pressLabel('Delete bookmark: Vakratunda Mahakaya');

  expect(await screen.findByText('No bookmarks yet')).toBeVisible();
  expect(screen.queryByText('Vakratunda Mahakaya')).toBeNull();
});
