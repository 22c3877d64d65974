import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCueFraction, usePlaybackState } from '@/audio';
import {
  ActionBar,
  ActionButton,
  AppPressable,
  AppText,
  Icon,
  IconButton,
  ToggleSwitch,
  type AppPressableProps,
} from '@/components';
import { useUpdateSettings } from '@/store/use-settings';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { getAhutiCount, getStep, isLastStep } from '../rules/player-state';
import { GuidanceHint } from './guidance-hint';
import { PlayButton } from './play-button';
import type { PlayerProps } from './player-props';

const MAX_LABEL_SCALE = 1.2;

interface StepButtonProps extends Pick<AppPressableProps, 'disabled' | 'onPress'> {
  label: string;
  direction: 'back' | 'forward';
  isEmphasized?: boolean;
  background?: ReactNode;
}

function StepButton({ label, direction, isEmphasized, background, ...props }: StepButtonProps) {
  const styles = useStyles();
  const color = isEmphasized ? 'onAccent' : 'textAccent';
  const icon = <Icon name={`chevron-${direction}`} color={color} />;
  return (
    <AppPressable {...props} style={[styles.stepButton, isEmphasized && styles.emphasizedButton]}>
      {background}
      {direction === 'back' && icon}
      <AppText variant="subtitle" color={color} maxScale={MAX_LABEL_SCALE}>
        {label}
      </AppText>
      {direction === 'forward' && icon}
    </AppPressable>
  );
}

/** The countdown's first cue is its silence, and its second is the bell. */
function CountdownFill({ requestId }: { requestId: string }) {
  const styles = useStyles();
  const fraction = usePlaybackState(requestId, (state) =>
    state.cueIndex === 0 ? getCueFraction(state) : 1,
  );
  return <View style={[styles.countdownFill, { width: `${fraction * 100}%` }]} />;
}

/** Nothing advances after a failure, so the switch is off until the audio is retried. */
function HandsFreeSwitch({ session, state }: PlayerProps) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const hasFailed = usePlaybackState(session.requestId, ({ status }) => status === 'failed');

  function changeHandsFree(isHandsFree: boolean) {
    updateSettings({ isHandsFree });
    if (hasFailed) session.retryPlayback();
  }

  return (
    <ToggleSwitch
      label={t('handsFree')}
      isOn={state.isHandsFree && !hasFailed}
      onChange={changeHandsFree}
      maxLabelScale={MAX_LABEL_SCALE}
      style={styles.handsFreeSwitch}
    />
  );
}

function SecondaryControls({ session, state }: PlayerProps) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasUndo = getStep(state).type === 'ahuti';
  const replayProps = { icon: 'reload', label: t('replay'), onPress: session.replayStep } as const;
  const undoProps = {
    icon: 'arrow-undo',
    label: t('ahuti.undo'),
    disabled: getAhutiCount(state) === 0,
    onPress: () => session.dispatchAction({ type: 'undoAhuti' }),
  } as const;
  return (
    <View style={styles.secondaryRow}>
      {isLargeText || hasUndo ? (
        <IconButton {...replayProps} color="textAccent" style={styles.replayIcon} />
      ) : (
        <ActionButton {...replayProps} variant="text" isCompact style={styles.replayButton} />
      )}
      {hasUndo && isLargeText && <IconButton {...undoProps} hasSurface />}
      {hasUndo && !isLargeText && <ActionButton {...undoProps} variant="outline" isCompact />}
      <HandsFreeSwitch session={session} state={state} />
    </View>
  );
}

export function PlayerControls({ session, state, onNext }: PlayerProps & { onNext(): void }) {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { segment, stepIndex } = state;
  const { requestId } = session;
  return (
    <ActionBar style={styles.bar}>
      <GuidanceHint session={session} state={state} />
      <SecondaryControls session={session} state={state} />
      <View style={styles.mainRow}>
        <StepButton
          label={t('back')}
          direction="back"
          disabled={stepIndex === 0}
          onPress={() => session.dispatchAction({ type: 'selectStep', stepIndex: stepIndex - 1 })}
        />
        <PlayButton requestId={requestId} onPress={session.togglePlayback} />
        <StepButton
          label={t(isLastStep(state) ? 'finish' : 'next')}
          direction="forward"
          isEmphasized={segment.type === 'awaitingUser' || segment.type === 'ended'}
          background={segment.type === 'countdown' && <CountdownFill requestId={requestId} />}
          onPress={onNext}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'column',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  secondaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  replayIcon: { marginLeft: -spacing.sm },
  replayButton: { paddingHorizontal: spacing.xs },
  handsFreeSwitch: { flexShrink: 1, paddingVertical: 0 },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepButton: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceAccent,
  },
  emphasizedButton: { backgroundColor: colors.accent },
  countdownFill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    opacity: 0.22,
    backgroundColor: colors.glow,
  },
}));
