import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pooja } from '@/catalog';
import { ActionBar, ActionButton } from '@/components';
import { DownloadButton } from '@/downloads';
import { findResumeStepIndex } from '@/practice/resume-step';
import { usePoojaProgress } from '@/practice/use-pooja-progress';
import { spacing } from '@/styles/theme';
import { useIsLargeText } from '@/styles/theme-context';

import { getPlayerPath, type PlayerOptions } from '../player-path';

interface StartBarProps extends Pick<PlayerOptions, 'experiencedAhutiCount'> {
  pooja: Pooja;
}

export function StartBar({ pooja, experiencedAhutiCount }: StartBarProps) {
  const { t } = useTranslation('poojas');
  const { data: progress } = usePoojaProgress(pooja.id);
  const isLargeText = useIsLargeText();
  const openPlayer = (options?: PlayerOptions) => router.navigate(getPlayerPath(pooja.id, options));

  if (!progress) {
    const labelKey = pooja.category === 'havan' ? 'start.havan' : 'start.pooja';
    return (
      <ActionBar>
        <DownloadButton itemId={pooja.id} />
        <ActionButton
          icon={isLargeText ? undefined : 'play'}
          label={t(isLargeText ? 'start.short' : labelKey)}
          aria-label={t(labelKey)}
          onPress={() => openPlayer({ experiencedAhutiCount })}
          style={styles.action}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar style={styles.column}>
      <View style={styles.row}>
        <DownloadButton itemId={pooja.id} />
        <ActionButton
          variant="tonal"
          label={t('start.over')}
          onPress={() => openPlayer({ isRestart: true, experiencedAhutiCount })}
          style={styles.action}
        />
      </View>
      <ActionButton
        icon="play"
        label={t('resume.atStep', { stepNumber: findResumeStepIndex(pooja.steps, progress) + 1 })}
        onPress={() => openPlayer()}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
