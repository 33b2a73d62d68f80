import { z } from 'zod';

export const platformSettingsSchema = z.object({
  TIKTOK_CLIENT_KEY: z.string().optional(),
  TIKTOK_CLIENT_SECRET: z.string().optional(),
  INSTAGRAM_APP_ID: z.string().optional(),
  INSTAGRAM_APP_SECRET: z.string().optional(),
  YOUTUBE_CLIENT_ID: z.string().optional(),
  YOUTUBE_CLIENT_SECRET: z.string().optional(),
  X_CLIENT_ID: z.string().optional(),
  X_CLIENT_SECRET: z.string().optional(),
});
export type PlatformSettings = z.infer<typeof platformSettingsSchema>;

const CREDENTIAL_SETTING_NAMES: (keyof PlatformSettings)[][] = [
  ['TIKTOK_CLIENT_KEY', 'TIKTOK_CLIENT_SECRET'],
  ['INSTAGRAM_APP_ID', 'INSTAGRAM_APP_SECRET'],
  ['YOUTUBE_CLIENT_ID', 'YOUTUBE_CLIENT_SECRET'],
  ['X_CLIENT_ID', 'X_CLIENT_SECRET'],
];

/** Requires all of a platform's credentials once one is set. They run even when other settings are invalid. */
export const platformCredentialChecks = CREDENTIAL_SETTING_NAMES.flatMap((names) =>
  names.map((name) =>
    z.refine<PlatformSettings>(
      (settings) => settings[name] !== undefined || names.every((otherName) => settings[otherName] === undefined),
      { path: [name], when: () => true },
    ),
  ),
);
