import type {
  LocalNotification,
  NotificationServices,
} from '../../../apps/mobile/src/device/notifications/NotificationServices.ts';
import type { NotificationData } from '../../../apps/mobile/src/domain/notificationData.ts';
import { createObservableValue, type ObservableValue } from './createObservableValue.ts';

export type FakeNotificationControls = {
  /** By id. */
  pendingNotifications: Map<string, LocalNotification>;
  /** Setting it reports a new token to the app. */
  pushToken: ObservableValue<string>;
  /** Reports a push that arrived in the foreground. */
  receivePush: () => void;
  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification: (data: NotificationData) => void;
};

export function createFakeNotificationCenter(): { services: NotificationServices; controls: FakeNotificationControls } {
  const pendingNotifications = new Map<string, LocalNotification>();
  const pushToken = createObservableValue(`${crypto.randomUUID()}${crypto.randomUUID()}`.replaceAll('-', ''));
  const pushCount = createObservableValue(0);
  let tapListener: ((data: NotificationData) => void) | null = null;
  let launchData: NotificationData | null = null;

  return {
    controls: {
      pendingNotifications,
      pushToken,
      receivePush: () => pushCount.setValue(pushCount.getValue() + 1),
      tapNotification: (data) => {
        if (tapListener) tapListener(data);
        else launchData = data;
      },
    },
    services: {
      notifications: {
        scheduleNotification: async (notification) => {
          pendingNotifications.set(notification.id, notification);
        },
        cancelNotification: async (id) => {
          pendingNotifications.delete(id);
        },
        listPendingIds: async () => [...pendingNotifications.keys()],
        requestPushToken: async () => pushToken.setValue(pushToken.getValue()),
        subscribeToPushToken: pushToken.subscribeToValue,
        subscribeToPushes: pushCount.subscribeToValue,
        subscribeToTaps: (listener) => {
          tapListener = listener;
          if (launchData) listener(launchData);
          launchData = null;
          return () => {
            tapListener = null;
          };
        },
      },
    },
  };
}
