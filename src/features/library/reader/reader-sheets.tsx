import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextChapter, TextOutline } from '@/catalog';
import { OptionsSheet, TextSizeControl } from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useLanguage } from '@/locales/use-language';
import { ProvenanceRow } from '@/scripture';
import { FONT_SCALE_RANGE } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';
import { FontScaleContext } from '@/styles/theme-context';

import { calculatePercent, getVersePosition } from '../progress/reading-position';
import { ShareSheet } from '../share/share-sheet';
import { useVerseLabels } from '../use-verse-labels';
import { getVerseExcerpt } from '../verse-excerpt';
import { ContentsSheet } from './contents-sheet';
import { DisplayOptions, RecitationOptions } from './reading-options';
import { hasRecitation, type RecitationScope } from './recitation';
import { VerseActions } from './verse-actions';

export interface ReaderSheet {
  type: 'verse' | 'options' | 'share' | 'contents';
  verseIndex: number;
}

interface ReaderSheetsProps {
  outline: TextOutline;
  chapter: TextChapter;
  sheet: ReaderSheet;
  onChangeSheet(sheet: ReaderSheet | null): void;
  onRecite(verseIndex: number, scope: RecitationScope): void;
  onNavigate(position: VersePosition): void;
}

/** Shows the one sheet that `sheet` names. */
export function ReaderSheets({
  outline,
  chapter,
  sheet,
  onChangeSheet,
  onRecite,
  onNavigate,
}: ReaderSheetsProps) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const { listVerseNames } = useVerseLabels();
  const fontScale = useSetting('fontScale');
  const updateSettings = useUpdateSettings();
  // The sheet keeps its own text size, so that the size buttons do not move under the finger.
  const [initialFontScale] = useState(useContext(FontScaleContext));
  const { type, verseIndex } = sheet;
  const verse = chapter.verses[verseIndex];
  const position = getVersePosition(outline.id, chapter, verseIndex);
  const closeSheet = () => onChangeSheet(null);

  function selectVerse(selectedIndex: number) {
    closeSheet();
    onNavigate(getVersePosition(outline.id, chapter, selectedIndex));
  }

  function listRecitationScopes(): RecitationScope[] {
    if (!hasRecitation(chapter)) return [];
    return calculatePercent(outline, position) < 100 ? ['verse', 'onward'] : ['verse'];
  }

  if (!verse) return null;
  if (type === 'share')
    return <ShareSheet position={position} verse={verse} onClose={closeSheet} />;
  if (type === 'contents') {
    return (
      <ContentsSheet
        outline={outline}
        chapter={chapter}
        currentIndex={verseIndex}
        onSelect={selectVerse}
        onClose={closeSheet}
      />
    );
  }

  const isVerseSheet = type === 'verse';
  return (
    <OptionsSheet
      isOpen
      onClose={closeSheet}
      title={
        isVerseSheet
          ? listVerseNames(chapter, outline.chapters.length)[verseIndex]
          : t('options.title')
      }
      subtitle={isVerseSheet ? getVerseExcerpt(verse, language) : undefined}
    >
      <FontScaleContext value={initialFontScale}>
        {isVerseSheet && (
          <VerseActions
            position={position}
            recitationScopes={listRecitationScopes()}
            onRecite={(scope) => onRecite(verseIndex, scope)}
            onShare={() => onChangeSheet({ type: 'share', verseIndex })}
            onClose={closeSheet}
          />
        )}
        <DisplayOptions outline={outline} chapter={chapter} />
        <TextSizeControl
          fontScale={fontScale}
          range={FONT_SCALE_RANGE}
          onChange={(value) => updateSettings({ fontScale: value })}
        />
        {!isVerseSheet && hasRecitation(chapter) && <RecitationOptions chapter={chapter} />}
        {!isVerseSheet && <ProvenanceRow provenance={outline.provenance} title={t('aboutText')} />}
      </FontScaleContext>
    </OptionsSheet>
  );
}
