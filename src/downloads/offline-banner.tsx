import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/catalog';
import { StatusBanner } from '@/components';

/** Renders nothing while the device is online. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('downloads');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <StatusBanner
      tone="info"
      icon="cloud-offline-outline"
      title={t('offlineBanner.title')}
      detail={t('offlineBanner.detail')}
      style={style}
    />
  );
}
