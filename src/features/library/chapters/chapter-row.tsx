import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChapterOutline, TextOutline } from '@/catalog';
import { AppPressable, AppText, Divider, Icon, TextSpan } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { radii, spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { getReaderHref } from '../routes';
import { getVerseUnit } from '../text-items';
import { ChapterBadge, type ChapterStatus } from './chapter-badge';

/** A Sanskrit name is one word. Above this scale, the longest overflows a row on a 360 pt screen. */
const MAX_DETAIL_SCALE = 1.6;

const STATUS_ICONS = {
  unread: { name: 'chevron-forward', color: 'textSecondary' },
  current: { name: 'arrow-forward', color: 'textAccent' },
  read: { name: 'checkmark-circle', color: 'success' },
} as const;

interface ChapterRowProps {
  outline: TextOutline;
  chapter: ChapterOutline;
  readVerseCount: number;
  /** The verse of the reading position, if that is in this chapter. */
  currentVerse: number | undefined;
}

function getChapterStatus({
  chapter,
  readVerseCount,
  currentVerse,
}: ChapterRowProps): ChapterStatus {
  const isRead = readVerseCount === chapter.verseCount;
  if (currentVerse === undefined) return isRead ? 'read' : 'unread';
  return isRead && currentVerse === chapter.verseCount ? 'read' : 'current';
}

export function ChapterRow(props: ChapterRowProps) {
  const { outline, chapter, readVerseCount, currentVerse } = props;
  const { t } = useTranslation('library');
  const language = useLanguage();
  const styles = useStyles();
  const separator = useIsLargeText() ? '\n' : ' · ';
  const status = getChapterStatus(props);
  const unit = getVerseUnit(outline);
  const resumeVerse = status === 'read' ? 0 : (currentVerse ?? readVerseCount);
  const chapterName = t('chapterNumber', { number: chapter.number });
  const title = chapter.title?.[language];
  const progressText =
    resumeVerse > 0
      ? t(`chapters.${unit}.position`, { verse: resumeVerse, total: chapter.verseCount })
      : t(`${unit}Count`, { count: chapter.verseCount });
  const position = { textId: outline.id, chapter: chapter.number, verse: Math.max(1, resumeVerse) };

  return (
    <View>
      <AppPressable
        aria-label={[chapterName, title, progressText, status === 'read' && t('finished')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(getReaderHref(position))}
        style={[styles.row, status === 'current' && styles.currentRow]}
      >
        <ChapterBadge number={chapter.number} status={status} />
        <View style={styles.text}>
          <AppText variant="subtitle">{title ?? chapterName}</AppText>
          <AppText variant="bodySmall" color="textSecondary" maxScale={MAX_DETAIL_SCALE}>
            {chapter.sanskritName && chapter.sanskritName + separator}
            <TextSpan color={status === 'current' ? 'textAccent' : 'textSecondary'}>
              {progressText}
            </TextSpan>
          </AppText>
        </View>
        <Icon {...STATUS_ICONS[status]} />
      </AppPressable>
      {status !== 'current' && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -10,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
  // The negative margin covers the divider of the previous row.
  currentRow: { marginTop: -1, backgroundColor: colors.surfaceAccent },
  text: { flex: 1 },
}));
