import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeityLookup, useIndexItem, usePooja } from '@/catalog';
import { ContentRow, IconButton, RowGroup, showToast } from '@/components';
import {
  deletePoojaProgress,
  savePoojaProgress,
  type PoojaProgress,
} from '@/database/pooja-progress-repository';
import { useLanguage } from '@/locales/use-language';
import { findResumeStepIndex } from '@/practice/resume-step';
import { useLatestPoojaProgress } from '@/practice/use-pooja-progress';
import { useServices } from '@/services/services-context';
import { spacing } from '@/styles/theme';
import { createThemedStyles, useIsLargeText } from '@/styles/theme-context';

import { getPlayerPath } from './player-path';

function useDiscardProgress() {
  const { t } = useTranslation(['poojas', 'common']);
  const { database, queryClient } = useServices();
  const reloadProgress = () => queryClient.invalidateQueries({ queryKey: ['practice'] });
  const showFailure = () => showToast({ message: t('common:saveFailed') });

  return function discardProgress(progress: PoojaProgress) {
    const restoreProgress = () =>
      savePoojaProgress(database, progress).then(reloadProgress, showFailure);
    deletePoojaProgress(database, progress.poojaId).then(() => {
      void reloadProgress();
      showToast({
        message: t('resume.discarded'),
        action: { label: t('common:undo'), onPress: restoreProgress },
      });
    }, showFailure);
  };
}

/** Offers the most recent unfinished pooja or havan. Renders nothing when there is none. */
export function ResumePoojaBanner() {
  const { t } = useTranslation('poojas');
  const styles = useStyles();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const getDeity = useDeityLookup();
  const discardProgress = useDiscardProgress();
  const { data: progress } = useLatestPoojaProgress();
  const item = useIndexItem(progress?.poojaId);
  const { data: pooja } = usePooja(item?.id);
  if (!progress || !item) return null;

  const title = item.title[language];
  return (
    <RowGroup style={styles.banner}>
      <ContentRow
        artId={isLargeText ? undefined : getDeity(item.deity).emblemId}
        title={
          pooja
            ? t('resume.atStep', { stepNumber: findResumeStepIndex(pooja.steps, progress) + 1 })
            : t('resume.withoutStep')
        }
        titleColor="textAccent"
        detail={title}
        detailColor="textPrimary"
        onPress={() => router.navigate(getPlayerPath(item.id))}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('resume.discard', { title })}
            onPress={() => discardProgress(progress)}
          />
        }
      />
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { paddingRight: spacing.xs, borderColor: colors.accent },
}));
