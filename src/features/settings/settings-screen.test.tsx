import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { mergeUserRecords, readUserRecords } from '@/database/backup-repository';
import type { Settings } from '@/store/settings';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { buildDailySessions } from '@test/fixtures/practice-records';
import { buildSampleRecords, buildUserRecords } from '@test/fixtures/user-records';
import { createOnboardedPlatform, killApp, launchApp, pressControl } from '@test/launch-app';
import { downloadItems } from '@test/start-services';

import { parseBackup, serializeBackup } from './backup/backup-file';

const GRANTED = { isGranted: true, canAskAgain: true };
const BLOCKED = { isGranted: false, canAskAgain: false };

let platform: FakePlatform;
beforeEach(() => {
  platform = createOnboardedPlatform();
});

const readStoredSettings = (): Settings =>
  JSON.parse(platform.settingsStorage.values.get(SETTINGS_STORAGE_KEY));

describe('preferences', () => {
  test('choosing Hindi translates the screen at once', async () => {
    await launchApp(platform, '/settings');

    await pressControl('हिन्दी', 'radio');

    expect(screen.getByRole('button', { name: 'स्थान, वाराणसी' })).toBeVisible();
    expect(readStoredSettings().language).toBe('hi');
  });

  test.each([
    ['Theme, Automatic', /^Dark$/, 'Theme, Dark', { theme: 'dark' }],
    ['Month system, Purnimanta', /^Amanta/, 'Month system, Amanta', { monthSystem: 'amanta' }],
    ['Voice, Automatic', /^Vidhivat’s voice/, 'Voice, Vidhivat’s voice', { voice: 'clips' }],
  ])('the row "%s" stores and shows a choice', async (row, option, expectedRow, expected) => {
    await launchApp(platform, '/settings');

    await pressControl(row);
    await pressControl(option, 'radio');

    expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
    expect(readStoredSettings()).toMatchObject(expected);
  });

  test('the text size grows by a tenth', async () => {
    await launchApp(platform, '/settings');

    await pressControl('Text size, 100%');
    await pressControl('Larger text');

    expect(readStoredSettings().fontScale).toBe(1.1);
  });

  test('the profile card shows the name and gotra, and opens their form', async () => {
    platform = createOnboardedPlatform({ userName: 'Sunita', gotra: 'भारद्वाज' });
    await launchApp(platform, '/settings');

    await pressControl('Bharadwaj gotra · for your sankalp');

    expect(await screen.findByDisplayValue('Sunita')).toBeVisible();
  });
});

describe('festival alerts', () => {
  test('the switch requests the permission and turns them on', async () => {
    await launchApp(platform, '/settings');

    await pressControl('Remind me', 'switch');

    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
    expect(platform.notifications.permission).toEqual(GRANTED);
  });

  test('the switch turns them off', async () => {
    platform = createOnboardedPlatform({ notificationsEnabled: true });
    platform.notifications.permission = GRANTED;
    await launchApp(platform, '/settings');

    await pressControl('Remind me', 'switch');

    expect(readStoredSettings().notificationsEnabled).toBe(false);
  });

  test.each([
    { button: 'Fewer days ahead', pressCount: 2, expectedDayCount: 0 },
    { button: 'More days ahead', pressCount: 5, expectedDayCount: 7 },
  ])('lead days stop at $expectedDayCount', async ({ button, pressCount, expectedDayCount }) => {
    await launchApp(platform, '/settings');

    for (let index = 0; index < pressCount; index++) await pressControl(button);

    expect(screen.getByRole('button', { name: button })).toBeDisabled();
    expect(readStoredSettings().notifyDaysBefore).toBe(expectedDayCount);
  });

  test('a refused prompt shows the banner, although Android can ask again', async () => {
    platform.notifications.requestPermission = async () => ({ ...BLOCKED, canAskAgain: true });
    await launchApp(platform, '/settings');

    await pressControl('Remind me', 'switch');

    expect(await screen.findByText('Alerts are off')).toBeVisible();
  });

  test('the banner opens the system settings, and a grant there turns them on', async () => {
    platform.notifications.permission = BLOCKED;
    await launchApp(platform, '/settings');

    await pressControl('Allow');
    platform.notifications.permission = GRANTED;
    await act(async () => platform.lifecycle.setForeground(true));

    expect(platform.lifecycle.hasOpenedSystemSettings).toBe(true);
    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });
});

