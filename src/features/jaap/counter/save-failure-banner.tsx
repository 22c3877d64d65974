import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit, StatusBanner } from '@/components';
import { spacing } from '@/styles/theme';

const TOP_OFFSET = 56;
/** At a larger scale the banner would cover the count on a small phone. */
const MAX_BANNER_SCALE = 1.3;

/** Lies over the mantra, and passes touches to the counting surface. */
export function SaveFailureBanner() {
  const { t } = useTranslation('jaap', { keyPrefix: 'saveFailure' });
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  return (
    <FontScaleLimit maxScale={MAX_BANNER_SCALE}>
      <StatusBanner
        tone="warning"
        icon="alert-circle-outline"
        title={t('title')}
        detail={t('detail')}
        style={[styles.banner, { top }]}
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
});
