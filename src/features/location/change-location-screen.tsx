import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  navigateBack,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
  StatusBanner,
} from '@/components';
import { useLanguage } from '@/locales/use-language';
import { usePlatform } from '@/services/services-context';
import type { UserLocation } from '@/store/settings';
import { useSetting, useUpdateSettings } from '@/store/use-settings';

import { CityPicker } from './city-picker';
import type { LocationFailure } from './locate-device';
import { SunPreview } from './sun-preview';
import { useDeviceLocation } from './use-device-location';

function FailureBanner({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation('location');
  const { lifecycle } = usePlatform();
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => void lifecycle.openSystemSettings(),
  };
  return (
    <StatusBanner
      tone="warning"
      title={t(`failures.${failure}`)}
      detail={t('typeCityInstead')}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}

export function ChangeLocationScreen() {
  const { t } = useTranslation('location');
  const language = useLanguage();
  const currentLocation = useSetting('location');
  const updateSettings = useUpdateSettings();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  function saveLocation(location: UserLocation) {
    updateSettings({ location });
    showToast({ message: t('changed', { cityName: location.cityName[language] }) });
    navigateBack();
  }

  const { isLocating, requestLocation } = useDeviceLocation((result) =>
    'location' in result ? saveLocation(result.location) : setFailure(result.failure),
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <CityPicker
        introduction={failure && !isLocating && <FailureBanner failure={failure} />}
        idleContent={
          <>
            <ActionButton
              variant="tonal"
              icon="navigate"
              label={t('useMyLocation')}
              isBusy={isLocating}
              onPress={requestLocation}
            />
            {currentLocation && (
              <>
                <SectionHeader title={currentLocation.cityName[language]} detail={t('current')} />
                <SunPreview location={currentLocation} />
              </>
            )}
          </>
        }
        onConfirm={saveLocation}
      />
    </Screen>
  );
}
