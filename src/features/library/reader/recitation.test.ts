import { finishAllSounds, finishSound, waitForSoundStart } from '@test/playback';
import { startServices } from '@test/start-services';

import { startRecitation, type RecitationScope } from './recitation';

async function reciteText(textId: string, chapter: number, verse: number, scope: RecitationScope) {
  const services = await startServices();
  const context = {
    ...services,
    scope,
    outline: await services.catalog.loadTextOutline(textId),
    getBarContent: (_, position) => ({
      title: textId,
      subtitle: `${position.chapter}.${position.verse}`,
      artId: 'om' as const,
      href: '/',
    }),
    onAdvance: jest.fn(),
    onChapterLoadFailure: jest.fn(),
  };
  services.platform.lifecycle.setForeground(false);
  startRecitation(context, await services.catalog.loadChapter(textId, chapter), verse - 1);
  await waitForSoundStart();
  /** What follows the text's id in the name of each played clip. */
  const listClipNames = () =>
    services.platform.audio.audibleInputs.map(
      (input) => /\/[a-z-]+\.([^/]+)\.mp3$/.exec(String(input))[1],
    );
  return { ...context, listClipNames };
}

test('a single verse plays once and stops', async () => {
  const { platform, listClipNames } = await reciteText('bhagavad-gita', 1, 47, 'verse');

  await finishAllSounds(platform);

  expect(listClipNames()).toEqual(['1.47']);
});

test('under a locked screen, a recitation runs into the next chapter without releasing the session', async () => {
  const { platform, onAdvance, listClipNames } = await reciteText('bhagavad-gita', 1, 46, 'onward');
  const releaseSession = jest.spyOn(platform.audio, 'releaseSession');

  await finishSound(platform);
  await finishSound(platform);

  expect(listClipNames()).toEqual(['1.46', '1.47', '2.1']);
  expect(onAdvance.mock.calls.map(([{ chapter, verse }]) => [chapter, verse])).toEqual([
    [1, 47],
    [2, 1],
  ]);
  expect(platform.audio.lockScreen.subtitle).toBe('2.1');
  expect(releaseSession).not.toHaveBeenCalled();
});

test('a recitation ends with its text', async () => {
  const { platform, listClipNames } = await reciteText('hanuman-chalisa', 1, 42, 'onward');

  await finishAllSounds(platform);

  expect(listClipNames()).toEqual(['1.42', '1.43']);
  expect(platform.audio.lockScreen).toBeNull();
});

test('a change of speed repeats the verse at the new speed', async () => {
  const { platform, settingsStore, listClipNames } = await reciteText(
    'hanuman-chalisa',
    1,
    3,
    'onward',
  );

  await settingsStore.getState().updateSettings({ recitationRate: 0.75 });
  platform.audio.advanceClip(100);
  await finishSound(platform);

  expect(listClipNames()).toEqual(['1.3', '1.3', '1.4']);
  expect(platform.audio.playedClips.map(({ rate }) => rate)).toEqual([1, 0.75, 0.75]);
});

test('a katha is narrated in the voice language', async () => {
  const { platform, settingsStore, listClipNames } = await reciteText(
    'satyanarayan-katha',
    1,
    1,
    'onward',
  );

  await settingsStore.getState().updateSettings({ voiceLanguage: 'hi' });
  platform.audio.advanceClip(100);

  expect(listClipNames()).toEqual(['1.1.en', '1.1.hi']);
});

test('a next chapter that cannot be loaded is reported', async () => {
  const { platform, catalog, onChapterLoadFailure } = await reciteText(
    'bhagavad-gita',
    1,
    47,
    'onward',
  );
  jest.spyOn(catalog, 'loadChapter').mockRejectedValue(new Error('disk I/O error'));

  await finishSound(platform);

  expect(onChapterLoadFailure).toHaveBeenCalledTimes(1);
  expect(platform.audio.isPlaying).toBe(false);
});
