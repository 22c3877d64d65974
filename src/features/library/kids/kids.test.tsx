import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';
import { spacing } from '@/styles/theme';
import { LINE_DURATION_MS } from '@test/fakes/synthetic-audio';
import { createOnboardedPlatform, launchApp } from '@test/launch-app';
import { finishAllSounds, finishSound } from '@test/playback';
import { pressLabel, pressText } from '@test/reader';

describe('Kids', () => {
  test('one touch plays each line three times, each followed by a silence', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids');
    platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;

    await pressText('Say it with me');
    await waitFor(() => expect(platform.audio.isPlaying).toBe(true));
    await act(() => finishAllSounds(platform));

    const sounds = platform.audio.playedClips.map(({ input, startMs }) =>
      input === 'silence' ? input : startMs / LINE_DURATION_MS,
    );
    expect(sounds).toEqual([0, 0, 0, 1, 1, 1].flatMap((lineIndex) => [lineIndex, 'silence']));
    expect(screen.getByText('Well done!')).toBeVisible();
  });

  test("the child's turn lasts as long as the line", async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids/vakratunda-shloka');
    await pressLabel('Play');
    await act(() => finishSound(platform));

    await act(async () => platform.audio.advanceClip(LINE_DURATION_MS - 1));
    expect(screen.getByText('Your turn')).toBeVisible();

    await act(async () => platform.audio.advanceClip(1));
    expect(screen.queryByText('Your turn')).toBeNull();
  });

  test('an aarti runs through all its verses, each line as often as was chosen', async () => {
    const platform = createOnboardedPlatform();
    const { verses } = platform.host.getEntity('ganesh-aarti').chapters[0];
    await launchApp(platform, '/kids/ganesh-aarti');
    await pressText('Once');

    await pressLabel('Play');
    await act(() => finishAllSounds(platform));

    expect(platform.audio.audibleInputs).toHaveLength(
      verses.flatMap(({ original }) => original.split('\n')).length,
    );
  });

  test('the next verse is shown from its top', async () => {
    await launchApp(createOnboardedPlatform(), '/kids/ganesh-aarti');
    await screen.findByLabelText('Next verse');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressLabel('Next verse');

    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('a verse that exceeds the screen scrolls to the recited line', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids/vakratunda-shloka');
    await pressText('Once');
    const fireLayout = (element, y: number, height: number) =>
      act(async () => fireEvent(element, 'layout', { nativeEvent: { layout: { y, height } } }));
    // An event reaches the nearest ancestor with a handler: here, the scroll view.
    await fireLayout(screen.getByText('About this text'), 0, 400);
    await fireLayout(screen.getByTestId('practice-verse'), 0, 1500);
    await fireLayout(screen.getByText(/^vak-/), 300, 600);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

    await pressLabel('Play');
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 300 - spacing.sm, animated: true });

    await act(() => finishSound(platform));
    await act(() => finishSound(platform));
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 300 + 600 - 400 + spacing.lg, animated: true });
  });

  test("without a network, a prayer shows the child's meaning and explains the missing voice", async () => {
    const platform = createOnboardedPlatform();
    platform.network.setOnline(false);
    await launchApp(platform, '/kids/vakratunda-shloka');

    expect(await screen.findByText(/^Dear Ganesha/)).toBeVisible();
    expect(screen.getByText('The voice needs the internet')).toBeVisible();
  });
});

describe('a double tap', () => {
  test('on Kids does not open the prayer that appears under the finger', async () => {
    await launchApp(createOnboardedPlatform(), '/library');

    await pressLabel(/^Kids,/);
    await pressText('Bath time');

    expect(screen.getByText('Through the day')).toBeVisible();
  });

  test('on Play leaves the prayer playing, and a later tap pauses it', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids/karacharana-shloka');

    await pressLabel('Play');
    await pressLabel('Pause');
    expect(platform.audio.isPlaying).toBe(true);

    platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    await pressLabel('Pause');
    expect(platform.audio.isPlaying).toBe(false);
  });

  test('on Next advances by one verse', async () => {
    await launchApp(createOnboardedPlatform(), '/kids/ganesh-aarti');

    await pressLabel('Next verse');
    await pressLabel('Next verse');

    expect(screen.getByText('Say it with me · 2 of 6')).toBeVisible();
  });

  test('on a repeat count restarts the verse once', async () => {
    const platform = createOnboardedPlatform();
    await launchApp(platform, '/kids/karacharana-shloka');
    await pressLabel('Play');

    await pressText('Once');
    await pressText('Once');

    expect(platform.audio.audibleInputs).toHaveLength(2);
  });
});
