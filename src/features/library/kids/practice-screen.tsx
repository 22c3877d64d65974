import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isRunning } from '@/audio';
import { useDeityLookup, useText, type Text } from '@/catalog';
import {
  AppText,
  Screen,
  ScreenHeader,
  SegmentedControl,
  StatusBanner,
  Thumbnail,
} from '@/components';
import { DownloadControl } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import { ProvenanceRow } from '@/scripture';
import { AutoScrollView } from '@/scripture/auto-scroll';
import { usePracticeMode } from '@/services/use-practice-mode';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { PendingTextScreen } from '../pending-text-screen';
import { VoiceNote } from '../voice-note';
import { PracticeControls } from './practice-controls';
import { PracticeVerse } from './practice-verse';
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
  const insets = useSafeAreaInsets();
  const hasFailed = practice.status === 'failed';
  usePracticeMode();

  return (
    <Screen>
      <ScreenHeader
        title={text.title[language]}
        subtitle={[t('kids.sayItWithMe'), positionLabel].filter(Boolean).join(' · ')}
        actions={<DownloadControl itemId={text.id} isNarrow />}
      />
      <AutoScrollView requestId={practice.requestId} resetKey={`${verseIndex}/${hasFailed}`}>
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
          <PracticeVerse
            key={`${verseIndex}/${practice.repeatCount}`}
            verse={verse}
            isActive={isRunning(practice.status)}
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
        <View style={{ paddingBottom: insets.bottom }}>
          <ProvenanceRow provenance={text.provenance} title={t('aboutText')} />
        </View>
      </AutoScrollView>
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
  art: { alignItems: 'center' },
  repeatOptions: { gap: spacing.xs },
});
