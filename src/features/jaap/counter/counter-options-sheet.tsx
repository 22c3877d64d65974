import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton, OptionsSheet, ToggleSwitch } from '@/components';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

interface CounterOptionsSheetProps {
  mantraId: string;
  isOpen: boolean;
  onClose(): void;
}

export function CounterOptionsSheet({ mantraId, isOpen, onClose }: CounterOptionsSheetProps) {
  const { t } = useTranslation('jaap', { keyPrefix: 'options' });
  const isJaapBellEnabled = useSetting('isJaapBellEnabled');
  const isChantCounted = useSetting('isChantCounted');
  const updateSettings = useUpdateSettings();

  function openMantra() {
    onClose();
    router.push(`/mantra/${mantraId}`);
  }

  return (
    <OptionsSheet isOpen={isOpen} onClose={onClose} title={t('title')}>
      <ToggleSwitch
        label={t('bell')}
        detail={t('bellDetail')}
        isOn={isJaapBellEnabled}
        onChange={(isOn) => updateSettings({ isJaapBellEnabled: isOn })}
      />
      <ToggleSwitch
        label={t('countChant')}
        detail={t('countChantDetail')}
        isOn={isChantCounted}
        onChange={(isOn) => updateSettings({ isChantCounted: isOn })}
      />
      <ActionButton variant="tonal" icon="book-outline" label={t('meaning')} onPress={openMantra} />
    </OptionsSheet>
  );
}
