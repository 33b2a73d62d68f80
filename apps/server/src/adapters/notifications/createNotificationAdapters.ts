import { createApnsNotifier } from './createApnsNotifier.ts';
import { createSmtpMailer } from './createSmtpMailer.ts';
import type { Mailer } from './Mailer.ts';
import type { NotificationSettings } from './notificationSettings.ts';
import type { Notifier } from './Notifier.ts';

export type NotificationAdapters = { notifier: Notifier; mailer: Mailer };

export function createNotificationAdapters(
  settings: NotificationSettings & { APPLE_BUNDLE_ID: string; APPLE_TEAM_ID: string },
): NotificationAdapters {
  return {
    notifier: createApnsNotifier({
      bundleId: settings.APPLE_BUNDLE_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APNS_KEY_ID,
      privateKey: settings.APNS_PRIVATE_KEY,
      endpoint: { production: settings.APNS_ENVIRONMENT === 'production' },
    }),
    mailer: createSmtpMailer({ smtpUrl: settings.SMTP_URL, senderAddress: settings.EMAIL_SENDER_ADDRESS }),
  };
}
