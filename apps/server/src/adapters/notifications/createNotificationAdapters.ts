export type NotificationAdapters = object;

export function createNotificationAdapters(_settings: object): NotificationAdapters {
  return {};
}
