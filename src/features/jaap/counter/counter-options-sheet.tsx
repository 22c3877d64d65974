import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton, OptionsSheet, ToggleSwitch } from '@/components';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

import { useFavourite } from '../use-favourites';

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
  const { isFavourite, setFavourite } = useFavourite(mantraId);

  function openMantra() {
    onClose();
    router.navigate(`/mantra/${mantraId}`);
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
      <ToggleSwitch label={t('favourite')} isOn={isFavourite} onChange={setFavourite} />
      <ActionButton variant="tonal" icon="book-outline" label={t('meaning')} onPress={openMantra} />
    </OptionsSheet>
  );
}
