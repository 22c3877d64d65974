import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import type { Database, Transaction } from '@/database/database';
import { useServices } from '@/services/services-context';

interface ChecklistStorage<Key> {
  queryPrefix: string;
  readChecks(connection: Database | Transaction, key: Key): Promise<string[]>;
  saveChecks(transaction: Transaction, key: Key, itemIds: string[], nowMs: number): Promise<void>;
}

type ChecksUpdate = (checkedItemIds: string[]) => string[];

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** `query.data` holds the checked item ids. Both returned functions keep their identity. */
export function useChecklist<Key>(
  key: Key,
  { queryPrefix, readChecks, saveChecks }: ChecklistStorage<Key>,
) {
  const { database, platform, queryClient } = useServices();
  const { t } = useTranslation();
  const queryKey = [queryPrefix, key];
  const query = useQuery({ queryKey, queryFn: () => readChecks(database, key) });

  const { mutate: updateChecks } = useMutation({
    // One transaction reads and writes, so that concurrent updates do not overwrite each other.
    mutationFn: (applyUpdate: ChecksUpdate) =>
      database.runTransaction(async (transaction) => {
        const checkedItemIds = applyUpdate(await readChecks(transaction, key));
        await saveChecks(transaction, key, checkedItemIds, platform.clock.getNowMs());
      }),
    // The update is shown at once, since its write can wait behind a download's.
    async onMutate(applyUpdate) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<string[]>(queryKey, (ids) => ids && applyUpdate(ids));
    },
    // This read is queued behind every pending write, so it reverts only an update that failed.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
    onError: (_error, applyUpdate): void =>
      showToast({
        message: t('saveFailed'),
        action: { label: t('retry'), onPress: () => updateChecks(applyUpdate) },
      }),
  });

  const toggleItem = useCallback(
    (itemId: string) => {
      platform.haptics.playPulse('selection');
      updateChecks((checkedItemIds) => toggleId(checkedItemIds, itemId));
    },
    [platform, updateChecks],
  );

  return { query, toggleItem, updateChecks };
}
