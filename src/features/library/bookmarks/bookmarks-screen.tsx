import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaybackBar } from '@/audio';
import { EmptyState, Screen, ScreenHeader, Skeleton } from '@/components';
import type { Bookmark } from '@/database/bookmark-repository';
import { usePressThrottle } from '@/services/double-tap';
import { radii, spacing } from '@/styles/theme';

import { OpenLibraryButton } from '../open-library-button';
import { BookmarkCard } from './bookmark-card';
import { BookmarksError } from './bookmarks-error';
import { useBookmarkActions, useBookmarks } from './use-bookmarks';

export function BookmarksScreen() {
  const { t } = useTranslation('library', { keyPrefix: 'bookmarks' });
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { data: bookmarks = [], status, refetch } = useBookmarks();
  const count = bookmarks.length;
  const { removeBookmark } = useBookmarkActions();
  const runThrottled = usePressThrottle();
  // The next card moves under the finger, and Undo restores only the last deletion.
  const handleDelete = useCallback(
    (bookmark: Bookmark) => runThrottled(() => void removeBookmark(bookmark)),
    [removeBookmark, runThrottled],
  );

  const emptyContents = {
    error: null,
    pending: <Skeleton height={160} borderRadius={radii.card} />,
    success: (
      <EmptyState
        artId="scripture"
        badgeIcon="bookmark-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      >
        <OpenLibraryButton />
      </EmptyState>
    ),
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={count > 0 ? t('count', { count }) : undefined} />
      {status === 'error' && <BookmarksError onRetry={refetch} />}
      <FlatList
        data={bookmarks}
        initialNumToRender={5}
        renderItem={({ item }) => <BookmarkCard bookmark={item} onDelete={handleDelete} />}
        ListEmptyComponent={emptyContents[status]}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <PlaybackBar hasBottomInset />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
