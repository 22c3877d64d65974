import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { DownloadIcon } from './download-icon';
import { DownloadPressable } from './download-pressable';
import { useDownloadProgress, useDownloadStatus } from './use-downloads';

/** Leaves room for the primary button beside it on a small phone. */
const MAX_TEXT_SCALE = 1.15;

/** The outlined button of an ActionBar. It is as wide as its content. */
export function DownloadButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation('downloads');
  const { formatBytes } = useFormatters();
  const styles = useStyles();
  const { state, bytes } = useDownloadStatus(itemId);
  const progress = useDownloadProgress(itemId);
  const isSaved = state === 'saved';
  const hasSize = ['notSaved', 'offline', 'queued', 'textSaved'].includes(state);

  return (
    <DownloadPressable itemId={itemId} style={[styles.button, !isSaved && styles.outline]}>
      <DownloadIcon itemId={itemId} state={state} />
      <View>
        <AppText
          variant="bodyStrong"
          color={isSaved ? 'success' : 'textPrimary'}
          maxScale={MAX_TEXT_SCALE}
        >
          {state === 'downloading' && progress
            ? t('percent', { percent: progress.percent })
            : t(`labels.${state}`)}
        </AppText>
        {hasSize && bytes !== null && (
          <AppText variant="caption" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
            {formatBytes(bytes)}
          </AppText>
        )}
      </View>
    </DownloadPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  outline: {
    // If a tap shrank the button, a double tap would press its neighbour.
    minWidth: 136,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
