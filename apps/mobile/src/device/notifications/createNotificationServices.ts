import * as ExpoNotifications from 'expo-notifications';
import { notificationDataSchema } from '../../domain/notificationData.ts';
import { toUnsubscribe } from '../Unsubscribe.ts';
import type { Notifications, NotificationServices } from './NotificationServices.ts';

/** expo-notifications truncates a date to whole seconds, and iOS throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** A sound in the foreground would be recorded into a memo or a take. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const notifications: Notifications = {
  scheduleNotification: async ({ id, title, body, firesAt, data }) => {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: 'default' },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(firesAt), Date.now() + MIN_TRIGGER_DELAY_MS),
      },
    });
  },

  cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,

  listPendingIds: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  requestPushToken: async () => {
    await ExpoNotifications.getDevicePushTokenAsync();
  },

  subscribeToPushToken: (listener) =>
    toUnsubscribe(
      ExpoNotifications.addPushTokenListener(({ data }) => {
        if (typeof data === 'string') listener(data);
      }),
    ),

  subscribeToPushes: (listener) =>
    toUnsubscribe(
      ExpoNotifications.addNotificationReceivedListener(({ request: { trigger } }) => {
        if (trigger && 'type' in trigger && trigger.type === 'push') listener();
      }),
    ),

  subscribeToTaps: (listener) => {
    const reportTap = ({ notification }: ExpoNotifications.NotificationResponse): void => {
      // The module retains the last response, which the next subscriber would otherwise receive again.
      ExpoNotifications.clearLastNotificationResponse();
      // A newer server can send a type that this version does not know. That tap only opens the app.
      const { data } = notificationDataSchema.safeParse(notification.request.content.data);
      if (data) listener(data);
    };
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return toUnsubscribe(ExpoNotifications.addNotificationResponseReceivedListener(reportTap));
  },
};

export function createNotificationServices(): NotificationServices {
  ExpoNotifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  return { notifications };
}
