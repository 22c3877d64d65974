import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePlayback } from '@/audio';
import { useDeityLookup, type IndexItem } from '@/catalog';
import { ContentRow, Icon } from '@/components';
import {
  DownloadControl,
  useDownloadDescription,
  useDownloadStatus,
  type DownloadStatus,
} from '@/downloads';
import { useLanguage } from '@/locales/use-language';

import { getRecitedPosition } from '../reader/recitation';
import { getReaderHref } from '../routes';
import { hasChapters } from '../text-items';

/** In every other state, the row describes the download instead of the text. */
const SETTLED_STATES: DownloadStatus['state'][] = ['notSaved', 'textSaved', 'saved'];

interface TextRowProps {
  item: IndexItem;
  /** Replaces the chapter list or the reader as the route that the row opens. */
  href?: string;
}

export const TextRow = memo(function TextRow({ item, href }: TextRowProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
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
  const isSettled = SETTLED_STATES.includes(state);
  const defaultHref = hasChapters(item) ? `/text/${item.id}` : getReaderHref({ textId: item.id });

  return (
    <ContentRow
      artId={deity.emblemId}
      title={item.title[language]}
      titleColor={isRecited ? 'textAccent' : undefined}
      detail={isSettled ? summary : downloadDescription}
      maxDetailLines={isSettled ? 1 : undefined}
      trailing={
        <>
          {isRecited && <Icon name="stats-chart" size={18} color="textAccent" />}
          <DownloadControl itemId={item.id} />
        </>
      }
      onPress={() => router.navigate(href ?? defaultHref)}
    />
  );
});
