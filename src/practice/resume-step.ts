import type { Step } from '@/catalog/types';
import type { PoojaProgress } from '@/database/pooja-progress-repository';

/** The saved step or, if a catalog update removed it, the first step that is not completed. */
export function findResumeStepIndex(
  steps: Pick<Step, 'id'>[],
  { stepId, completedStepIds }: Pick<PoojaProgress, 'stepId' | 'completedStepIds'>,
): number {
  const savedIndex = steps.findIndex((step) => step.id === stepId);
  if (savedIndex >= 0) return savedIndex;
  const incompleteIndex = steps.findIndex((step) => !completedStepIds.includes(step.id));
  return incompleteIndex >= 0 ? incompleteIndex : steps.length - 1;
}
