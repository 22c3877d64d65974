import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState, StatusBanner } from '@/components';
import { useIsCompactLayout } from '@/styles/use-is-compact-layout';

export function NoResults({ isOffline, onClear }: { isOffline: boolean; onClear(): void }) {
  const { t } = useTranslation('search');
  const isCompact = useIsCompactLayout();
  const title = t('noResults.title');
  const message = t(isOffline ? 'noResults.offlineMessage' : 'noResults.message');

  // On a small screen the picture would push the message under the keyboard.
  if (isCompact) return <StatusBanner tone="info" icon="search" title={title} detail={message} />;
  return (
    <EmptyState artId="scripture" badgeIcon="search" title={title} message={message}>
      <ActionButton label={t('noResults.action')} onPress={onClear} />
    </EmptyState>
  );
}
