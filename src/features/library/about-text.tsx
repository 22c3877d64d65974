import { useTranslation } from 'react-i18next';

import type { TextOutline } from '@/catalog';
import { AppText, SectionHeader } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { ProvenanceRow } from '@/scripture';

export function AboutText({ text }: { text: Pick<TextOutline, 'introduction' | 'provenance'> }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={t('introduction')} />
      <AppText color="textSecondary">{text.introduction[language]}</AppText>
      <ProvenanceRow provenance={text.provenance} title={t('aboutText')} />
    </>
  );
}
