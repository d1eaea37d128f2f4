import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n';
import type { LocalNotification, NotificationService, PushTokenService } from '../types';
import { toPermissionState } from './permissions';

const CHANNEL_ID = 'default';

/** iOS rounds a trigger date down to a whole second, and rejects it if that has passed. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleAll(notifications: LocalNotification[]): Promise<void> {
  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body, data } of notifications) {
    if (at.getTime() - Date.now() >= MIN_TRIGGER_DELAY_MS) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    }
  }
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Replacements run one at a time, or an earlier one could schedule after a later one cancelled.
  let lastReplacement: Promise<void> = Promise.resolve();
  function replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    const replace = (): Promise<void> => scheduleAll(notifications);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  }

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(response.notification.request.content.data);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    replaceScheduled,
    async clearAll() {
      await replaceScheduled([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}

export const pushToken: PushTokenService = {
  // Rejects in Expo Go on Android, and in a build without APNs or FCM credentials.
  getPushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      token => String(token.data),
      () => null,
    ),
};
