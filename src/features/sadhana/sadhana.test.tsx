import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SectionList } from 'react-native';

import { buildCompletion, buildDailySessions, buildSession } from '@test/fixtures/practice-records';
import { COUNTER_PATH, performAccessibilityAction, seedPractice, tapMala } from '@test/jaap';
import { createOnboardedPlatform, launchApp, pressControl, pressTab } from '@test/launch-app';

const TODAY = '2027-10-26';
const YESTERDAY = '2027-10-25';

async function launchWithHistory(sessions, { completions = [], path = '/sadhana' } = {}) {
  const platform = createOnboardedPlatform();
  platform.network.setOnline(false);
  platform.clock.setTime(`${TODAY}T23:00:00+05:30`);
  await seedPractice(platform, sessions, completions);
  await launchApp(platform, path);
  return platform;
}

async function expectFigure(caption, expectedValue) {
  await screen.findAllByText(caption);
  const figure = screen.getByRole('summary', { name: caption });
  expect(await within(figure).findByText(expectedValue)).toBeOnTheScreen();
}

describe('streak', () => {
  test('400 days ending yesterday read 400 at 23:00, and 401 after a completed jaap', async () => {
    await launchWithHistory(buildDailySessions(YESTERDAY, 400));
    await expectFigure('days in a row', '400');

    await act(async () => router.push(`${COUNTER_PATH}?goal=11`));
    await tapMala(11);
    await pressControl('Finish');

    await expectFigure('days in a row', '401');
  });

  test('breaks at midnight after a day without practice, and the longest remains', async () => {
    const platform = await launchWithHistory(buildDailySessions(YESTERDAY, 3));
    await screen.findByText('days in a row');

    await act(async () => platform.clock.advanceTime(3_600_000));

    expect(await screen.findByText('Begin again today')).toBeOnTheScreen();
    expect(screen.getByText('Your longest is 3 days')).toBeOnTheScreen();
  });

  test('says why five malas towards a goal of 1008 leave today unlit', async () => {
    const session = buildSession(TODAY, { count: 540, goal: 1008, status: 'stopped' });

    await launchWithHistory([session, buildSession(YESTERDAY)]);

    expect(await screen.findByText(/^Reach your jaap goal/)).toBeOnTheScreen();
  });
});

describe('totals', () => {
  const sessions = [
    buildSession(TODAY, { count: 216 }),
    buildSession(TODAY, { mantraId: 'ganesh-mantra', count: 30, status: 'stopped' }),
    buildSession(YESTERDAY, { count: 1188 }),
  ];

  test("today's totals add up today's jaap and poojas", async () => {
    await launchWithHistory(sessions, { completions: [buildCompletion(TODAY)] });

    await expectFigure('jaap today', '246');
    await expectFigure('malas', '2');
    await expectFigure('pooja', '1');
  });

  test('each mantra has its total', async () => {
    await launchWithHistory(sessions);

    await expectFigure('Shiv Panchakshara Mantra', '1,404');
    await expectFigure('Ganesh Mantra', '30');
  });

  test('the chart states the selected day', async () => {
    await launchWithHistory(sessions);
    const chart = await screen.findByRole('adjustable', { name: 'Last 30 days' });

    await performAccessibilityAction(chart, 'decrement');

    expect(chart).toHaveAccessibilityValue({ text: '25 Oct · 1,188 jaap · 11 malas' });
  });
});

describe('history', () => {
  test.each([
    ['jaap', [buildSession(TODAY)], [], /4:30 AM · 1 malaCompleted$/],
    ['pooja', [], [buildCompletion(TODAY)], /12 steps7:10 AM · 16 minCompleted$/],
  ])('a deleted %s entry returns on Undo', async (_, sessions, completions, expectedText) => {
    await launchWithHistory(sessions, { completions });
    await pressControl('Edit');

    await pressControl(/^Delete .+ AM$/);
    await screen.findByText('Your first bead, today');
    await pressControl('Undo');

    expect(await screen.findByRole('listitem')).toHaveTextContent(expectedText);
  });

  test('a failed deletion is reported, and the entry stays', async () => {
    const platform = await launchWithHistory([buildSession(TODAY)]);
    await pressControl('Edit');
    platform.database.failurePattern = /DELETE FROM jaap_sessions/;

    await pressControl(/^Delete .+ AM$/);

    expect(await screen.findByText(/Could not delete/)).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')).toHaveLength(1);
  });

  test('travel moves no entry to another day', async () => {
    // 04:30 on the 25th in India is the afternoon of the 24th in California.
    const platform = await launchWithHistory([buildSession(YESTERDAY)], { path: '/jaap' });
    platform.clock.timeZone = 'America/Los_Angeles';

    await pressTab('Sadhana');

    expect(await screen.findByRole('heading', { name: /^Yesterday/ })).toBeOnTheScreen();
    await expectFigure('day in a row', '1');
  });

  test('the next page loads at the end of the list', async () => {
    await launchWithHistory(buildDailySessions(TODAY, 45));
    await screen.findByText('History');
    const getList = () => screen.UNSAFE_getByType(SectionList);
    expect(getList().props.sections).toHaveLength(30);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.sections).toHaveLength(45));
  });

  test('a failed read offers Retry', async () => {
    const platform = await launchWithHistory([buildSession(TODAY)], { path: '/jaap' });
    platform.database.failurePattern = /FROM pooja_completions/;
    await pressTab('Sadhana');
    await screen.findByText('Could not load this');

    platform.database.failurePattern = null;
    await pressControl('Retry');

    expect(await screen.findByRole('listitem')).toBeOnTheScreen();
  });
});

test("Today's tile starts a first jaap of 11, and then shows it", async () => {
  await launchWithHistory([], { path: '/' });

  await pressControl('Start with 11');
  await tapMala(11);
  await pressControl('Finish');

  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  expect(await screen.findByText('11 jaap')).toBeOnTheScreen();
});
