import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppPressable, AppText, Icon, SegmentedControl, type IconName } from '@/components';
import { JAAP_GOALS } from '@/database/jaap-session-repository';
import { usePlatform } from '@/services/services-context';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import type { JaapCounter } from './jaap-counter';

const CONTROL_SIZE = 60;
const MAX_LABEL_SCALE = 1.15;
const GOAL_OPTIONS = JAAP_GOALS.map((goal) => ({ value: goal, label: String(goal) }));

interface RoundControlProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function RoundControl({ icon, label, isActive, disabled, onPress }: RoundControlProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isActive}
      disabled={disabled}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.disc, isActive && styles.activeDisc]}>
        <Icon name={icon} size={26} color={isActive ? 'onAccent' : 'textPrimary'} />
      </View>
      <AppText variant="bodySmall" color="textSecondary" maxScale={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

interface CounterControlsProps {
  counter: JaapCounter;
  isChanting: boolean;
  onChantPress(): void;
  onFinishPress(): void;
}

export function CounterControls({
  counter,
  isChanting,
  onChantPress,
  onFinishPress,
}: CounterControlsProps) {
  const { t } = useTranslation('jaap');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xs;
  const goal = useStore(counter.store, (state) => state.session.goal);
  const canUndo = useStore(counter.store, (state) => state.session.count > 0);
  const isPaused = useStore(counter.store, (state) => state.isPaused);

  function undoCount() {
    counter.undoCount();
    haptics.playPulse('selection');
  }

  return (
    <View style={[styles.controls, { paddingBottom }]}>
      <View style={styles.goalRow}>
        <AppText aria-hidden variant="label" color="textSecondary" maxScale={MAX_LABEL_SCALE}>
          {t('controls.goal')}
        </AppText>
        <SegmentedControl
          label={t('controls.goal')}
          options={GOAL_OPTIONS}
          selectedValue={goal}
          onSelect={counter.setGoal}
          style={styles.goals}
        />
      </View>
      <View style={styles.buttonRow}>
        <RoundControl
          icon="arrow-undo"
          label={t('controls.undo')}
          disabled={!canUndo}
          onPress={undoCount}
        />
        <RoundControl
          icon="volume-high"
          label={t('controls.chant')}
          isActive={isChanting}
          disabled={isPaused}
          onPress={onChantPress}
        />
        <RoundControl
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'controls.resume' : 'controls.pause')}
          isActive={isPaused}
          onPress={() => counter.setPaused(!isPaused)}
        />
        <AppPressable onPress={onFinishPress} style={styles.finishButton}>
          <AppText variant="subtitle" color="textAccent" align="center" maxScale={MAX_LABEL_SCALE}>
            {t('finish')}
          </AppText>
        </AppPressable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  goalRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  goals: { flex: 1 },
  buttonRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  control: { alignItems: 'center', gap: 2 },
  disc: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeDisc: { borderColor: colors.accent, backgroundColor: colors.accent },
  finishButton: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
}));
