import { platformSchema } from '@creator/contracts/platforms';
import { confirmPostRoute } from '@creator/contracts/postsApi';
import { z } from 'zod';
import { filePathSchema } from './filePath.ts';
import { postSchema } from './post.ts';

/** Exactly what the user confirmed. */
const postConfirmationSchema = confirmPostRoute.body.omit({ expectedRevision: true, mediaId: true });
export type PostConfirmation = z.infer<typeof postConfirmationSchema>;

const postChangeSchema = z.object({ postId: z.uuid(), expectedRevision: z.int().nonnegative() });

/** The queued requests that draft, confirm and change posts. */
export const publishingRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('generatePostDrafts'),
    ideaId: z.uuid(),
    cutId: z.uuid(),
    cutExportId: z.uuid(),
    drafts: z.array(
      z.object({
        postId: z.uuid(),
        platform: platformSchema,
        /** The text when the generation was requested. The reply replaces it only while it is unchanged. */
        baseText: postSchema.pick({ title: true, caption: true, hashtags: true }),
      }),
    ),
  }),
  postChangeSchema.extend({
    type: z.literal('confirmPost'),
    /** A file to upload, or a video that the server already holds. */
    video: z.union([z.object({ path: filePathSchema }), z.object({ mediaId: z.uuid() })]),
    confirmation: postConfirmationSchema,
  }),
  postChangeSchema.extend({ type: z.literal('retryPost') }),
  postChangeSchema.extend({ type: z.literal('markPostPublished') }),
  z.object({
    type: z.literal('cancelPost'),
    postId: z.uuid(),
    /** Whether the user cancelled knowing that the post may already be on the platform. */
    wasUnconfirmed: z.boolean().optional(),
  }),
]);
export type PublishingRequest = z.infer<typeof publishingRequestSchema>;
