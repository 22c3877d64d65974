import type { Verse } from '@/catalog';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';

import { getVerseExcerpt } from '../verse-excerpt';

export function VersePreview({ verse }: { verse: Verse }) {
  return (
    <AppText variant="translation" numberOfLines={2}>
      {getVerseExcerpt(verse, useLanguage())}
    </AppText>
  );
}
