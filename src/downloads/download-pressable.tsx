import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIndexItem, type IndexItem } from '@/catalog';
import { AppPressable } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { DownloadOptionsSheet } from './download-options-sheet';
import { useDownloadActions } from './use-download-actions';
import { useDownloadDescription } from './use-download-description';
import { useDownloadStatus } from './use-downloads';

const LONG_TEXT_VERSE_COUNT = 100;

function isLongText({ category, verseCount = 0 }: IndexItem): boolean {
  return category === 'katha' || verseCount >= LONG_TEXT_VERSE_COUNT;
}

interface DownloadPressableProps {
  itemId: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives `children` the accessible name and the action of the item's download state. */
export function DownloadPressable({ itemId, style, children }: DownloadPressableProps) {
  const { t } = useTranslation('downloads');
  const language = useLanguage();
  const item = useIndexItem(itemId);
  const { state } = useDownloadStatus(itemId);
  const description = useDownloadDescription(itemId);
  const actions = useDownloadActions(itemId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && state === 'saved') setIsSheetOpen(false);
  if (!item) return null;

  const title = item.title[language];
  const label = t(`actions.${state}`, { title });
  if (state === 'saved') {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {children}
      </View>
    );
  }

  const openSheet = () => setIsSheetOpen(true);
  const requestDownload = isLongText(item)
    ? openSheet
    : () => actions.startDownload('textAndAudio');
  const pressHandlers = {
    notSaved: requestDownload,
    offline: requestDownload,
    queued: actions.cancelDownload,
    downloading: actions.cancelDownload,
    failed: actions.retryDownload,
    outdated: actions.updateDownload,
    textSaved: openSheet,
  };
  return (
    <>
      <AppPressable
        aria-label={label}
        accessibilityHint={description}
        onPress={pressHandlers[state]}
        style={style}
      >
        {children}
      </AppPressable>
      {isSheetOpen && (
        <DownloadOptionsSheet
          itemId={itemId}
          itemTitle={title}
          onSelect={actions.startDownload}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
