import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openDatabase } from '@/database/database';
import { completePooja } from '@/database/pooja-completion-repository';
import {
  findPoojaProgress,
  savePoojaProgress,
  type PoojaProgress,
} from '@/database/pooja-progress-repository';
import { readSamagriChecks } from '@/database/samagri-check-repository';
import { MS_PER_MINUTE } from '@/time/zoned-time';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, launchApp, pressControl, pressTab } from '@test/launch-app';
import { TORONTO } from '@test/locations';

let platform: FakePlatform;
beforeEach(() => {
  platform = createOnboardedPlatform();
});

const listTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

async function openDetail(path = '/pooja/ganesh-pooja') {
  const services = await launchApp(platform, path);
  await screen.findByText(/^0 of \d+ ready$/);
  return services;
}

/** Leaves the record of an app that was killed at step 7. */
async function seedProgress(poojaId: string, fields: Partial<PoojaProgress> = {}) {
  const database = await openDatabase(platform.database);
  await savePoojaProgress(database, {
    poojaId,
    stepId: platform.host.getEntity(poojaId).steps[6].id,
    completedStepIds: [],
    ahutiCounts: {},
    mainAhutiTarget: null,
    isExperienced: false,
    localDate: '2027-10-26',
    startedAt: platform.clock.nowMs,
    updatedAt: platform.clock.nowMs,
    ...fields,
  });
  await database.close();
}

async function planStart(hour: number, minute: number) {
  platform.timePicker.selectedTime = { hour, minute };
  await pressControl('Planned start');
}

describe('list', () => {
  test("weekly poojas start with today's", async () => {
    await launchApp(platform, '/poojas');

    await pressTab('Weekly');

    expect(listTexts(/day .* Pooja$/).slice(0, 3)).toEqual([
      'Tuesday Hanuman Pooja',
      'Wednesday Ganesha Pooja',
      'Thursday Vishnu Pooja',
    ]);
  });

  test('festival poojas start with the nearest, and show their local dates', async () => {
    await launchApp(createOnboardedPlatform({ location: TORONTO }), '/poojas');

    await pressTab('Festival');

    expect(listTexts(/ Pooja$/).slice(0, 2)).toEqual(['Dhanteras Pooja', 'Diwali Lakshmi Pooja']);
    expect(screen.getByRole('button', { name: 'Diwali Lakshmi Pooja' })).toHaveTextContent(
      /Thu, 28 Oct/,
    );
  });

  test('offline, a pooja that is not saved says so on its card and its screen', async () => {
    platform.network.setOnline(false);
    await launchApp(platform, '/poojas');
    expect(await screen.findByRole('button', { name: 'Ganesh Pooja' })).toHaveTextContent(
      /Download when online/,
    );

    await pressControl('Ganesh Pooja');

    expect(await screen.findByRole('heading', { name: 'Download when online' })).toBeVisible();
  });
});

describe('unfinished pooja', () => {
  beforeEach(() => seedProgress('ganesh-pooja'));

  test.each(['/', '/poojas', '/pooja/ganesh-pooja'])(
    '%s resumes at the saved step',
    async (path) => {
      await launchApp(platform, path);

      await pressControl('Resume at step 7');

      expect(await screen.findByText(/^Step 7 of/)).toBeVisible();
    },
  );

  test('Start over opens the first step', async () => {
    await openDetail();

    await pressControl('Start over');

    expect(await screen.findByText(/^Step 1 of/)).toBeVisible();
  });

  test('dismissing the banner discards the progress, and Undo restores it', async () => {
    const { database } = await launchApp(platform, '/poojas');

    await pressControl('Do not resume Ganesh Pooja');
    await waitFor(() => expect(screen.queryAllByText(/^Resume/)).toHaveLength(0));
    expect(await findPoojaProgress(database, 'ganesh-pooja')).toBeNull();

    await pressControl('Undo');
    expect(await screen.findByText('Resume at step 7')).toBeVisible();
  });
});

describe('timing', () => {
  test('a morning pooja opened in the afternoon suggests tomorrow', async () => {
    platform.clock.setTime('2027-10-26T13:00:00+05:30');
    await openDetail();

    expect(screen.getByText('Best tomorrow: 6:02 – 11:42 AM')).toBeVisible();
  });

  test('a festival pooja shows the window that its Festival detail shows', async () => {
    await openDetail('/pooja/dhanteras-pooja');
    const [, suggestedRange] = listTexts(/^Best tomorrow: /)[0].split(': ');

    await pressControl('Dhanteras');

    await screen.findByText('Pradosh Kaal for pooja');
    expect(screen.getByText(suggestedRange)).toBeVisible();
  });

  test('without a location, the prompt opens the city search', async () => {
    platform = createOnboardedPlatform({ location: null });
    await openDetail();

    await pressControl('Set location');

    expect(await screen.findByLabelText('City or town')).toBeVisible();
  });

  test("a planned start in the location's Rahu Kaal warns until it is cleared", async () => {
    platform.clock.timeZone = 'America/New_York';
    await openDetail();

    await planStart(15, 0);
    expect(screen.getByText('Your planned start is in Rahu Kaal')).toBeVisible();

    await pressControl('Clear the chosen time');
    expect(screen.queryByText('Your planned start is in Rahu Kaal')).toBeNull();
    expect(screen.getByText('Now, 9:41 AM')).toBeVisible();
  });

  test("a planned start that is past is checked against tomorrow's Rahu Kaal", async () => {
    platform.clock.setTime('2027-10-26T18:00:00+05:30');
    await openDetail();

    await planStart(12, 0);

    expect(screen.getByText('Tomorrow, 12:00 PM')).toBeVisible();
    expect(screen.getByText('Your planned start is in Rahu Kaal')).toBeVisible();
  });

  test('the warning appears when Rahu Kaal begins, whatever the planned start', async () => {
    platform.clock.setTime('2027-10-26T14:30:00+05:30');
    await openDetail();
    await planStart(18, 0);
    expect(screen.queryByText(/^It is Rahu Kaal/)).toBeNull();

    await act(async () => platform.clock.advanceTime(2 * MS_PER_MINUTE));

    expect(screen.getByText('It is Rahu Kaal until 3:57 PM')).toBeVisible();
  });
});

