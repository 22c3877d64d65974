import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePanchangNames } from '@/almanac';
import type { Mantra, SankalpPurpose } from '@/catalog';
import { ActionButton, AppText, OrnamentDivider, SegmentedControl, VerseCard } from '@/components';
import { useFormatters } from '@/locales/use-formatters';
import { useLanguage } from '@/locales/use-language';
import { getTransliteration, useRecitedLineIndex } from '@/scripture';
import { useSetting } from '@/store/use-settings';
import { spacing } from '@/styles/theme';

import {
  composeOccasionLines,
  composeSpeakerLines,
  type SankalpOccasion,
  type SankalpScript,
  type SankalpSpeaker,
} from './compose-sankalp';
import { getGotraName } from './gotras';
import { fillTemplate } from './phrase';
import { PhraseText, SCRIPT_TEXT_PROPS } from './phrase-text';
import { useSankalpOccasion, useSankalpProfile } from './use-sankalp';

/** Each label is a sample of its script, and so is the same in both languages. */
const SCRIPT_OPTIONS = [
  { value: 'devanagari', label: 'अआ' },
  { value: 'latin', label: 'Abc' },
] as const;

interface FixedWordsProps {
  words: Pick<SankalpPurpose, 'original' | 'transliteration' | 'audioUrl'>;
  script: SankalpScript;
}

/** Words that the voice says, highlighted as one line while it does. */
function FixedWords({ words, script }: FixedWordsProps) {
  const isRecited = useRecitedLineIndex({ audioUrl: words.audioUrl, lineOffsetsMs: [0] }) !== null;
  return (
    <AppText {...SCRIPT_TEXT_PROPS[script]} color={isRecited ? 'textAccent' : 'textPrimary'}>
      {script === 'devanagari'
        ? words.original
        : getTransliteration({ ...words, language: 'sa' }, script)}
    </AppText>
  );
}

interface SankalpMeaningProps {
  occasion: SankalpOccasion;
  speaker: SankalpSpeaker;
  purpose: SankalpPurpose;
}

function SankalpMeaning({ occasion, speaker, purpose }: SankalpMeaningProps) {
  const { t } = useTranslation('sankalp');
  const language = useLanguage();
  const { formatWeekday } = useFormatters();
  const { getFullTithiName, getMonthName } = usePanchangNames();
  const { cityName, lunarDate, weekday } = occasion;
  const template = t(cityName ? 'meaning' : 'meaningWithoutPlace', { skipInterpolation: true });
  const phrase = fillTemplate(`${template} ${purpose.meaning[language]}`, {
    place: cityName?.[language],
    weekday: formatWeekday(weekday),
    month: getMonthName(lunarDate, lunarDate.tithi),
    tithi: getFullTithiName(lunarDate.tithi),
    name: speaker.userName.trim() || speaker.namePrompt,
    gotra: getGotraName(speaker.gotra)[language],
  });
  return <PhraseText phrase={phrase} />;
}

interface SankalpCardProps {
  opening: Mantra | undefined;
  purpose: SankalpPurpose;
}

export function SankalpCard({ opening, purpose }: SankalpCardProps) {
  const { t } = useTranslation('sankalp');
  const language = useLanguage();
  const transliterationStyle = useSetting('transliterationStyle');
  // The vow is read aloud with full hands, so it starts in the script of the app's language.
  const [isDevanagari, setIsDevanagari] = useState(language === 'hi');
  const script = isDevanagari ? 'devanagari' : transliterationStyle;
  const occasion = useSankalpOccasion();
  const speaker = { ...useSankalpProfile(), namePrompt: t('namePrompt') };
  const personalLines = [
    ...composeOccasionLines(occasion, script),
    ...composeSpeakerLines(speaker, purpose.original, script),
  ];

  return (
    <>
      <VerseCard>
        <View>
          {opening && <FixedWords words={opening} script={script} />}
          {personalLines.map((line, lineIndex) => (
            <PhraseText key={lineIndex} phrase={line} {...SCRIPT_TEXT_PROPS[script]} />
          ))}
          <FixedWords words={purpose} script={script} />
        </View>
        <OrnamentDivider />
        <SankalpMeaning occasion={occasion} speaker={speaker} purpose={purpose} />
      </VerseCard>
      <View style={styles.controls}>
        <ActionButton
          variant="tonal"
          isCompact
          icon="create-outline"
          label={t('profile.title')}
          onPress={() => router.navigate('/sankalp-profile')}
          style={styles.control}
        />
        <SegmentedControl
          label={t('script')}
          options={SCRIPT_OPTIONS}
          selectedValue={isDevanagari ? 'devanagari' : 'latin'}
          onSelect={(value) => setIsDevanagari(value === 'devanagari')}
          style={styles.control}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  control: { flexGrow: 1 },
});
