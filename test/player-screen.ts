import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/services/double-tap';

import type { FakePlatform } from './fakes/fake-platform';
import { launchApp, pressControl } from './launch-app';
import { finishSound } from './playback';

export function findStepNumber(stepNumber: number | string) {
  return screen.findByText(new RegExp(`^Step ${stepNumber} of`));
}

export function skipSound(platform: FakePlatform) {
  return act(() => finishSound(platform));
}

export async function openPlayer(platform: FakePlatform, idAndQuery = 'ganesh-pooja') {
  const services = await launchApp(platform, `/player/${idAndQuery}`);
  await findStepNumber('\\d+');
  return services;
}

export async function openStep(platform: FakePlatform, poojaId: string, stepId: string) {
  const services = await openPlayer(platform, poojaId);
  const step = platform.host.getEntity(poojaId).steps.find(({ id }) => id === stepId);
  await pressControl('All steps');
  await act(async () =>
    fireEvent.press(screen.getByLabelText(`Step ${step.order}: ${step.title.en}`)),
  );
  return { services, step };
}

/** Presses once the guard against a double tap has expired. */
export async function pressAfterGuard(platform: FakePlatform, name: string | RegExp) {
  platform.clock.nowMs += DOUBLE_TAP_INTERVAL_MS;
  await pressControl(name);
}
