import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/database/database';
import { savePoojaProgress, type PoojaProgress } from '@/database/pooja-progress-repository';

import type { FakePlatform } from './fakes/fake-platform';

export const listTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

/** Leaves the record of an app that was killed at step 7. */
export async function seedProgress(
  platform: FakePlatform,
  poojaId: string,
  fields: Partial<PoojaProgress> = {},
) {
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
