import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { usePlaybackStatus } from '@/audio';
import { StatusBanner } from '@/components';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import type { PlayerSession } from '../session/player-session';

export function ProgressLoadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <StatusBanner
      tone="warning"
      icon="alert-circle-outline"
      title={t('loadFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

interface SaveFailureProps {
  session: PlayerSession;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the latest save failed. */
export function SaveFailure({ session, style }: SaveFailureProps) {
  const { t } = useTranslation(['player', 'common']);
  if (useStore(session.saveStatusStore) !== 'failed') return null;
  return (
    <StatusBanner
      tone="warning"
      icon="alert-circle-outline"
      title={t('saveFailed.title')}
      detail={t('saveFailed.detail')}
      action={{ label: t('common:retry'), onPress: session.retrySave }}
      style={style}
    />
  );
}

/** With large text only the title fits above the step, and the play button offers the retry. */
function AudioFailure({ session }: { session: PlayerSession }) {
  const { t } = useTranslation('player');
  const isLargeText = useIsLargeText();
  if (usePlaybackStatus(session.requestId) !== 'failed') return null;
  const retryAction = { label: t('audioFailed.retry'), onPress: session.retryPlayback };
  return (
    <StatusBanner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('audioFailed.title')}
      {...(!isLargeText && { detail: t('audioFailed.detail'), action: retryAction })}
      style={styles.banner}
    />
  );
}

export function FailureBanners({ session }: { session: PlayerSession }) {
  return (
    <>
      <AudioFailure session={session} />
      <SaveFailure session={session} style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});
