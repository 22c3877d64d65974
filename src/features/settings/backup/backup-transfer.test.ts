import { readUserRecords } from '@/database/backup-repository';
import { saveJaapSessions } from '@/database/jaap-session-repository';
import { getStreak } from '@/database/practice-statistics-repository';
import { getZonedDate } from '@/time/zoned-time';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { buildDailySessions } from '@test/fixtures/practice-records';
import { buildSampleRecords } from '@test/fixtures/user-records';
import { TORONTO, VARANASI } from '@test/locations';
import { startServices } from '@test/start-services';

import { serializeBackup, type Backup } from './backup-file';
import { createBackup, importBackup, pickBackup } from './backup-transfer';

const BACKUP: Backup = {
  exportedAt: 0,
  settings: { language: 'hi', location: VARANASI, userName: 'सुनीता' },
  records: buildSampleRecords(),
};

// At the first instant Toronto's date is still the day before the last session's.
test.each(['2027-10-26T06:00:00+05:30', '2027-10-26T20:00:00-04:00'])(
  '400 days exported in Kolkata and imported twice in Toronto at %s are a streak of 400',
  async (importTime) => {
    const sessions = buildDailySessions('2027-10-26', 400);
    const oldPhone = await startServices();
    await saveJaapSessions(oldPhone.database, sessions);
    const newPhone = await startServices();
    const { clock, files } = newPhone.platform;
    clock.timeZone = TORONTO.tz;
    clock.setTime(importTime);
    files.setPickedFile(serializeBackup(await createBackup(oldPhone)));

    await importBackup(newPhone, (await pickBackup(files)).backup);
    await importBackup(newPhone, (await pickBackup(files)).backup);

    const today = getZonedDate(clock.nowMs, clock.timeZone);
    expect((await readUserRecords(newPhone.database)).jaap_sessions).toEqual(sessions);
    expect(await getStreak(newPhone.database, today)).toMatchObject({ currentDayCount: 400 });
  },
);

test('imported settings apply only where the user has chosen none', async () => {
  const services = await startServices();
  await services.settingsStore.getState().updateSettings({ language: 'en', location: TORONTO });

  await importBackup(services, BACKUP);

  expect(services.settingsStore.getState().chosenSettings).toEqual({
    language: 'en',
    location: TORONTO,
    userName: 'सुनीता',
  });
});

test('no setting is applied when the commit fails', async () => {
  const services = await startServices();
  services.platform.database.failurePattern = /COMMIT/;

  await expect(importBackup(services, BACKUP)).rejects.toThrow('disk is full');

  expect(services.settingsStore.getState().chosenSettings).toEqual({});
});

test('an import discards the cached results of closed screens', async () => {
  const services = await startServices();
  services.queryClient.setQueryData(['bookmarks'], []);

  await importBackup(services, BACKUP);

  expect(services.queryClient.getQueryData(['bookmarks'])).toBeUndefined();
});

describe('a picked file', () => {
  const readValidBytes = async () => Buffer.from(serializeBackup(BACKUP));
  const rejectRead = () => Promise.reject(new Error('Permission denied'));

  async function pickFile(bytes: number, readBytes: () => Promise<Uint8Array>) {
    const { files } = createFakePlatform();
    files.pickedFile = { bytes, readBytes: jest.fn(readBytes), deleteCopy: jest.fn() };
    return { result: await pickBackup(files), file: files.pickedFile };
  }

  test('over 50 MB is refused without being read', async () => {
    const { result, file } = await pickFile(50_000_001, readValidBytes);

    expect(result).toEqual({ failure: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('of exactly 50 MB is read', async () => {
    expect((await pickFile(50_000_000, readValidBytes)).result).toHaveProperty('backup');
  });

  test('that the system cannot read is reported', async () => {
    expect((await pickFile(100, rejectRead)).result).toEqual({ failure: 'unreadable' });
  });

  test.each([
    ['valid', 100, readValidBytes],
    ['too large', 60_000_000, readValidBytes],
    ['unreadable', 100, rejectRead],
  ])('leaves no copy when it is %s', async (_, bytes, readBytes) => {
    expect((await pickFile(bytes, readBytes)).file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});