describe('backup', () => {
  const records = buildUserRecords({ jaap_sessions: buildDailySessions('2027-10-26', 12) });
  const exportedAt = Date.parse('2027-10-26T09:00:00+05:30');
  const fileText = serializeBackup({ exportedAt, settings: {}, records });

  async function pickFile(text: string) {
    platform.files.setPickedFile(text);
    await pressControl('Import a backup');
  }

  test('an export shares one dated JSON file with every record', async () => {
    const { database } = await launchApp(platform, '/settings/backup');
    const sampleRecords = buildSampleRecords();
    await mergeUserRecords(database, sampleRecords);

    await pressControl('Export a backup');

    const uri = 'file:///cache/shared/vidhivat-backup-2027-10-26.json';
    expect(platform.sharing.sharedFiles).toEqual([{ uri, mimeType: 'application/json' }]);
    expect(parseBackup(platform.files.readFile(uri)).backup.records).toEqual(sampleRecords);
  });

  test('an import shows what it found before it changes anything', async () => {
    const { database } = await launchApp(platform, '/settings/backup');

    await pickFile(fileText);

    expect(await screen.findByText('Made on 26 October 2027')).toBeVisible();
    expect(screen.getByLabelText('Jaap sessions, 12')).toBeVisible();
    expect(await readUserRecords(database)).toEqual(buildUserRecords());
  });

  test('a screen that was already open shows the merged records', async () => {
    await launchApp(platform, '/settings/clear-data');
    await screen.findByText(/^This removes your jaap/);
    await act(async () => router.push('/settings/backup'));

    await pickFile(fileText);
    await pressControl('Add to this phone');
    await screen.findByText('12 records added or updated');
    await pressControl('Back');

    expect(await screen.findByText(/your 12-day streak/)).toBeVisible();
  });

  test('a rejected file names the cause, and another can be chosen', async () => {
    await launchApp(platform, '/settings/backup');

    await pickFile(fileText.slice(0, -100));
    await screen.findByText('The backup is incomplete');
    platform.files.setPickedFile(fileText);
    await pressControl('Choose another file');

    expect(await screen.findByText('Found in this backup')).toBeVisible();
  });

  test('a damaged record is named by its kind and its number', async () => {
    const file = JSON.parse(fileText);
    file.records.jaap_sessions[3].count = -1;
    await launchApp(platform, '/settings/backup');

    await pickFile(JSON.stringify(file));

    expect(await screen.findByText(/^Record 4 under “Jaap sessions” is/)).toBeVisible();
  });

  test('an import onto a full disk is reported, and can be repeated', async () => {
    await launchApp(platform, '/settings/backup');
    await pickFile(fileText);

    platform.database.failurePattern = /INSERT INTO jaap_sessions/;
    await pressControl('Add to this phone');
    await screen.findByText(/^Could not finish the import/);
    await screen.findByRole('button', { name: 'Add to this phone', busy: false });
    platform.database.failurePattern = null;
    await pressControl('Add to this phone');

    expect(await screen.findByText('12 records added or updated')).toBeOnTheScreen();
  });
});

describe('Clear my data', () => {
  async function typeWord(word: string) {
    const field = await screen.findByLabelText('Type CLEAR to confirm');
    await act(async () => fireEvent.changeText(field, word));
  }

  test('is disabled until the word is typed', async () => {
    await launchApp(platform, '/settings/clear-data');

    await typeWord('clea');

    expect(screen.getByRole('button', { name: 'Clear my data' })).toBeDisabled();
  });

  test('removes records, settings, files and alerts, and returns to onboarding', async () => {
    const services = await launchApp(platform, '/settings/clear-data');
    await mergeUserRecords(services.database, buildSampleRecords());
    await downloadItems(services, 'gayatri-mantra');
    await pressControl('Export a backup first');
    await platform.notifications.schedule({ id: 'diwali', triggerMs: Infinity });
    expect(platform.files.listPaths('cache/shared')).toHaveLength(1);
    expect(platform.files.listPaths('documents/audio')).not.toEqual([]);

    await typeWord(' clear ');
    await pressControl('Clear my data');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
    expect(platform.files.listPaths()).toEqual([]);
    expect(platform.settingsStorage.values.size).toBe(0);
    expect(platform.notifications.pendingAlerts).toEqual([]);
    await killApp(platform);
    const { database } = await launchApp(platform);
    expect(await readUserRecords(database)).toEqual(buildUserRecords());
  });

  test('says so when it fails after deleting the database, and Retry finishes it', async () => {
    jest.spyOn(platform.settingsStorage, 'clear').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(platform, '/settings/clear-data');
    await typeWord('clear');
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await pressControl('Clear my data');
    await screen.findByText('Could not finish clearing your data');
    consoleSpy.mockRestore();
    expect(platform.database.hasFiles()).toBe(false);
    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
    expect(platform.settingsStorage.values.size).toBe(0);
  });
});
