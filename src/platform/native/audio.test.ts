import { createAudioPlayer, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { waitForSoundStart } from '@test/playback';

import { createAudioService } from './audio';
import { addHeadphonesDisconnectedListener } from './audio-session';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('./audio-session', () => ({
  ...jest.requireActual('./audio-session'),
  addHeadphonesDisconnectedListener: jest.fn(),
}));

const LOADING = { isLoaded: false, playing: false, paused: true, currentTime: 0, duration: 0 };
const PLAYING = { isLoaded: true, playing: true, paused: false, currentTime: 2, duration: 10 };
const PAUSED = { ...PLAYING, playing: false, paused: true };

let audio, player, eventTypes;

beforeEach(() => {
  jest.clearAllMocks();
  const methodNames = ['addListener', 'pause', 'play', 'replace', 'seekTo', 'setPlaybackRate'];
  player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  createAudioPlayer.mockReturnValue(player);
  eventTypes = [];
  audio = createAudioService();
  audio.subscribe(({ type }) => eventTypes.push(type));
});

function emitStatus(playerState, status = {}) {
  Object.assign(player, playerState);
  player.addListener.mock.lastCall[1](status);
}

async function playClip(startMs = 0) {
  audio.play('file:///clip.mp3', { rate: 1, startMs });
  await waitForSoundStart();
}

test.each([
  ['a pause by the system', PAUSED, {}, ['interrupted']],
  ['a pause that `playing` does not show yet', { paused: true }, {}, ['interrupted']],
  ['an empty buffer', { ...PAUSED, isBuffering: true }, {}, ['buffering']],
  ['the pause at the end of the clip', { ...PAUSED, currentTime: 10 }, {}, []],
  ['the end of the clip', { ...PAUSED, currentTime: 10 }, { didJustFinish: true }, ['ended']],
  ['a stream error', LOADING, { error: 'Source error' }, ['failed']],
])('%s is reported as expected', async (_, playerState, status, expectedTypes) => {
  await playClip();
  emitStatus(PLAYING);

  emitStatus(playerState, status);

  expect(eventTypes).toEqual(['playing', ...expectedTypes]);
});

test('the late end of a replaced clip does not end the new one', async () => {
  await playClip();

  emitStatus(LOADING, { didJustFinish: true });

  expect(eventTypes).toEqual([]);
});

test('a clip with a start position seeks once it is loaded, and then plays', async () => {
  await playClip(4000);
  expect([player.seekTo.mock.calls, player.play.mock.calls]).toEqual([[], []]);

  emitStatus({ ...LOADING, isLoaded: true });
  await waitForSoundStart();

  expect(player.seekTo).toHaveBeenCalledWith(4, 0, 0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a pause during the seek prevents playback', async () => {
  await playClip(4000);

  audio.pause();
  emitStatus({ ...LOADING, isLoaded: true });
  await waitForSoundStart();

  expect(player.play).not.toHaveBeenCalled();
});

test('an audio session that cannot be activated is an interruption', async () => {
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  await playClip();

  expect(eventTypes).toEqual(['interrupted']);
});

test('disconnected headphones pause the player', async () => {
  await playClip();
  player.pause.mockClear();

  addHeadphonesDisconnectedListener.mock.lastCall[0]();

  expect(player.pause).toHaveBeenCalledTimes(1);
  expect(eventTypes).toEqual(['interrupted']);
});

test('the audio session is deactivated on iOS only', async () => {
  await playClip();

  audio.releaseSession();
  await waitForSoundStart();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});
