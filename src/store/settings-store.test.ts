import { FakeKeyValueStorage } from '@test/fakes/fake-device';

import { loadSettingsStore, SETTINGS_STORAGE_KEY } from './settings-store';

test('a changed setting is restored at the next launch', async () => {
  const storage = new FakeKeyValueStorage();
  const firstStore = await loadSettingsStore(storage);
  await firstStore.getState().updateSettings({ language: 'hi' });

  const secondStore = await loadSettingsStore(storage);

  expect(secondStore.getState().settings.language).toBe('hi');
});

test('an invalid stored value resets only its own setting', async () => {
  const storage = new FakeKeyValueStorage();
  await storage.setItem(SETTINGS_STORAGE_KEY, '{"language":"hi","notifyDaysBefore":99}');

  const store = await loadSettingsStore(storage);

  expect(store.getState().settings).toMatchObject({ language: 'hi', notifyDaysBefore: 2 });
});

test.each(['{"language":"h', '', 'null'])('the stored text %j counts as unset', async (text) => {
  const storage = new FakeKeyValueStorage();
  await storage.setItem(SETTINGS_STORAGE_KEY, text);

  const store = await loadSettingsStore(storage);

  expect(store.getState().chosenSettings).toEqual({});
});
