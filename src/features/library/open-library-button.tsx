import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components';

export function OpenLibraryButton() {
  const { t } = useTranslation('library');
  return (
    <ActionButton
      icon="book-outline"
      label={t('openLibrary')}
      onPress={() => router.dismissTo('/library')}
    />
  );
}
