import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pooja } from '@/catalog';
import { AppText } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePoojaProgress } from '@/practice/use-pooja-progress';
import { ProvenanceRow } from '@/scripture';
import { useTheme } from '@/styles/theme-context';

import { DetailLayout } from '../detail/detail-layout';
import { LastCompletionNote } from '../detail/last-completion-note';
import { PreparationCard } from '../detail/preparation-card';
import { StartBar } from '../detail/start-bar';
import { SamagriSection } from '../samagri/samagri-section';
import { RahuKaalWarning } from '../timing/rahu-kaal-warning';
import { TimingSection } from '../timing/timing-section';
import { FireSafetyCard } from './fire-safety-card';
import { GuidanceCard } from './guidance-card';
import { HavanHero } from './havan-hero';
import { HavanStages } from './havan-stages';
import { VoiceCard } from './voice-card';

export function HavanPreparation({ havan }: { havan: Pooja }) {
  const { t } = useTranslation('poojas');
  const { gradients } = useTheme();
  const { data: progress } = usePoojaProgress(havan.id);
  const language = useLanguage();
  const [plannedStartMs, setPlannedStartMs] = useState<number | null>(null);
  // Undefined until the user chooses, so that an unfinished havan shows its own choice.
  const [chosenAhutiCount, setChosenAhutiCount] = useState<number | null>();
  const savedAhutiCount = progress?.isExperienced ? progress.mainAhutiTarget : null;
  const experiencedAhutiCount = chosenAhutiCount === undefined ? savedAhutiCount : chosenAhutiCount;

  return (
    <DetailLayout
      pooja={havan}
      hero={<HavanHero havan={havan} />}
      heroGradient={gradients.maroon}
      hasDarkHero
      banner={<RahuKaalWarning plannedStartMs={plannedStartMs} />}
      actionBar={<StartBar pooja={havan} experiencedAhutiCount={experiencedAhutiCount} />}
    >
      <VoiceCard />
      <HavanStages />
      <LastCompletionNote poojaId={havan.id} />
      <GuidanceCard
        havan={havan}
        experiencedAhutiCount={experiencedAhutiCount}
        hasProgress={Boolean(progress)}
        onChange={setChosenAhutiCount}
      />
      <FireSafetyCard />
      <AppText>{havan.overview[language]}</AppText>
      <TimingSection
        pooja={havan}
        plannedStartMs={plannedStartMs}
        onPlannedStartChange={setPlannedStartMs}
      />
      <PreparationCard pooja={havan} />
      <SamagriSection pooja={havan} />
      <ProvenanceRow title={t('havan.about')} provenance={havan.provenance} />
    </DetailLayout>
  );
}
