import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, AppText, useLiveRegion } from '@/components';
import { BEADS_PER_MALA } from '@/practice/mala';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

const ENTRANCE_ANIMATION = FadeInDown.duration(280);
const MAX_TEXT_SCALE = 1.15;

interface GoalPanelProps {
  goal: number;
  onDismiss(): void;
  onFinish(): void;
}

export function GoalPanel({ goal, onDismiss, onFinish }: GoalPanelProps) {
  const { t } = useTranslation('jaap');
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const title = t(goal === BEADS_PER_MALA ? 'goalPanel.malaTitle' : 'goalPanel.title', { goal });
  const liveRegionProps = useLiveRegion(title, { announcesOnMount: true });
  return (
    <Animated.View entering={ENTRANCE_ANIMATION} style={[styles.panel, { paddingBottom }]}>
      <View {...liveRegionProps} collapsable={false}>
        <AppText role="heading" variant="heading" align="center" maxScale={MAX_TEXT_SCALE}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" maxScale={MAX_TEXT_SCALE}>
          {t('goalPanel.message')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          variant="tonal"
          label={t('keepCounting')}
          onPress={onDismiss}
          style={styles.button}
        />
        <ActionButton label={t('finish')} onPress={onFinish} style={styles.button} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.xs },
}));
