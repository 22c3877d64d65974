import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useDeityLookup, useText, type Text } from '@/catalog';
import {
  AppText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SegmentedControl,
  StatusBanner,
  Thumbnail,
} from '@/components';
import { DownloadControl } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { getVerseMeaning, MantraCard, ProvenanceRow } from '@/scripture';
import { usePracticeMode } from '@/services/use-practice-mode';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { PendingTextScreen } from '../pending-text-screen';
import { KIDS_TRANSLATION_ID } from '../text-items';
import { VoiceNote } from '../voice-note';
import { PracticeControls } from './practice-controls';
import { useRepeatPractice } from './use-repeat-practice';

const REPEAT_COUNTS = [1, 2, 3];

function Practice({ text, shouldAutoplay }: { text: Text; shouldAutoplay: boolean }) {
  const { t } = useTranslation(['library', 'audio', 'common']);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { emblemId } = useDeityLookup()(text.deity);
  const practice = useRepeatPractice(text, shouldAutoplay);
  const { verses, verseIndex } = practice;
  const verse = verses[verseIndex];
  const positionLabel =
    verses.length > 1 && t('labelOfTotal', { label: verseIndex + 1, total: verses.length });
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFailed = practice.status === 'failed';
  usePracticeMode();
  // A new verse and the failure banner both begin at the top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [verseIndex, hasFailed]);

  return (
    <Screen>
      <ScreenHeader
        title={text.title[language]}
        subtitle={[t('kids.sayItWithMe'), positionLabel].filter(Boolean).join(' · ')}
        actions={<DownloadControl itemId={text.id} isNarrow />}
      />
      <ScreenScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {hasFailed && (
          <StatusBanner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('audio:playbackFailed')}
            action={{ label: t('common:retry'), onPress: practice.togglePlayback }}
          />
        )}
        {!isLargeText && (
          <View style={styles.art}>
            <Thumbnail artId={emblemId} size={96} />
          </View>
        )}
        {verse && (
          <MantraCard
            mantra={{ ...verse, meaning: getVerseMeaning(verse, KIDS_TRANSLATION_ID) }}
            isSyllabified={language === 'en'}
          />
        )}
        {practice.hasAudio ? (
          <View style={styles.repeatOptions}>
            <AppText aria-hidden variant="label" color="textSecondary">
              {t('kids.repeatEachLine')}
            </AppText>
            <SegmentedControl
              label={t('kids.repeatEachLine')}
              options={REPEAT_COUNTS.map((count) => ({
                value: count,
                label: t('kids.repeatCount', { count }),
              }))}
              selectedValue={practice.repeatCount}
              onSelect={practice.changeRepeatCount}
            />
            <VoiceNote audioFiles={text.audioFiles} />
          </View>
        ) : (
          <StatusBanner
            tone="info"
            icon="volume-mute-outline"
            title={t('kids.noAudioTitle')}
            detail={t('kids.noAudioDetail')}
          />
        )}
        <ProvenanceRow provenance={text.provenance} title={t('aboutText')} />
      </ScreenScrollView>
      <PracticeControls practice={practice} />
    </Screen>
  );
}

export function PracticeScreen() {
  const { id, autoplay } = useLocalSearchParams<{ id: string; autoplay?: string }>();
  const textQuery = useText(id);
  if (!textQuery.data) return <PendingTextScreen textId={id} query={textQuery} />;
  return <Practice key={id} text={textQuery.data} shouldAutoplay={autoplay === '1'} />;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  art: { alignItems: 'center' },
  repeatOptions: { gap: spacing.xs },
});
