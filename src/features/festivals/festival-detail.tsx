import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Today } from '@/almanac';
import { useIndexItem } from '@/catalog';
import {
  ActionBar,
  ActionButton,
  AppText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  useScrollThreshold,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import type { FestivalOccurrence } from '@/panchang';
import { ProvenanceRow } from '@/scripture';
import { useTheme } from '@/styles/theme-context';

import { AlertButton } from './alert-button';
import { FestivalHero } from './festival-hero';
import { FestivalTiming } from './festival-timing';
import { PreparationChecklist } from './preparation-checklist';

/** The header becomes opaque before the hero's text can scroll under it. */
const OPAQUE_HEADER_OFFSET = 48;

export function FestivalDetail({
  occurrence,
  today,
}: {
  occurrence: FestivalOccurrence;
  today: Today;
}) {
  const { t } = useTranslation('festivals');
  const { gradients } = useTheme();
  const { isPastThreshold, scrollProps } = useScrollThreshold(OPAQUE_HEADER_OFFSET);
  const { festival } = occurrence;
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const pooja = useIndexItem(festival.poojaId);
  const backgroundColor = isPastThreshold ? gradients.maroon[0] : 'transparent';

  return (
    <Screen isFullBleed hasDarkHeader>
      <View style={[styles.header, { paddingTop: insets.top, backgroundColor }]}>
        <ScreenHeader
          color="onHero"
          title={isPastThreshold ? festival.name[language] : undefined}
          actions={festival.isMajor && <AlertButton />}
        />
      </View>
      <ScreenScrollView {...scrollProps} bounces={false}>
        <FestivalHero occurrence={occurrence} todayDate={today.date} />
        <FestivalTiming occurrence={occurrence} today={today} />
        <AppText>{festival.significance[language]}</AppText>
        <PreparationChecklist occurrence={occurrence} />
        <ProvenanceRow provenance={festival.provenance} />
      </ScreenScrollView>
      {pooja && (
        <ActionBar>
          <ActionButton
            label={t('openPooja', { title: pooja.title[language] })}
            trailingIcon="arrow-forward"
            onPress={() => router.push(`/${pooja.kind}/${pooja.id}`)}
            style={styles.action}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1, width: '100%' },
  action: { flex: 1 },
});
