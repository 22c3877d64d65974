import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openDatabase } from '@/database/database';
import { saveJaapSessions, type JaapSession } from '@/database/jaap-session-repository';
import {
  insertPoojaCompletion,
  type PoojaCompletion,
} from '@/database/pooja-completion-repository';

import type { FakePlatform } from './fakes/fake-platform';
import { createOnboardedPlatform, launchApp } from './launch-app';

export const COUNTER_PATH = '/counter/shiv-panchakshara-mantra';

/** The counter's one button, named like "64 of 108". */
export function findMala(name: string | RegExp = /^\d+ (of|में से) \d+$/) {
  return screen.findByLabelText(name);
}

/** Presses a row of the Jaap Center. A role query would compute the name of every row. */
export async function pressMantraRow(title: string) {
  const titleText = await screen.findByText(title);
  await act(async () => fireEvent.press(titleText));
}

/** Each tap is one finger down and up on the counting area, or on the lock overlay. */
export async function tapMala(tapCount: number, { isLocked = false } = {}) {
  await findMala();
  const { handlers } = getByGestureTestId(isLocked ? 'lock-overlay' : 'counting-area');
  const event = { changedTouches: [{ id: 0 }] };
  await act(async () => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      handlers.onTouchesDown(event);
      handlers.onTouchesUp(event);
    }
  });
}

/** Performs a screen reader's action, such as `activate`, on `element`. */
export async function performAccessibilityAction(element, actionName: string) {
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Stores records before the app is launched. */
export async function seedPractice(
  platform: FakePlatform,
  sessions: JaapSession[],
  completions: PoojaCompletion[] = [],
) {
  const database = await openDatabase(platform.database);
  await saveJaapSessions(database, sessions);
  for (const completion of completions) await insertPoojaCompletion(database, completion);
  await database.close();
}

/** A first launch with no network, which has only the bundled mantras. */
export async function launchOffline(path, { settings = {}, sessions = [] } = {}) {
  const platform = createOnboardedPlatform(settings);
  platform.network.setOnline(false);
  await seedPractice(platform, sessions);
  return { ...(await launchApp(platform, path)), platform };
}

export async function openCounterFromList() {
  const services = await launchOffline('/jaap');
  await pressMantraRow('Ganesh Mantra');
  return services;
}
