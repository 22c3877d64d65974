import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Verse } from '@/catalog';
import { AppPressable, AppText, Skeleton, StatusBanner, VerseCard } from '@/components';
import { useLanguage } from '@/locales/use-language';
import { getVerseMeaning, isProse, MantraCard, MeaningText } from '@/scripture';
import { ORIGINAL_HEIGHT_FRACTION, ScrollTarget } from '@/scripture/auto-scroll';
import { radii } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { getStepText } from '../rules/player-state';
import { listVerses } from '../rules/rite';
import type { PlayerProps } from './player-props';

const OUTLINE_WIDTH = 2;

interface StepVerseProps {
  verse: Verse;
  verseIndex: number;
  /** The title of the text or chapter that this verse begins. */
  heading: string | undefined;
  isCurrent: boolean;
  isLast: boolean;
  onPlay(verseIndex: number): void;
}

const StepVerse = memo(function StepVerse(props: StepVerseProps) {
  const { verse, verseIndex, heading, isCurrent, isLast, onPlay } = props;
  const { t } = useTranslation('player');
  const styles = useStyles();
  const meaning = getVerseMeaning(verse);
  return (
    <ScrollTarget
      isActive={isCurrent}
      isLast={isLast}
      spokenFraction={isProse(verse) ? 1 : ORIGINAL_HEIGHT_FRACTION}
    >
      {heading !== undefined && (
        <AppText role="heading" variant="heading" color="textGold" align="center">
          {heading}
        </AppText>
      )}
      {verseIndex === 0 && !isLast && (
        <AppText variant="bodySmall" color="textSecondary" align="center" maxScale={1.3}>
          {t('hints.selectVerse')}
        </AppText>
      )}
      <AppPressable
        aria-selected={isCurrent}
        accessibilityHint={t('playFromHere')}
        onPress={() => onPlay(verseIndex)}
        style={[styles.verse, isCurrent && styles.currentVerse]}
      >
        {isProse(verse) ? (
          <VerseCard>
            <MeaningText meaning={meaning} variant="translation" style={styles.paragraph} />
          </VerseCard>
        ) : (
          <MantraCard mantra={{ ...verse, meaning }} />
        )}
      </AppPressable>
    </ScrollTarget>
  );
});

/** The aarti, chalisa or katha that the step names. */
export function StepText({ session, state }: PlayerProps) {
  const { t } = useTranslation(['player', 'common']);
  const language = useLanguage();
  const text = getStepText(state);
  const { segment } = state;

  if (text === undefined) return <Skeleton height={220} />;
  if (text === null) {
    return (
      <ScrollTarget isActive={segment.type === 'loadingText'} isLast spokenFraction={0}>
        <StatusBanner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('textFailed.title')}
          detail={t('textFailed.detail')}
          action={{ label: t('common:retry'), onPress: session.loadContent }}
        />
      </ScrollTarget>
    );
  }

  const headingsByVerse = new Map(
    text.chapters.map(({ verses, title = text.title }) => [verses[0], title[language]]),
  );
  return listVerses(text).map((verse, verseIndex, verses) => (
    <StepVerse
      key={verseIndex}
      verse={verse}
      verseIndex={verseIndex}
      heading={headingsByVerse.get(verse)}
      isCurrent={segment.type === 'verse' && segment.verseIndex === verseIndex}
      isLast={verseIndex === verses.length - 1}
      onPlay={session.playVerse}
    />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  verse: {
    margin: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.verse + OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  currentVerse: { borderColor: colors.accent },
  paragraph: { paddingHorizontal: 6 },
}));
