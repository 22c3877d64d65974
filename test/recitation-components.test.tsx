import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler, useState } from 'react';

import { ListenButton, PlaybackBar, usePlayback, VoiceSheet } from '@/audio';
import { ActionButton, AppText } from '@/components';
import { MantraCard, OriginalLines, ProvenanceRow, WordTiles } from '@/scripture';
import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';
import { AppProviders } from '@/shell/app-providers';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';
import { lightTheme } from '@/styles/theme';
import { INDIAN_VOICES } from '@test/fakes/fake-speech';
import { createOnboardedPlatform, pressControl } from '@test/launch-app';

const MANTRA = {
  language: 'sa',
  original: 'वक्रतुण्ड महाकाय\nसूर्यकोटिसमप्रभ।',
  transliteration: 'vakratuṇḍa mahākāya\nsūryakoṭisamaprabha',
  meaning: { en: 'O Lord of the curved trunk.' },
  audioUrl: '/audio/vakratunda.mp3',
  lineOffsetsMs: [0, 3000],
};

async function renderScreen(content, settings = {}) {
  const platform = createOnboardedPlatform({ theme: 'light', ...settings });
  const routes = getMockContext({
    _layout: () => <Stack />,
    index: () => content,
    other: () => <AppText>Other screen</AppText>,
  });
  render(
    <AppProviders platform={platform}>
      <AppText>Started</AppText>
      <ExpoRoot context={routes} location="/" />
    </AppProviders>,
  );
  await screen.findByText('Started');
  return platform;
}

describe('ListenButton', () => {
  test('plays its clip and stops it', async () => {
    const { audio } = await renderScreen(<ListenButton path={MANTRA.audioUrl} />);

    await pressControl('Listen');
    expect(audio.currentInput).toContain(MANTRA.audioUrl);
    await pressControl('Stop');
    expect(audio.isPlaying).toBe(false);
  });

  test('offers Retry after a failure', async () => {
    const { audio } = await renderScreen(<ListenButton path={MANTRA.audioUrl} />);
    await pressControl('Listen');

    await act(async () => audio.failClip());
    await pressControl('Retry');

    expect(audio.audibleInputs).toHaveLength(2);
  });

  test('stops when another screen covers its own', async () => {
    const { audio } = await renderScreen(<ListenButton path={MANTRA.audioUrl} />);
    await pressControl('Listen');

    await act(async () => router.push('/other'));

    expect(audio.isPlaying).toBe(false);
  });
});

describe('PlaybackBar', () => {
  function RecitationScreen() {
    const playback = usePlayback();
    const request = {
      id: 'reader',
      cues: [{ type: 'clip', path: MANTRA.audioUrl }],
      getBarContent: () => ({ title: 'Gita', subtitle: '2.47', artId: 'krishna', href: '/other' }),
    };
    return (
      <>
        <ActionButton label="Recite" onPress={() => playback.play(request)} />
        <ListenButton path={MANTRA.audioUrl} />
        <PlaybackBar />
      </>
    );
  }

  test('is hidden for a request without bar content', async () => {
    await renderScreen(<RecitationScreen />);
    await pressControl('Recite');

    await pressControl('Listen');

    expect(screen.queryByText('Gita')).toBeNull();
  });

  test.each(['Pause', 'Stop playing'])('ignores a tap on %s just as it appears', async (label) => {
    const { audio } = await renderScreen(<RecitationScreen />);

    await pressControl('Recite');
    await pressControl(label);

    expect(audio.isPlaying).toBe(true);
  });

  test('pauses, resumes and closes its request', async () => {
    const { audio, clock } = await renderScreen(<RecitationScreen />);
    await pressControl('Recite');

    clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    await pressControl('Pause');
    expect(audio.isPlaying).toBe(false);
    clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    await pressControl('Play');
    expect(audio.isPlaying).toBe(true);
    clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
    await pressControl('Stop playing');
    expect([audio.isPlaying, screen.queryByText('Gita')]).toEqual([false, null]);
  });

  test('shows a failure and retries', async () => {
    const { audio, clock } = await renderScreen(<RecitationScreen />);
    await pressControl('Recite');
    clock.nowMs += DOUBLE_TAP_INTERVAL_MS;

    await act(async () => audio.failClip());
    expect(screen.getByText('Could not play')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(audio.audibleInputs).toHaveLength(2);
  });

  test("opens the request's route", async () => {
    await renderScreen(<RecitationScreen />);
    await pressControl('Recite');

    await pressControl(/Gita/);

    expect(await screen.findByText('Other screen')).toBeOnTheScreen();
  });
});

describe('VoiceSheet', () => {
  function VoiceScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return <VoiceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />;
  }

  test('stores the voice and its language', async () => {
    const { settingsStorage } = await renderScreen(<VoiceScreen />);

    await pressControl(/^Vidhivat’s voice/, 'radio');
    await pressControl('हिन्दी', 'radio');

    const storedSettings = JSON.parse(settingsStorage.values.get(SETTINGS_STORAGE_KEY));
    expect(storedSettings).toMatchObject({ voice: 'clips', voiceLanguage: 'hi', language: 'en' });
  });

  test('plays a sample of each voice in the voice language, until it is closed', async () => {
    const { audio, speech } = await renderScreen(<VoiceScreen />, { voiceLanguage: 'hi' });
    speech.voices = INDIAN_VOICES;

    await pressControl('Play a sample: Phone’s voice');
    expect(speech.utterances).toMatchObject([{ voiceId: 'hindi' }]);
    await pressControl('Play a sample: Vidhivat’s voice');
    expect(audio.audibleInputs).toEqual(['sample-hi']);
    await pressControl('Close');
    expect(audio.isPlaying).toBe(false);
  });

  test('says when the phone has no voice', async () => {
    await renderScreen(<VoiceScreen />);

    expect(await screen.findByText(/Your phone has no voice/)).toBeOnTheScreen();
  });
});

