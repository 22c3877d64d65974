import { requireOptionalNativeModule } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** modules/audio-route. It is absent on iOS, which does not need it, and in Expo Go. */
interface AudioRouteModule {
  addListener(eventName: 'onHeadphonesDisconnected', listener: () => void): void;
}

export function addHeadphonesDisconnectedListener(listener: () => void) {
  const audioRoute = requireOptionalNativeModule<AudioRouteModule>('AudioRoute');
  audioRoute?.addListener('onHeadphonesDisconnected', listener);
}

const logSessionError = (error: unknown) => console.error('Audio session change failed', error);

export function createAudioSession() {
  let lastChange: Promise<void> | undefined;
  return {
    /** Resolves once the audio mode is set and no release, which pauses all players, is pending. */
    waitUntilReady(): Promise<void> {
      lastChange ??= setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
        allowsRecording: false,
        shouldRouteThroughEarpiece: false,
      }).catch(logSessionError);
      return lastChange;
    },
    release() {
      // Android abandons the audio focus by itself, and there this call would disable play().
      if (Platform.OS !== 'ios') return;
      lastChange = lastChange?.then(() => setIsAudioActiveAsync(false)).catch(logSessionError);
    },
  };
}
