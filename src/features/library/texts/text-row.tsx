import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePlayback } from '@/audio';
import { useDeityLookup, type IndexItem } from '@/catalog';
import { ContentRow, FontScaleLimit, Icon } from '@/components';
import {
  DownloadControl,
  useDownloadDescription,
  useDownloadStatus,
  type DownloadStatus,
} from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { useIsLargeText } from '@/styles/theme-context';

import { getRecitedPosition } from '../reader/recitation';
import { getReaderHref } from '../routes';
import { hasChapters } from '../text-items';

/** In every other state, the row describes the download instead of the text. */
const SETTLED_STATES: DownloadStatus['state'][] = ['notSaved', 'textSaved', 'saved'];
const LONG_WORD_PATTERN = /\S{20}/;
/** Above this scale, a word that matches LONG_WORD_PATTERN overflows a row on a 360 pt screen. */
const MAX_LONG_WORD_SCALE = 1.6;

interface TextRowProps {
  item: IndexItem;
  /** Replaces the chapter list or the reader as the route that the row opens. */
  href?: string;
}

export const TextRow = memo(function TextRow({ item, href }: TextRowProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const maxScale = LONG_WORD_PATTERN.test(item.title[language]) ? MAX_LONG_WORD_SCALE : Infinity;
  const deity = useDeityLookup()(item.deity);
  const { state } = useDownloadStatus(item.id);
  const downloadDescription = useDownloadDescription(item.id);
  const isRecited = useStore(
    usePlayback().store,
    (playbackState) => getRecitedPosition(playbackState, item.id) !== null,
  );
  const summary = hasChapters(item)
    ? t('chapterCount', { count: item.chapterCount ?? 0 })
    : (item.firstLine ?? deity.name[language]);
  const maxSummaryLines = isLargeText ? 2 : 1;
  const isSettled = SETTLED_STATES.includes(state);
  const defaultHref = hasChapters(item) ? `/text/${item.id}` : getReaderHref({ textId: item.id });

  return (
    <FontScaleLimit maxScale={maxScale}>
      <ContentRow
        artId={isLargeText ? undefined : deity.emblemId}
        title={item.title[language]}
        titleColor={isRecited ? 'textAccent' : undefined}
        detail={isSettled ? summary : downloadDescription}
        maxDetailLines={isSettled ? maxSummaryLines : undefined}
        trailing={
          <>
            {isRecited && <Icon name="stats-chart" size={18} color="textAccent" />}
            <DownloadControl itemId={item.id} />
          </>
        }
        onPress={() => router.navigate(href ?? defaultHref)}
      />
    </FontScaleLimit>
  );
});
