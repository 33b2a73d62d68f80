import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { MAX_BEAT_COUNT, MAX_IDEA_TITLE_LENGTH, MAX_SCRIPT_WORD_COUNT, MAX_SUMMARY_LENGTH } from './limits.ts';
import { nicheSchema } from './niches.ts';
import { platformSchema } from './platforms.ts';
import { postTextSchema } from './postsApi.ts';
import { createTextSchema } from './primitives.ts';
import { beatTextSchema, countSpokenWords, scriptLengthSchema, toneSchema } from './scripts.ts';
import { generationUsageSchema } from './usageApi.ts';
import { videoHookTypeSchema } from './videoHookTypes.ts';
import { voiceSummarySchema } from './voiceSummary.ts';

export const MAX_VIDEO_HOOK_LENGTH = 300;

export const videoHookTextSchema = z.strictObject({
  text: createTextSchema(MAX_VIDEO_HOOK_LENGTH).min(1),
  type: videoHookTypeSchema,
});

const beatsSchema = z
  .array(beatTextSchema)
  .min(1)
  .max(MAX_BEAT_COUNT)
  .refine(
    (beats) => countSpokenWords(beats) <= MAX_SCRIPT_WORD_COUNT,
    `A script has at most ${MAX_SCRIPT_WORD_COUNT} words`,
  );

/** The schemas are strict, so a transcript or voice sample does not fit in any request. */
const generationContextSchema = z.strictObject({
  /** Repeating a key returns the first reply and is not charged again. */
  idempotencyKey: z.uuid(),
  summary: createTextSchema(MAX_SUMMARY_LENGTH).trim().min(1),
  niche: nicheSchema,
  /** A BCP 47 tag, such as `en-US`. */
  language: z.string().regex(/^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i),
  voiceSummary: voiceSummarySchema,
});
export type GenerationContext = z.infer<typeof generationContextSchema>;

export const generateVideoHooksRoute = {
  method: 'POST',
  path: '/v1/generations/video-hooks',
  access: 'signedIn',
  body: generationContextSchema,
  response: z.object({
    videoHooks: z.array(videoHookTextSchema).length(9),
    /** A title for the idea, or null when the model wrote no usable one. */
    title: createTextSchema(MAX_IDEA_TITLE_LENGTH).min(1).nullable(),
    generationUsage: generationUsageSchema,
  }),
} as const satisfies ApiRoute;

export const generateScriptRoute = {
  method: 'POST',
  path: '/v1/generations/scripts',
  access: 'signedIn',
  body: generationContextSchema.extend({
    /** Null for a script that the creator wrote without a video hook. */
    videoHook: videoHookTextSchema.nullable(),
    tone: toneSchema,
    lengthSeconds: scriptLengthSchema,
    /** Null starts from the video hook, as the first script and Rebuild do. */
    rewrite: z.strictObject({ kind: z.enum(['reshape', 'revoice']), beats: beatsSchema }).nullable(),
  }),
  response: z.object({ beats: beatsSchema, generationUsage: generationUsageSchema }),
} as const satisfies ApiRoute;

export const generatePostDraftsRoute = {
  method: 'POST',
  path: '/v1/generations/post-drafts',
  access: 'pro',
  body: generationContextSchema.extend({
    tone: toneSchema,
    beats: beatsSchema,
    platforms: z.array(platformSchema).min(1).max(platformSchema.options.length),
  }),
  response: z.object({
    /** One per requested platform. */
    postDrafts: z.array(postTextSchema.extend({ platform: platformSchema })),
    generationUsage: generationUsageSchema,
  }),
} as const satisfies ApiRoute;
