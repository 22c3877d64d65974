import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

import { SaveTextsButton } from './save-texts-button';

export function NoDownloads({ title }: { title: string }) {
  const { t } = useTranslation('settings');
  return (
    <EmptyState
      artId="scripture"
      badgeIcon="cloud-download-outline"
      title={title}
      message={t('downloads.emptyMessage')}
    >
      <SaveTextsButton variant="primary" label={t('texts.saveAll')} />
    </EmptyState>
  );
}
