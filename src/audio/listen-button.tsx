import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppPressable, AppText, Icon, MAX_BUTTON_TEXT_SCALE, showToast } from '@/components';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

import { isRunning } from './playback-state';
import { usePlayback, usePlaybackStatus } from './use-playback';

interface ListenButtonProps {
  /** The clip's catalog path, which is also the id of the request that the button plays. */
  path: string;
  rate?: number;
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Plays or stops one clip, and stops it when the screen loses focus. Not for use in a sheet. */
export function ListenButton({ path, rate, isIconOnly = false, style }: ListenButtonProps) {
  const { t } = useTranslation(['audio', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const playback = usePlayback();
  const status = usePlaybackStatus(path);
  const canStop = isRunning(status);
  const label = t(canStop ? 'stop' : 'listen');

  useFocusEffect(useCallback(() => () => playback.stop(path), [playback, path]));

  function showFailure() {
    const action = { label: t('common:retry'), onPress: () => playback.retry(path) };
    showToast({ message: t('playbackFailed'), action });
  }

  function togglePlayback() {
    if (canStop) return playback.stop(path);
    playback.play({ id: path, cues: [{ type: 'clip', path, rate }], onFailure: showFailure });
  }

  return (
    <AppPressable
      aria-label={label}
      aria-busy={status === 'loading'}
      onPress={togglePlayback}
      style={[styles.button, !isIconOnly && styles.labelledButton, style]}
    >
      {status === 'loading' ? (
        <ActivityIndicator color={colors.textAccent} />
      ) : (
        <Icon name={canStop ? 'stop' : 'volume-high'} size={20} color="textAccent" />
      )}
      {!isIconOnly && (
        <AppText variant="bodyStrong" color="textAccent" maxScale={MAX_BUTTON_TEXT_SCALE}>
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAccent,
  },
  labelledButton: { paddingHorizontal: spacing.gutter },
}));
