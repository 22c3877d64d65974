import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton, EmptyState, Screen, ScreenHeader, ScreenScrollView } from '@/components';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState artId="diya" title={t('notFound.title')} message={t('notFound.message')}>
          <ActionButton label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
