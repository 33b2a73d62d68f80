import { z } from 'zod';

const coverTimeMsSchema = z.int32().nonnegative();

export const tiktokPrivacyLevelSchema = z.enum([
  'PUBLIC_TO_EVERYONE',
  'MUTUAL_FOLLOW_FRIENDS',
  'FOLLOWER_OF_CREATOR',
  'SELF_ONLY',
]);

/** The choices that each platform takes beside the text and the video. */
export const postOptionsSchema = z.discriminatedUnion('platform', [
  z.strictObject({
    platform: z.literal('tiktok'),
    privacyLevel: tiktokPrivacyLevelSchema,
    allowsComments: z.boolean(),
    allowsDuet: z.boolean(),
    allowsStitch: z.boolean(),
    promotesOwnBrand: z.boolean(),
    isBrandedContent: z.boolean(),
    coverTimeMs: coverTimeMsSchema,
  }),
  z.strictObject({ platform: z.literal('instagram'), coverTimeMs: coverTimeMsSchema }),
  z.strictObject({
    platform: z.literal('youtube'),
    privacyStatus: z.enum(['public', 'unlisted', 'private']),
    isMadeForKids: z.boolean(),
  }),
  z.strictObject({ platform: z.literal('x') }),
]);
export type PostOptions = z.infer<typeof postOptionsSchema>;
