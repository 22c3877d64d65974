import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeityLookup, type Pooja } from '@/catalog';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { ProvenanceRow } from '@/scripture';
import { useTheme } from '@/styles/theme-context';

import { getEmblemGradient } from '../emblem-gradient';
import { SamagriSection } from '../samagri/samagri-section';
import { RahuKaalWarning } from '../timing/rahu-kaal-warning';
import { TimingSection } from '../timing/timing-section';
import { DetailLayout } from './detail-layout';
import { LastCompletionNote } from './last-completion-note';
import { PoojaHero } from './pooja-hero';
import { PreparationCard } from './preparation-card';
import { StartBar } from './start-bar';

export function PoojaDetail({ pooja }: { pooja: Pooja }) {
  const { t } = useTranslation('poojas');
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const getDeity = useDeityLookup();
  const [plannedStartMs, setPlannedStartMs] = useState<number | null>(null);
  const { emblemId } = getDeity(pooja.deity);
  return (
    <DetailLayout
      pooja={pooja}
      hero={<PoojaHero pooja={pooja} emblemId={emblemId} />}
      heroGradient={[...getEmblemGradient(emblemId, isDark), colors.background]}
      banner={<RahuKaalWarning plannedStartMs={plannedStartMs} />}
      actionBar={<StartBar pooja={pooja} />}
    >
      <LastCompletionNote poojaId={pooja.id} />
      <AppText>{pooja.overview[language]}</AppText>
      <TimingSection
        pooja={pooja}
        plannedStartMs={plannedStartMs}
        onPlannedStartChange={setPlannedStartMs}
      />
      <PreparationCard pooja={pooja} />
      <SamagriSection pooja={pooja} />
      <ProvenanceRow title={t('about')} provenance={pooja.provenance} />
    </DetailLayout>
  );
}