describe('scripture components', () => {
  test('a mantra card re-renders only when the recited line changes', async () => {
    const handleRender = jest.fn();
    const { audio } = await renderScreen(
      <>
        <Profiler id="card" onRender={handleRender}>
          <MantraCard mantra={MANTRA} />
        </Profiler>
        <ListenButton path={MANTRA.audioUrl} />
      </>,
    );
    await pressControl('Listen');
    handleRender.mockClear();

    for (let tick = 0; tick < 50; tick += 1) await act(async () => audio.advanceClip(100));

    expect(handleRender).toHaveBeenCalledTimes(1);
    const highlight = { color: lightTheme.colors.textAccent };
    expect(screen.getByText('सूर्यकोटिसमप्रभ।')).toHaveStyle(highlight);
    expect(screen.getByText('suryakotisamaprabha')).toHaveStyle(highlight);
    expect(screen.getByText('वक्रतुण्ड महाकाय')).not.toHaveStyle(highlight);
  });

  test('a mantra card follows the IAST setting', async () => {
    await renderScreen(<MantraCard mantra={MANTRA} />, { transliterationStyle: 'iast' });

    expect(screen.getByText('vakratuṇḍa mahākāya')).toBeOnTheScreen();
  });

  test('a meaning in the other language is labelled', async () => {
    await renderScreen(<MantraCard mantra={MANTRA} />, { language: 'hi' });

    expect(screen.getByText('O Lord of the curved trunk.')).toBeOnTheScreen();
    expect(screen.getByText('केवल अंग्रेज़ी में उपलब्ध')).toBeOnTheScreen();
  });

  test('a speaker is named before the line that they begin', async () => {
    const verse = { original: 'Line 1\nLine 2', speaker: { en: 'Said' }, speakerLineIndex: 1 };
    await renderScreen(<OriginalLines passage={verse} />);

    const texts = screen.getAllByText(/Line|Said/).map(({ props }) => props.children);

    expect(texts).toEqual(['Line 1', 'Said', 'Line 2']);
  });

  test('a word tile shows the word and its meaning', async () => {
    await renderScreen(<WordTiles words={[{ word: 'एव', meaning: { hi: 'ही', en: 'alone' } }]} />);

    expect(screen.getByText('एव alone')).toBeOnTheScreen();
  });

  test('"About this" opens the provenance', async () => {
    const editions = [{ id: 'gita-press', name: { en: 'Gita Press' } }];
    const provenance = { editions, match: 'some', isAiWritten: true };
    await renderScreen(<ProvenanceRow provenance={provenance} />);

    await pressControl(/About this/);

    const factPattern = /^(Gita Press|Only part|Written with AI|Not yet reviewed|North Indian)/;
    expect(screen.getAllByText(factPattern)).toHaveLength(5);
  });
});
