import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import {
  deleteBookmark,
  listBookmarks,
  saveBookmark,
  type Bookmark,
} from '@/database/bookmark-repository';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useServices } from '@/services/services-context';

const BOOKMARKS_QUERY_KEY = ['bookmarks'];

export function useBookmarks() {
  const { database } = useServices();
  return useQuery({ queryKey: BOOKMARKS_QUERY_KEY, queryFn: () => listBookmarks(database) });
}

/** By verse number. */
export function useChapterBookmarks(
  textId: string,
  chapterNumber: number,
): ReadonlyMap<number, Bookmark> {
  const { data: bookmarks } = useBookmarks();
  return useMemo(
    () =>
      new Map(
        bookmarks
          ?.filter((bookmark) => bookmark.textId === textId && bookmark.chapter === chapterNumber)
          .map((bookmark) => [bookmark.verse, bookmark]),
      ),
    [bookmarks, chapterNumber, textId],
  );
}

/** Each action shows its own failure. */
export function useBookmarkActions() {
  const { t } = useTranslation(['library', 'common']);
  const { database, platform, queryClient } = useServices();

  return useMemo(() => {
    /** Resolves to whether `write` succeeded. */
    async function commitWrite(write: Promise<void>, retryWrite?: () => void): Promise<boolean> {
      try {
        await write;
      } catch {
        const action = retryWrite && { label: t('common:retry'), onPress: retryWrite };
        showToast({ message: t('common:saveFailed'), action });
        return false;
      }
      await queryClient.invalidateQueries({ queryKey: BOOKMARKS_QUERY_KEY });
      return true;
    }

    function saveNote(position: VersePosition, bookmark: Bookmark | undefined, note: string) {
      const nowMs = platform.clock.getNowMs();
      const base = bookmark ?? { ...position, id: platform.createUuid(), createdAt: nowMs };
      return commitWrite(saveBookmark(database, { ...base, note, updatedAt: nowMs }));
    }

    function restoreBookmark(bookmark: Bookmark) {
      void commitWrite(saveBookmark(database, bookmark), () => restoreBookmark(bookmark));
    }

    async function removeBookmark(bookmark: Bookmark) {
      if (!(await commitWrite(deleteBookmark(database, bookmark.id)))) return;
      const action = { label: t('common:undo'), onPress: () => restoreBookmark(bookmark) };
      showToast({ message: t('bookmarks.deleted'), action });
    }

    function toggleBookmark(position: VersePosition, bookmark: Bookmark | undefined) {
      platform.haptics.playPulse('selection');
      void (bookmark ? removeBookmark(bookmark) : saveNote(position, undefined, ''));
    }

    return { saveNote, removeBookmark, toggleBookmark };
  }, [database, platform, queryClient, t]);
}
