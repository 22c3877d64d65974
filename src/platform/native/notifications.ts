import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationPermission, NotificationService } from '../platform-services';

const CHANNEL_ID = 'festival-alerts';

function convertPermission(status: NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status.granted, canAskAgain: status.canAskAgain };
}

export function createNotificationService(): NotificationService {
  // Without a handler, an alert that arrives in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async setChannelName(name) {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: AndroidImportance.DEFAULT,
      });
    },
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestPermissionsAsync()),
    async schedule({ id, title, body, triggerMs, festivalId }) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { festivalId } },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: triggerMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse | null) {
        const festivalId = response?.notification.request.content.data?.festivalId;
        if (typeof festivalId !== 'string') return;
        clearLastNotificationResponse();
        listener(festivalId);
      }
      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
