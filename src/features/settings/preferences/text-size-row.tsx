import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, OptionsSheet, TextSizeControl, VerseCard } from '@/components';
import { FONT_SCALE_RANGE } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

import { LinkRow } from '../setting-rows';

export function TextSizeRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'textSize' });
  const fontScale = useSetting('fontScale');
  const updateSettings = useUpdateSettings();
  const percent = Math.round(fontScale * 100);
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
        <TextSizeControl
          fontScale={fontScale}
          range={FONT_SCALE_RANGE}
          onChange={(value) => updateSettings({ fontScale: value })}
        />
      </OptionsSheet>
    </>
  );
}
