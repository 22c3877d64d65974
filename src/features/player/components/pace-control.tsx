import { useTranslation } from 'react-i18next';

import { AppText, SegmentedControl } from '@/components';
import { settingsSchema } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

export function PaceControl() {
  const { t } = useTranslation('player');
  const selectedPace = useSetting('guidancePace');
  const updateSettings = useUpdateSettings();
  const options = settingsSchema.entries.guidancePace.options.map((pace) => ({
    value: pace,
    label: t(`pace.${pace}`),
  }));
  return (
    <>
      <AppText variant="label" color="textSecondary">
        {t('pace.title')}
      </AppText>
      <SegmentedControl
        label={t('pace.title')}
        options={options}
        selectedValue={selectedPace}
        onSelect={(guidancePace) => updateSettings({ guidancePace })}
      />
    </>
  );
}
