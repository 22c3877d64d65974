import { useTranslation } from 'react-i18next';

import { StatusBanner } from '@/components';

import type { SearchIndexState } from './use-search-index';

/** Renders nothing while search covers the whole catalog. */
export function AvailabilityBanner({
  availability,
  retryHost,
}: Pick<SearchIndexState, 'availability' | 'retryHost'>) {
  const { t } = useTranslation(['search', 'common']);
  if (availability === 'complete') return null;
  if (availability === 'offline') {
    return <StatusBanner tone="info" icon="cloud-offline-outline" title={t('offline')} />;
  }
  return (
    <StatusBanner
      tone="warning"
      title={t('hostFailed.title')}
      detail={t('hostFailed.detail')}
      action={{ label: t('common:retry'), onPress: retryHost }}
    />
  );
}