describe('samagri', () => {
  test('rapid ticks are all saved', async () => {
    const { database } = await openDetail('/pooja/surya-arghya');
    const checkboxes = screen.getAllByRole('checkbox');

    await act(async () => checkboxes.forEach((checkbox) => fireEvent.press(checkbox)));

    expect(await readSamagriChecks(database, 'surya-arghya')).toHaveLength(checkboxes.length);
    expect(
      await screen.findByText(`${checkboxes.length} of ${checkboxes.length} ready`),
    ).toBeVisible();
  });

  test('a tick shows while the database is busy', async () => {
    const { database } = await openDetail('/pooja/surya-arghya');
    let finishTransaction;
    void database.runTransaction(() => new Promise((resolve) => (finishTransaction = resolve)));

    await act(async () => fireEvent.press(screen.getAllByRole('checkbox')[0]));

    expect(await screen.findByText(/^1 of/)).toBeVisible();
    finishTransaction();
  });

  test('undoing a reset restores the ticks and keeps a newer one', async () => {
    await openDetail();
    await pressControl('Ghee', 'checkbox');
    await screen.findByText(/^1 of/);

    await pressControl('Reset');
    await screen.findByText(/^0 of/);
    await pressControl('Matches', 'checkbox');
    await pressControl('Undo');

    await screen.findByText(/^2 of/);
    expect(screen.getByRole('checkbox', { name: 'Ghee' })).toBeChecked();
  });

  test('a tick that cannot be saved is reported, and Retry saves it', async () => {
    await openDetail();
    platform.database.failurePattern = /REPLACE INTO samagri_checks/;
    await pressControl('Ghee', 'checkbox');
    await screen.findByText(/^Could not save/);
    await screen.findByText(/^0 of/);

    platform.database.failurePattern = null;
    await pressControl('Retry');

    expect(await screen.findByRole('checkbox', { name: 'Ghee', checked: true })).toBeVisible();
  });

  test('the shared shopping list holds only the unticked items', async () => {
    await openDetail();
    await pressControl('Ghee', 'checkbox');
    await screen.findByText(/^1 of/);

    await pressControl('Share shopping list');

    expect(platform.sharing.sharedTexts).toEqual([expect.stringContaining('• Matches: 1 box')]);
    expect(platform.sharing.sharedTexts[0]).not.toContain('• Ghee');
  });
});

test("the detail shows the pooja's own latest completion", async () => {
  const database = await openDatabase(platform.database);
  const fields = {
    stepsCompleted: 21,
    ahutiCount: null,
    startedAt: 1,
    completedAt: 2,
    updatedAt: 2,
  };
  for (const [poojaId, localDate] of [
    ['ganesh-pooja', '2027-10-20'],
    ['ganesh-pooja', '2027-09-04'],
    ['tulsi-pooja', '2027-10-25'],
  ]) {
    await completePooja(database, { id: localDate, poojaId, localDate, ...fields });
  }
  await database.close();

  await openDetail();

  expect(await screen.findByText('Last completed on 20 October')).toBeVisible();
});

describe('havan preparation', () => {
  async function readStartedHavan(database) {
    await screen.findByText(/^Step 1 of/);
    return findPoojaProgress(database, 'sankalp-havan');
  }

  test('the hero card leads to a fully explained havan', async () => {
    const { database } = await launchApp(platform, '/poojas');

    await pressControl('Sankalp Havan');
    await screen.findByText(/with 11 main ahutis/);
    await pressControl('Start havan');

    expect(await readStartedHavan(database)).toMatchObject({
      isExperienced: false,
      mainAhutiTarget: null,
    });
  });

  test("an experienced user's ahuti count reaches the player", async () => {
    const { database } = await openDetail('/havan/sankalp-havan');

    await pressControl('Experienced', 'radio');
    await pressControl('51', 'radio');
    await pressControl('Start havan');

    expect(await readStartedHavan(database)).toMatchObject({
      isExperienced: true,
      mainAhutiTarget: 51,
    });
  });

  test('an unfinished havan shows its own ahuti count', async () => {
    await seedProgress('sankalp-havan', { isExperienced: true, mainAhutiTarget: 108 });

    await openDetail('/havan/sankalp-havan');

    expect(await screen.findByRole('radio', { name: '108' })).toBeChecked();
  });

  test('the pooja route also shows the fire safety of a havan', async () => {
    await openDetail('/pooja/sankalp-havan');

    expect(screen.getByText('Never put water on burning ghee')).toBeVisible();
  });
});
