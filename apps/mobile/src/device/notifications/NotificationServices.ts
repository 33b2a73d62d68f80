import type { NotificationData, ReminderData } from '../../domain/notificationData.ts';
import type { Unsubscribe } from '../Unsubscribe.ts';

export type LocalNotification = { id: string; title: string; body: string; firesAt: string; data: ReminderData };

export type Notifications = {
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Asks APNs for the device token, which goes to the `subscribeToPushToken` listeners. Offline, it stays pending. */
  requestPushToken: () => Promise<void>;
  /** The listener receives the hexadecimal token after each request, and whenever iOS replaces it. */
  subscribeToPushToken: (listener: (pushToken: string) => void) => Unsubscribe;
  /** Reports the pushes that arrive while the app is in the foreground. */
  subscribeToPushes: (listener: () => void) => Unsubscribe;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
};

export type NotificationServices = { notifications: Notifications };
