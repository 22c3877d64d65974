import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Today } from '@/almanac';
import { useIndexItem } from '@/catalog';
import { ActionBar, ActionButton, AppText, HeroScreen } from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { FestivalOccurrence } from '@/panchang';
import { ProvenanceRow } from '@/scripture';
import { useTheme } from '@/styles/theme-context';

import { AlertButton } from './alert-button';
import { FestivalHero } from './festival-hero';
import { FestivalTiming } from './festival-timing';
import { PreparationChecklist } from './preparation-checklist';

export function FestivalDetail({
  occurrence,
  today,
}: {
  occurrence: FestivalOccurrence;
  today: Today;
}) {
  const { t } = useTranslation('festivals');
  const { gradients } = useTheme();
  const { festival } = occurrence;
  const language = useLanguage();
  const pooja = useIndexItem(festival.poojaId);

  return (
    <HeroScreen
      title={festival.name[language]}
      headerColor={gradients.maroon[0]}
      hasDarkHero
      headerActions={festival.isMajor && <AlertButton />}
      footer={
        pooja && (
          <ActionBar>
            <ActionButton
              label={t('openPooja', { title: pooja.title[language] })}
              trailingIcon="arrow-forward"
              onPress={() => router.navigate(`/${pooja.kind}/${pooja.id}`)}
              style={styles.action}
            />
          </ActionBar>
        )
      }
    >
      <FestivalHero occurrence={occurrence} todayDate={today.date} />
      <FestivalTiming occurrence={occurrence} today={today} />
      <AppText>{festival.significance[language]}</AppText>
      <PreparationChecklist occurrence={occurrence} />
      <ProvenanceRow provenance={festival.provenance} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
