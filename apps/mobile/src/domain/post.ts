import { platformSchema } from '@creator/contracts/platforms';
import { postOptionsSchema } from '@creator/contracts/postOptions';
import { postFailureSchema } from '@creator/contracts/postsApi';
import { instantSchema } from '@creator/contracts/primitives';
import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import { z } from 'zod';

/** Where a post came from. The title, type and series are copies, because a published post outlives its idea. */
const postSourceSchema = z.object({
  ideaId: z.uuid(),
  cutId: z.uuid(),
  cutExportId: z.uuid(),
  ideaTitle: z.string(),
  videoHookType: videoHookTypeSchema.nullable(),
  seriesId: z.uuid().nullable(),
});

export const postSchema = z.object({
  id: z.uuid(),
  brandId: z.uuid(),
  createdAt: instantSchema,
  /** Null for a post that was confirmed on another phone. */
  source: postSourceSchema.nullable(),
  platform: platformSchema,
  title: z.string().nullable(),
  caption: z.string(),
  /** Without the leading "#". */
  hashtags: z.array(z.string()),
  options: postOptionsSchema.nullable(),
  linkedAccountId: z.uuid().nullable(),
  state: z.enum(['draft', 'scheduled', 'publishing', 'published', 'failed']),
  /** The server's revision; 0 while the server has never had the post. */
  revision: z.int().nonnegative(),
  scheduledAt: instantSchema.nullable(),
  publishedAt: instantSchema.nullable(),
  permalink: z.string().nullable(),
  failure: postFailureSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;
