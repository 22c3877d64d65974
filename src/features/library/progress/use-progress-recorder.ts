import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextOutline } from '@/catalog';
import { showToast } from '@/components';
import { advanceChapterProgress } from '@/database/chapter-progress-repository';
import { saveReadingProgress, type VersePosition } from '@/database/reading-progress-repository';
import { useServices } from '@/services/services-context';

import { calculatePercent } from './reading-position';
import { READING_QUERY_PREFIX } from './use-reading-progress';

/** Stays usable after its component has unmounted, since a recitation outlives the reader. */
export interface ProgressRecorder {
  /** For a jump to a verse, which does not count the verses before it as read. */
  savePosition(position: VersePosition): void;
  /** For scrolling and recitation. Counts the chapter as read up to `furthestVerse`. */
  saveReadVerse(position: VersePosition, furthestVerse?: number): void;
}

/** Of consecutive failures, only the first is shown. */
export function useProgressRecorder(outline: TextOutline): ProgressRecorder {
  const { t } = useTranslation();
  const { database, platform, queryClient } = useServices();
  const hasFailedRef = useRef(false);

  return useMemo(() => {
    async function saveProgress(position: VersePosition, furthestVerse?: number) {
      const updatedAt = platform.clock.getNowMs();
      const percent = calculatePercent(outline, {
        ...position,
        verse: furthestVerse ?? position.verse,
      });
      try {
        await Promise.all([
          saveReadingProgress(database, { ...position, percent, updatedAt }),
          furthestVerse &&
            advanceChapterProgress(database, { ...position, furthestVerse, updatedAt }),
        ]);
        hasFailedRef.current = false;
        await queryClient.invalidateQueries({ queryKey: [READING_QUERY_PREFIX] });
      } catch {
        if (!hasFailedRef.current) showToast({ message: t('saveFailed') });
        hasFailedRef.current = true;
      }
    }
    return {
      savePosition: (position) => void saveProgress(position),
      saveReadVerse: (position, furthestVerse = position.verse) =>
        void saveProgress(position, furthestVerse),
    };
  }, [database, outline, platform, queryClient, t]);
}
