import { useTranslation } from 'react-i18next';

import { useChecklist } from '@/checklists/use-checklist';
import { showToast } from '@/components';
import { readSamagriChecks, saveSamagriChecks } from '@/database/samagri-check-repository';

export function useSamagriChecks(poojaId: string) {
  const { t } = useTranslation(['poojas', 'common']);
  const { query, toggleItem, updateChecks } = useChecklist(poojaId, {
    queryPrefix: 'samagri-checks',
    readChecks: readSamagriChecks,
    saveChecks: saveSamagriChecks,
  });

  function resetChecks() {
    const previousIds = query.data ?? [];
    // Undo keeps the items that were checked after the reset.
    const restoreChecks = () => updateChecks((ids) => [...new Set([...previousIds, ...ids])]);
    const offerUndo = () =>
      showToast({
        message: t('samagri.resetDone'),
        action: { label: t('common:undo'), onPress: restoreChecks },
      });
    updateChecks(() => [], { onSuccess: offerUndo });
  }

  return { query, toggleItem, resetChecks };
}
