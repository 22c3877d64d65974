import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, OptionsSheet, VerseCard } from '@/components';
import { TextSizeControl } from '@/features/library';
import { useSetting } from '@/store/use-settings';

import { LinkRow } from '../setting-rows';

export function TextSizeRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'textSize' });
  const percent = Math.round(useSetting('fontScale') * 100);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="text"
        title={t('title')}
        value={`${percent}%`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionsSheet isOpen={isSheetOpen} title={t('title')} onClose={() => setIsSheetOpen(false)}>
        <VerseCard>
          <AppText variant="scripture" align="center">
            {t('sampleVerse')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('sampleMeaning')}
          </AppText>
        </VerseCard>
        {/* The sheet grows upwards, so buttons below the sample keep their position. */}
        <TextSizeControl />
      </OptionsSheet>
    </>
  );
}
