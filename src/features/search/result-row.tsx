import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDeityLookup, type IndexItem } from '@/catalog';
import { ContentRow, TextSpan } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { formatVerseNumber } from '@/scripture';
import type { ArtId } from '@/styles/artwork';
import { useIsLargeText } from '@/styles/theme-context';

import { isInQueryScript, isPassageField } from './engine/field-matching';
import { highlightExcerpt, highlightTitle, type TextSegment } from './engine/highlighting';
import { getResultPath } from './result-path';
import type { SearchResult } from './search-index';
import { useItemSummary } from './use-item-summary';

/** An item of any other category shows the emblem of its deity. */
const ART_ID_BY_CATEGORY: Record<string, ArtId> = {
  havan: 'havan-kund',
  aarti: 'diya',
  stotram: 'bell',
  katha: 'scripture',
};

const hasMatch = (segments: TextSegment[]) => segments.some((segment) => segment.isMatch);

function renderSegments(segments: TextSegment[]): ReactNode[] {
  return segments.map(({ text, isMatch }, segmentIndex) =>
    isMatch ? (
      <TextSpan key={segmentIndex} color="textAccent">
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}

export function ResultRow({ item, result }: { item: IndexItem; result: SearchResult }) {
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const isLargeText = useIsLargeText();
  const summary = useItemSummary(item);
  const { category = '', chapterCount = 1 } = item;
  const { field, location, query } = result;

  const artId = item.jaapEnabled
    ? 'mala'
    : (ART_ID_BY_CATEGORY[category] ?? getDeity(item.deity).emblemId);
  const titleSegments = highlightTitle(item.title[language], query);
  const verseNumber =
    location &&
    chapterCount > 1 &&
    formatVerseNumber(location.chapter, location.verse, chapterCount);
  const isPassage = isPassageField(field);
  const excerptSegments = highlightExcerpt(result, query);
  // Another name is shown only to explain a result whose title lacks the query.
  const isExcerptShown =
    isPassage ||
    (!hasMatch(titleSegments) && hasMatch(excerptSegments) && isInQueryScript(field, query));

  function openResult() {
    Keyboard.dismiss();
    router.navigate(getResultPath(item, location));
  }

  return (
    <ContentRow
      artId={isLargeText ? undefined : artId}
      title={
        <>
          {renderSegments(titleSegments)}
          {verseNumber && ` ${verseNumber}`}
        </>
      }
      detail={isExcerptShown ? renderSegments(excerptSegments) : summary}
      maxDetailLines={isPassage ? 2 : 1}
      onPress={openResult}
    />
  );
}
