import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PlaybackBar, usePlayback } from '@/audio';
import type { TextChapter } from '@/catalog';
import { ActionButton, AppPressable, AppText, Icon, IconButton } from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { DownloadControl } from '@/downloads';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { useVerseLabels } from '../use-verse-labels';
import { getRecitedPosition, hasRecitation } from './recitation';
import type { VerseScroller } from './verse-scroller';

interface ReaderBarProps {
  textId: string;
  chapter: TextChapter;
  scroller: VerseScroller;
  onRecite(verseIndex: number): void;
  onOpenContents(): void;
  onNavigate(position: VersePosition): void;
}

function IdleBar({ textId, chapter, scroller, onRecite, onOpenContents }: ReaderBarProps) {
  const { t } = useTranslation(['library', 'audio']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { listPositionLabels } = useVerseLabels();
  const positionLabels = useMemo(() => listPositionLabels(chapter), [chapter, listPositionLabels]);
  const currentIndex = useStore(scroller.store, (state) => state.currentIndex);
  const listenProps = {
    icon: 'play',
    label: t('audio:listen'),
    onPress: () => onRecite(currentIndex),
  } as const;
  const listenButton = isLargeText ? (
    <IconButton {...listenProps} color="onAccent" style={styles.listenIcon} />
  ) : (
    <ActionButton {...listenProps} isCompact />
  );

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.row}>
        <AppPressable
          accessibilityHint={t('contents.title')}
          onPress={onOpenContents}
          style={styles.position}
        >
          <Icon name="list" color="textAccent" />
          <AppText variant="bodyMedium" maxScale={1.3} style={styles.positionLabel}>
            {positionLabels[currentIndex]}
          </AppText>
        </AppPressable>
        <DownloadControl itemId={textId} isNarrow />
        {hasRecitation(chapter) && listenButton}
      </View>
    </View>
  );
}

/** The position, the download state and Listen, until a recitation's own bar replaces them. */
export function ReaderBar(props: ReaderBarProps) {
  const { store } = usePlayback();
  const recitedPosition = useStore(
    store,
    useShallow((state) => getRecitedPosition(state, props.textId)),
  );

  if (recitedPosition) {
    return <PlaybackBar hasBottomInset onPress={() => props.onNavigate(recitedPosition)} />;
  }
  return (
    <>
      <PlaybackBar />
      <IdleBar {...props} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  position: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  positionLabel: { flex: 1 },
  listenIcon: { backgroundColor: colors.accent },
}));
