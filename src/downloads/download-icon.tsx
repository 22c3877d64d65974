import { ActivityIndicator } from 'react-native';

import { Icon, ProgressRing, type IconName } from '@/components';
import type { ColorName } from '@/styles/theme';
import { useTheme } from '@/styles/theme-context';

import type { DownloadStatus } from './download-state';
import { useDownloadProgress } from './use-downloads';

type IconState = Exclude<DownloadStatus['state'], 'downloading'>;

const STATE_ICONS: Record<IconState, { name: IconName; color: ColorName }> = {
  notSaved: { name: 'arrow-down-circle-outline', color: 'textSecondary' },
  offline: { name: 'cloud-offline-outline', color: 'textSecondary' },
  queued: { name: 'close', color: 'textSecondary' },
  failed: { name: 'refresh', color: 'warning' },
  outdated: { name: 'sync', color: 'textAccent' },
  textSaved: { name: 'cloud-done-outline', color: 'success' },
  saved: { name: 'cloud-done', color: 'success' },
};

export function DownloadIcon({
  itemId,
  state,
}: { itemId: string } & Pick<DownloadStatus, 'state'>) {
  const { colors } = useTheme();
  const progress = useDownloadProgress(itemId);
  if (state !== 'downloading') return <Icon size={24} {...STATE_ICONS[state]} />;
  if (!progress) return <ActivityIndicator aria-hidden color={colors.accent} />;
  return (
    <ProgressRing size={32} fraction={progress.percent / 100}>
      <Icon name="stop" size={12} />
    </ProgressRing>
  );
}
