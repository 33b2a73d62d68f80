import { z } from 'zod';
import { generationSettingsSchema } from '../adapters/generation/generationSettings.ts';
import { notificationSettingsSchema } from '../adapters/notifications/notificationSettings.ts';
import { platformCredentialChecks, platformSettingsSchema } from '../adapters/platforms/platformSettings.ts';
import {
  databaseUrlSchema,
  httpUrlSchema,
  privateKeySchema,
  secretKeySchema,
  trustedProxiesSchema,
} from './settingSchemas.ts';

export const serverSettingsSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    /** Required, because behind an untrusted proxy all clients would share one rate limit. */
    TRUSTED_PROXIES: trustedProxiesSchema,
    MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
    RUN_WORKERS: z.stringbool().default(true),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['error', 'warn', 'info', 'debug']))
      .default('info'),
    TOKEN_ENCRYPTION_KEY: secretKeySchema,
    URL_SIGNING_KEY: secretKeySchema,
    /** Shared by every server process. */
    MEDIA_DIRECTORY: z.string(),
    SENTRY_DSN: z.url().optional(),

    APPLE_BUNDLE_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_APP_ID: z.coerce.number().int().positive(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,

    ...generationSettingsSchema.shape,
    ...platformSettingsSchema.shape,
    ...notificationSettingsSchema.shape,
  })
  .check(...platformCredentialChecks);
