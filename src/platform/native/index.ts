import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';

import type { PlatformServices } from '../platform-services';
import { createAudioService } from './audio';
import { captureView } from './capture-view';
import { resolveCatalogUrl } from './catalog-url';
import { clock } from './clock';
import { database } from './database';
import { files } from './files';
import { fontScale } from './font-scale';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { network } from './network';
import { createNotificationService } from './notifications';
import { sharing } from './sharing';
import { speech } from './speech';
import { timePicker } from './time-picker';

export const nativePlatform: PlatformServices = {
  catalogUrl: resolveCatalogUrl({
    configuredUrl: process.env.EXPO_PUBLIC_CATALOG_URL,
    developmentHostUri: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: randomUUID,
  captureView,
  audio: createAudioService(),
  clock,
  database,
  fetch,
  files,
  fontScale,
  haptics,
  keepAwake,
  lifecycle,
  location,
  network,
  notifications: createNotificationService(),
  settingsStorage: AsyncStorage,
  sharing,
  speech,
  timePicker,
};
