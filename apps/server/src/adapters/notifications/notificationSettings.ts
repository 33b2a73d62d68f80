import { z } from 'zod';
import { privateKeySchema } from '../../configuration/settingSchemas.ts';

export const notificationSettingsSchema = z.object({
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: privateKeySchema,
  /** `sandbox` serves development builds; `production` serves TestFlight and the App Store. */
  APNS_ENVIRONMENT: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['production', 'sandbox']))
    .default('production'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  EMAIL_SENDER_ADDRESS: z.email(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
