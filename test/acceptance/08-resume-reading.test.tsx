import { screen } from '@testing-library/react-native';

import { createOnboardedPlatform, killApp, launchApp } from '@test/launch-app';
import { layOutReader, pressText } from '@test/reader';

const CHAPTER_2_VERSE_COUNT = 72;

test('after a relaunch, the continue tile opens the Gita at 2.47', async () => {
  // The chapter renders faster with only its original lines.
  const platform = createOnboardedPlatform({
    isTransliterationShown: false,
    isMeaningShown: false,
  });
  await launchApp(platform, '/reader/bhagavad-gita?chapter=2');
  const firstReader = await layOutReader(platform, CHAPTER_2_VERSE_COUNT);
  await firstReader.scrollToVerse(47);

  await killApp(platform);
  await launchApp(platform);
  await pressText('Gita 2.47');
  const reader = await layOutReader(platform, CHAPTER_2_VERSE_COUNT);

  expect(reader.getRequestedVerse()).toBe(47);
  expect(screen.getByText('Verse 47 of 72')).toBeVisible();
});
