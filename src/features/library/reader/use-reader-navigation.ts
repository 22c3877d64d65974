import { useCallback, useEffect, useRef, useState } from 'react';

import { usePlayback } from '@/audio';
import type { VersePosition } from '@/database/reading-progress-repository';

import { getRecitedPosition } from './recitation';

/** A user who has scrolled further than this from the recited verse is not pulled back. */
const MAX_FOLLOW_DISTANCE = 2;

function countVersesBetween(left: VersePosition, right: VersePosition): number {
  return left.chapter === right.chapter ? Math.abs(left.verse - right.verse) : Infinity;
}

export interface ReaderNavigation {
  /** The verse that the reader was last sent to. Each request is a new object. */
  target: VersePosition;
  goToPosition(position: VersePosition): void;
  /** Reports the verse that the user has scrolled to. */
  reportScrollPosition(position: VersePosition): void;
}

/** Moves the reader between verses and chapters, on request and along with a recitation. */
export function useReaderNavigation(startPosition: VersePosition): ReaderNavigation {
  const { store } = usePlayback();
  const { textId } = startPosition;
  const [target, setTarget] = useState(startPosition);
  const currentPositionRef = useRef(startPosition);

  const reportScrollPosition = useCallback((position: VersePosition) => {
    currentPositionRef.current = position;
  }, []);
  const goToPosition = useCallback((position: VersePosition) => {
    currentPositionRef.current = position;
    setTarget({ ...position });
  }, []);

  useEffect(() => {
    let previous = getRecitedPosition(store.getState(), textId);
    return store.subscribe((state) => {
      const recited = getRecitedPosition(state, textId);
      if (!recited || (previous && countVersesBetween(previous, recited) === 0)) return;
      const isFollowing =
        !previous ||
        countVersesBetween(previous, currentPositionRef.current) <= MAX_FOLLOW_DISTANCE;
      previous = recited;
      if (isFollowing) goToPosition(recited);
    });
  }, [goToPosition, store, textId]);

  return { target, goToPosition, reportScrollPosition };
}
