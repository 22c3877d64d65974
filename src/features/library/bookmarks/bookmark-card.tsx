import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeityLookup } from '@/catalog';
import {
  ActionButton,
  AppPressable,
  AppText,
  Artwork,
  Card,
  IconButton,
  Skeleton,
} from '@/components';
import type { Bookmark } from '@/database/bookmark-repository';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { getNoteHref, getReaderHref } from '../routes';
import { useReferencedVerse } from '../use-referenced-verse';
import { VersePreview } from './verse-preview';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onDelete(bookmark: Bookmark): void;
}

export const BookmarkCard = memo(function BookmarkCard({ bookmark, onDelete }: BookmarkCardProps) {
  const { t } = useTranslation(['library', 'downloads']);
  const styles = useStyles();
  const getDeity = useDeityLookup();
  const { item, verse, reference, isLoading, isUnavailable, isVerseRemoved } =
    useReferencedVerse(bookmark);
  const editNote = () => router.navigate(getNoteHref(bookmark, bookmark.id));

  const heading = (
    <View style={styles.heading}>
      <Artwork artId={getDeity(item?.deity).emblemId} size={34} />
      <AppText
        variant="label"
        color={item ? 'textAccent' : 'textSecondary'}
        style={styles.reference}
      >
        {reference}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      {item ? (
        <AppPressable onPress={() => router.navigate(getReaderHref(bookmark))}>
          {heading}
          {verse && <VersePreview verse={verse} />}
          {isLoading && <Skeleton height={29} width="80%" />}
          {(isVerseRemoved || isUnavailable) && (
            <AppText variant="bodySmall" color="textSecondary">
              {t(isVerseRemoved ? 'bookmarks.verseRemoved' : 'downloads:whenOnline')}
            </AppText>
          )}
        </AppPressable>
      ) : (
        heading
      )}
      {bookmark.note === '' ? (
        <ActionButton
          variant="text"
          isCompact
          icon="add"
          label={t('note.add')}
          onPress={editNote}
          style={styles.addNote}
        />
      ) : (
        <View style={styles.note}>
          <AppText>{bookmark.note}</AppText>
        </View>
      )}
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          color="textSecondary"
          label={t('bookmarks.editNote', { reference })}
          onPress={editNote}
        />
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('bookmarks.delete', { reference })}
          onPress={() => onDelete(bookmark)}
        />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: 2 * MIN_TOUCH_SIZE - spacing.md,
    marginBottom: spacing.xs,
  },
  reference: { flex: 1 },
  actions: { position: 'absolute', top: spacing.xs, right: spacing.xs, flexDirection: 'row' },
  note: {
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.verse,
    backgroundColor: colors.surfaceMuted,
  },
  addNote: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingLeft: 0 },
}));
