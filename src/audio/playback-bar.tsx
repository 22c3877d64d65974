import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppPressable, AppText, Icon, IconButton, ProgressBar, Thumbnail } from '@/components';
import { usePressThrottle } from '@/services/double-tap';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, useTheme } from '@/styles/theme-context';

import { getRequestFraction, isRunning } from './playback-state';
import { usePlayback, usePlaybackState, usePlaybackStatus } from './use-playback';

const MAX_TEXT_SCALE = 1.3;

const TOGGLE_APPEARANCES = {
  idle: { icon: 'play', labelKey: 'play' },
  paused: { icon: 'play', labelKey: 'play' },
  loading: { icon: null, labelKey: 'pause' },
  playing: { icon: 'pause', labelKey: 'pause' },
  failed: { icon: 'refresh', labelKey: 'common:retry' },
} as const;

function RequestProgress({ requestId }: { requestId: string }) {
  return <ProgressBar fraction={usePlaybackState(requestId, getRequestFraction)} thickness={3} />;
}

function PlaybackButtons({ requestId }: { requestId: string }) {
  const { t } = useTranslation(['audio', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const playback = usePlayback();
  const status = usePlaybackStatus(requestId);
  const { icon, labelKey } = TOGGLE_APPEARANCES[status];
  const runThrottled = usePressThrottle({ startsOnMount: true });
  const togglePlayback = isRunning(status) ? playback.pause : playback.resume;
  return (
    <>
      <AppPressable
        aria-label={t(labelKey)}
        aria-busy={status === 'loading'}
        onPress={() => runThrottled(() => togglePlayback(requestId))}
        style={styles.toggle}
      >
        {icon ? (
          <Icon name={icon} color="onAccent" />
        ) : (
          <ActivityIndicator color={colors.onAccent} />
        )}
      </AppPressable>
      <IconButton
        icon="close"
        label={t('stopPlayback')}
        color="textSecondary"
        onPress={() => runThrottled(() => playback.stop(requestId))}
      />
    </>
  );
}

interface PlaybackBarProps {
  /** For a bar at the bottom of the screen, with no tab bar under it. */
  hasBottomInset?: boolean;
  /** Replaces the navigation to the request's route, on the screen that the route names. */
  onPress?(): void;
}

/** Renders nothing unless the current request has `getBarContent`. */
export function PlaybackBar({ hasBottomInset = false, onPress }: PlaybackBarProps) {
  const { t } = useTranslation('audio');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const playback = usePlayback();
  const requestId = useStore(playback.store, (state) => state.requestId);
  const content = useStore(playback.store, (state) => state.barContent);
  const hasFailed = useStore(playback.store, (state) => state.status === 'failed');
  if (requestId === null || !content) return null;

  return (
    <View style={[styles.bar, hasBottomInset && { paddingBottom: insets.bottom }]}>
      <RequestProgress requestId={requestId} />
      <View style={styles.row}>
        <AppPressable
          onPress={onPress ?? (() => router.navigate(content.href))}
          style={styles.summary}
        >
          <Thumbnail artId={content.artId} />
          <View style={styles.titles}>
            <AppText variant="bodyStrong" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
              {content.title}
            </AppText>
            <AppText
              variant="bodySmall"
              color={hasFailed ? 'warning' : 'textSecondary'}
              numberOfLines={1}
              maxScale={MAX_TEXT_SCALE}
            >
              {hasFailed ? t('playbackFailedShort') : content.subtitle}
            </AppText>
          </View>
        </AppPressable>
        <PlaybackButtons requestId={requestId} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { backgroundColor: colors.surface, boxShadow: shadows.bar },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
