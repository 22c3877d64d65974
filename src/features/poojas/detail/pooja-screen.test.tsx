import { act, fireEvent, screen } from '@testing-library/react-native';

import { openDatabase } from '@/database/database';
import { completePooja } from '@/database/pooja-completion-repository';
import { findPoojaProgress } from '@/database/pooja-progress-repository';
import { readSamagriChecks } from '@/database/samagri-check-repository';
import { MS_PER_MINUTE } from '@/time/zoned-time';
import type { FakePlatform } from '@test/fakes/fake-platform';
import { createOnboardedPlatform, launchApp, pressControl } from '@test/launch-app';
import { EDISON, TORONTO } from '@test/locations';
import { listTexts, seedProgress } from '@test/poojas';

let platform: FakePlatform;
beforeEach(() => {
  platform = createOnboardedPlatform();
});

async function openDetail(path = '/pooja/ganesh-pooja') {
  const services = await launchApp(platform, path);
  await screen.findByText(/^0 of \d+ ready$/);
  return services;
}

async function planStart(hour: number, minute: number) {
  platform.timePicker.selectedTime = { hour, minute };
  await pressControl('Planned start');
}

describe('unfinished pooja', () => {
  beforeEach(() => seedProgress(platform, 'ganesh-pooja'));

  test('Resume opens the saved step', async () => {
    await openDetail();

    await pressControl('Resume at step 7');

    expect(await screen.findByText(/^Step 7 of/)).toBeVisible();
  });

  test('Start over opens the first step', async () => {
    await openDetail();

    await pressControl('Start over');

    expect(await screen.findByText(/^Step 1 of/)).toBeVisible();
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

  test('a moonrise pooja suggests sunset to moonrise, and names the moonrise', async () => {
    platform = createOnboardedPlatform({ location: TORONTO });
    platform.clock.setTime('2027-10-18T12:00:00-04:00');
    await openDetail('/pooja/karwa-chauth-pooja');

    expect(screen.getByText('Best today: 6:29 – 7:59 PM')).toBeVisible();
    expect(screen.getByText('Moonrise at 7:59 PM')).toBeVisible();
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

  test("a start planned four days before Diwali is not checked against today's Rahu Kaal", async () => {
    platform = createOnboardedPlatform({ location: EDISON });
    platform.clock.setTime('2027-10-24T10:00:00-04:00');
    await openDetail('/pooja/diwali-lakshmi-pooja');

    await planStart(18, 0);

    expect(screen.getByText('Thu, 28 Oct, 6:00 PM')).toBeVisible();
    expect(screen.queryByText('Your planned start is in Rahu Kaal')).toBeNull();
  });

  test("a weekly pooja's planned start is checked against its own weekday's Rahu Kaal", async () => {
    await openDetail('/pooja/friday-lakshmi');

    await planStart(11, 0);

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

describe('preparation', () => {
  test('every instruction can be read without starting the pooja', async () => {
    const { database } = await openDetail('/pooja/surya-arghya');

    await pressControl('Read the steps');

    for (const { instruction } of platform.host.getEntity('surya-arghya').steps) {
      expect(screen.getByText(instruction.en)).toBeOnTheScreen();
    }
    expect(await findPoojaProgress(database, 'surya-arghya')).toBeNull();
  });

  test("the sankalp's name can be entered before the start", async () => {
    await openDetail();

    await pressControl('Name and gotra');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Priya');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Name and gotra' })).toHaveTextContent(
      /Priya/,
    );
  });

  test('a pooja without a sankalp does not ask for a name', async () => {
    await openDetail('/pooja/surya-arghya');

    expect(screen.queryByText('Name and gotra')).toBeNull();
  });
});

describe('samagri', () => {
  test('rapid checks are all saved', async () => {
    const { database } = await openDetail('/pooja/surya-arghya');
    const checkboxes = screen.getAllByRole('checkbox');

    await act(async () => checkboxes.forEach((checkbox) => fireEvent.press(checkbox)));

    expect(await readSamagriChecks(database, 'surya-arghya')).toHaveLength(checkboxes.length);
    expect(
      await screen.findByText(`${checkboxes.length} of ${checkboxes.length} ready`),
    ).toBeVisible();
  });

  test('a check shows while the database is busy', async () => {
    const { database } = await openDetail('/pooja/surya-arghya');
    let finishTransaction;
    void database.runTransaction(() => new Promise((resolve) => (finishTransaction = resolve)));

    await act(async () => fireEvent.press(screen.getAllByRole('checkbox')[0]));

    expect(await screen.findByText(/^1 of/)).toBeVisible();
    finishTransaction();
  });

  test('undoing a reset restores the checks and keeps a newer one', async () => {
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

  test('a check that cannot be saved is reported, and Retry saves it', async () => {
    await openDetail();
    platform.database.failurePattern = /REPLACE INTO samagri_checks/;
    await pressControl('Ghee', 'checkbox');
    await screen.findByText(/^Could not save/);
    await screen.findByText(/^0 of/);

    platform.database.failurePattern = null;
    await pressControl('Retry');

    expect(await screen.findByRole('checkbox', { name: 'Ghee', checked: true })).toBeVisible();
  });

  test('the shared shopping list holds only the unchecked items', async () => {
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
    await seedProgress(platform, 'sankalp-havan', { isExperienced: true, mainAhutiTarget: 108 });

    await openDetail('/havan/sankalp-havan');

    expect(await screen.findByRole('radio', { name: '108' })).toBeChecked();
  });

  test('the pooja route also shows the fire safety of a havan', async () => {
    await openDetail('/pooja/sankalp-havan');

    expect(screen.getByText('Never put water on burning ghee')).toBeVisible();
  });
});
