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

interface FailureBannerProps {
  session: PlayerSession;
  isTitleOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the latest save failed. */
export function SaveFailure({ session, isTitleOnly, style }: FailureBannerProps) {
  const { t } = useTranslation(['player', 'common']);
  if (useStore(session.saveStatusStore) !== 'failed') return null;
  const retryAction = { label: t('common:retry'), onPress: session.retrySave };
  return (
    <StatusBanner
      tone="warning"
      icon="alert-circle-outline"
      title={t('saveFailed.title')}
      {...(!isTitleOnly && { detail: t('saveFailed.detail'), action: retryAction })}
      style={style}
    />
  );
}

function AudioFailure({ session, isTitleOnly, style }: FailureBannerProps) {
  const { t } = useTranslation('player');
  if (usePlaybackStatus(session.requestId) !== 'failed') return null;
  const retryAction = { label: t('audioFailed.retry'), onPress: session.retryPlayback };
  return (
    <StatusBanner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('audioFailed.title')}
      {...(!isTitleOnly && { detail: t('audioFailed.detail'), action: retryAction })}
      style={style}
    />
  );
}

/**
 * With large text only the titles fit above the step. The play button then retries the audio, and
 * the next step or ahuti retries the save.
 */
export function FailureBanners({ session }: { session: PlayerSession }) {
  const bannerProps = { session, isTitleOnly: useIsLargeText(), style: styles.banner };
  return (
    <>
      <AudioFailure {...bannerProps} />
      <SaveFailure {...bannerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
});
