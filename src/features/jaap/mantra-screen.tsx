import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findAudioFile, ListenButton } from '@/audio';
import { useDeityLookup, useIndexItem, useMantra, type Mantra } from '@/catalog';
import {
  ActionBar,
  ActionButton,
  AppText,
  ArchFrame,
  ContentRow,
  Mandala,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
} from '@/components';
import { DownloadControl, ItemUnavailable, useDownloadDescription } from '@/downloads';
import { useLanguage } from '@/locales/use-language';
import {
  MantraCard,
  PronunciationButton,
  PronunciationSheet,
  ProvenanceRow,
  WordTiles,
} from '@/scripture';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { FavouriteButton } from './favourite-button';

const PICTURE_SIZE = 170;

function MantraAudio({ mantra }: { mantra: Mantra }) {
  const { t } = useTranslation(['jaap', 'audio']);
  const audioFile = findAudioFile(mantra, mantra.audioUrl);
  return (
    <View style={styles.audio}>
      {audioFile && <ListenButton path={audioFile.path} />}
      {audioFile?.audioSource !== 'recording' && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t(audioFile ? 'audio:computerGenerated' : 'audioUnavailable')}
        </AppText>
      )}
    </View>
  );
}

function MantraDetails({ mantra }: { mantra: Mantra }) {
  const { t } = useTranslation(['jaap', 'scripture']);
  const { emblemId } = useDeityLookup()(mantra.deity);
  const downloadDescription = useDownloadDescription(mantra.id);
  const isLargeText = useIsLargeText();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <>
      <ScreenScrollView>
        {!isLargeText && (
          <View style={styles.picture}>
            <Mandala size={PICTURE_SIZE} />
            <ArchFrame artId={emblemId} width={100} />
          </View>
        )}
        <MantraCard mantra={mantra}>
          <MantraAudio mantra={mantra} />
        </MantraCard>
        <PronunciationButton onPress={() => setIsHelpOpen(true)} />
        {mantra.wordBreakdown.length > 0 && (
          <>
            <SectionHeader title={t('scripture:wordByWord')} />
            <WordTiles words={mantra.wordBreakdown} />
          </>
        )}
        <RowGroup style={styles.download}>
          <ContentRow
            title={t('offlineUse')}
            detail={downloadDescription}
            trailing={<DownloadControl itemId={mantra.id} />}
          />
        </RowGroup>
        <ProvenanceRow provenance={mantra.provenance} />
      </ScreenScrollView>
      {isHelpOpen && (
        <PronunciationSheet
          passages={[mantra]}
          entity={mantra}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
      {mantra.jaapEnabled && (
        <ActionBar>
          <ActionButton
            label={t('beginJaap')}
            trailingIcon="arrow-forward"
            // Returns to a counter that is already open: two would overwrite each other's count.
            onPress={() => router.dismissTo(`/counter/${mantra.id}`)}
            style={styles.beginButton}
          />
        </ActionBar>
      )}
    </>
  );
}

export function MantraScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const item = useIndexItem(id);
  const { data: mantra, isPending, isLoadingError, refetch } = useMantra(id);
  return (
    <Screen>
      <ScreenHeader
        title={item?.title[language]}
        actions={mantra?.jaapEnabled && <FavouriteButton mantra={mantra} />}
      />
      {mantra && <MantraDetails mantra={mantra} />}
      {isLoadingError && <ItemUnavailable itemId={id} onRetry={refetch} />}
      {isPending && (
        <ScreenScrollView>
          <Skeleton height={PICTURE_SIZE} />
          <Skeleton height={240} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
  audio: { gap: spacing.xs, marginTop: spacing.sm },
  download: { marginTop: spacing.sm },
  beginButton: { flex: 1 },
});
