import AsyncStorage from '@react-native-async-storage/async-storage';

import { captureView } from '@/platform/native/capture-view';
import { clock } from '@/platform/native/clock';
import { database } from '@/platform/native/database';
import { keepAwake } from '@/platform/native/keep-awake';
import { lifecycle } from '@/platform/native/lifecycle';
import { location } from '@/platform/native/location';
import { speech } from '@/platform/native/speech';
import type {
  FontScaleService,
  NetworkService,
  NotificationService,
  PlatformServices,
  SharingService,
} from '@/platform/platform-services';

import packageJson from '../../package.json';
import { createBrowserAudio } from './browser-audio';
import { createBrowserFiles } from './browser-files';
import { BrowserTimePicker } from './browser-time-picker';

/** `localStorage.systemFontScale` stands in for the phone's text size setting. */
const fontScale: FontScaleService = {
  getScale: () => Number(localStorage.getItem('systemFontScale') ?? 1),
  subscribe: () => () => undefined,
};

const network: NetworkService = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => controller.abort();
  },
};

/** Setting `localStorage.notificationPermission` to `denied` previews the denied state. */
async function getNotificationPermission() {
  const isGranted = localStorage.getItem('notificationPermission') !== 'denied';
  return { isGranted, canAskAgain: isGranted };
}

/** A browser cannot schedule a notification, so alerts are accepted and dropped. */
const notifications: NotificationService = {
  setChannelName: async () => undefined,
  getPermission: getNotificationPermission,
  requestPermission: getNotificationPermission,
  schedule: async () => undefined,
  cancelAll: async () => undefined,
  subscribeToTaps: () => () => undefined,
};

const sharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile(uri, mimeType) {
    const download = `vidhivat.${mimeType.split('/')[1]}`;
    Object.assign(document.createElement('a'), { href: uri, download }).click();
  },
};

/** Reuses the Expo adapters that work in a browser, and stands in for the rest. */
export async function createBrowserPlatform(): Promise<PlatformServices> {
  return {
    // The end-to-end tests serve the preview and the catalog from one origin.
    catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL ?? window.location.origin,
    appVersion: packageJson.version,
    createUuid: () => crypto.randomUUID(),
    captureView,
    audio: createBrowserAudio(),
    clock,
    database,
    fetch: (url, options) => fetch(url, options),
    files: await createBrowserFiles(),
    fontScale,
    haptics: { playPulse: () => undefined },
    keepAwake,
    lifecycle: { ...lifecycle, openSystemSettings: async () => undefined },
    location,
    network,
    notifications,
    settingsStorage: AsyncStorage,
    sharing,
    // In a browser without voices, expo-speech waits forever for the list.
    speech: {
      ...speech,
      listVoices: async () => (speechSynthesis.getVoices().length > 0 ? speech.listVoices() : []),
    },
    timePicker: { Picker: BrowserTimePicker },
  };
}
