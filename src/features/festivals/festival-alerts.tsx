import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFestivals } from '@/catalog';
import { hasPracticeRoute } from '@/practice/practice-routes';
import { usePlatform } from '@/services/services-context';
import { useSetting } from '@/store/use-settings';

import { createAlertScheduler } from './alert-scheduler';

/** Leaves only Today beneath the festival, so that Back leads there. */
function openFestivalOverToday(festivalId: string) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
  router.navigate(`/festival/${festivalId}`);
}

/** Keeps the pending alerts current, and opens the festival of a tapped one. Renders nothing. */
export function FestivalAlerts() {
  const platform = usePlatform();
  const navigationRef = useNavigationContainerRef();
  const { i18n } = useTranslation();
  const festivals = useFestivals();
  const isEnabled = useSetting('notificationsEnabled');
  const language = useSetting('language');
  const location = useSetting('location');
  const notifyDaysBefore = useSetting('notifyDaysBefore');
  const [rescheduleAlerts] = useState(() => createAlertScheduler(platform));

  useEffect(() => {
    const request = { festivals, i18n, isEnabled, language, location, notifyDaysBefore };
    void rescheduleAlerts(request);
    return platform.lifecycle.subscribe((isForeground) => {
      if (isForeground) void rescheduleAlerts(request);
    });
  }, [
    festivals,
    i18n,
    isEnabled,
    language,
    location,
    notifyDaysBefore,
    platform,
    rescheduleAlerts,
  ]);

  useEffect(
    () =>
      platform.notifications.subscribeToTaps((festivalId) => {
        // A running pooja or jaap stays beneath the festival, so that Back returns to it.
        if (hasPracticeRoute(navigationRef.current?.getRootState()))
          router.navigate(`/festival/${festivalId}`);
        else openFestivalOverToday(festivalId);
      }),
    [navigationRef, platform],
  );

  return null;
}
