import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { DownloadIcon } from './download-icon';
import { DownloadPressable } from './download-pressable';
import { useDownloadStatus } from './use-downloads';

interface DownloadControlProps {
  itemId: string;
  /** For a grid card: Retry and Update are captioned icons instead of pills. */
  isNarrow?: boolean;
  /** False in a row whose detail line already says that the download is waiting. */
  hasQueuedCaption?: boolean;
}

/** The trailing state of a row or card. It is a button, so it belongs outside the card's own. */
export const DownloadControl = memo(function DownloadControl({
  itemId,
  isNarrow = false,
  hasQueuedCaption = true,
}: DownloadControlProps) {
  const { t } = useTranslation('downloads');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { state } = useDownloadStatus(itemId);
  const needsAction = state === 'failed' || state === 'outdated';
  const isPill = needsAction && !isNarrow && !isLargeText;

  return (
    <DownloadPressable itemId={itemId} style={[styles.control, isPill && styles.pill]}>
      {!isPill && <DownloadIcon itemId={itemId} state={state} />}
      {(needsAction || (state === 'queued' && hasQueuedCaption)) && (
        <AppText
          variant={isPill ? 'bodyStrong' : 'caption'}
          color={needsAction ? 'textAccent' : 'textSecondary'}
          maxScale={1.3}
        >
          {t(`labels.${state}`)}
        </AppText>
      )}
    </DownloadPressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAccent,
  },
}));
