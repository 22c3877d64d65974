import { randomUUID } from 'node:crypto';

import { FakeAudio } from './fake-audio';
import { CATALOG_URL, FakeCatalogHost } from './fake-catalog-host';
import { FakeClock } from './fake-clock';
import { FakeDatabaseService } from './fake-database';
import {
  createFakeTimePicker,
  FakeFontScale,
  FakeHaptics,
  FakeKeepAwake,
  FakeKeyValueStorage,
  FakeLifecycle,
  FakeLocation,
  FakeNetwork,
  FakeSharing,
} from './fake-device';
import { FakeFiles } from './fake-files';
import { FakeNotifications } from './fake-notifications';
import { FakeSpeech } from './fake-speech';

/** One phone. Its storage outlives each launch of the app. */
export function createFakePlatform() {
  const clock = new FakeClock();
  const network = new FakeNetwork();
  const host = new FakeCatalogHost(network);
  return {
    catalogUrl: CATALOG_URL,
    appVersion: '1.0.0',
    createUuid: () => randomUUID(),
    captureView: async () => Buffer.from('captured view').toString('base64'),
    audio: new FakeAudio(),
    clock,
    database: new FakeDatabaseService(),
    fetch: host.fetch,
    files: new FakeFiles(host.fetch),
    fontScale: new FakeFontScale(),
    haptics: new FakeHaptics(),
    host,
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeLifecycle(),
    location: new FakeLocation(),
    network,
    notifications: new FakeNotifications(clock),
    settingsStorage: new FakeKeyValueStorage(),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
    timePicker: createFakeTimePicker(),
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
