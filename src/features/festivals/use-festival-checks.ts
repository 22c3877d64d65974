import { useChecklist } from '@/checklists/use-checklist';
import {
  readFestivalChecks,
  saveFestivalChecks,
  type FestivalChecklistKey,
} from '@/database/festival-check-repository';

export function useFestivalChecks(key: FestivalChecklistKey) {
  return useChecklist(key, {
    queryPrefix: 'festival-checks',
    readChecks: readFestivalChecks,
    saveChecks: saveFestivalChecks,
  });
}
