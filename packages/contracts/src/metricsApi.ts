import { z } from 'zod';
import type { ApiRoute } from './apiRoute.ts';
import { changeListQuerySchema, changePageSchema } from './changeList.ts';
import { instantSchema } from './primitives.ts';

/** Only what the platform reports; nothing is estimated. */
export const watchDataSchema = z.object({
  averageWatchMs: z.int().nonnegative().nullable(),
  /**
   * The share of viewers (above 1 with replays) at each share of the video's length, in ascending
   * position: 100 points from YouTube, 5 from X.
   */
  retentionCurve: z.array(z.object({ positionRatio: z.number(), viewerRatio: z.number() })).nullable(),
});
export type WatchData = z.infer<typeof watchDataSchema>;

/** A running total. A fetch in which the platform reported no view count makes no snapshot. */
export const viewSnapshotSchema = z.object({ fetchedAt: instantSchema, viewCount: z.int().nonnegative() });
export type ViewSnapshot = z.infer<typeof viewSnapshotSchema>;

/** The metrics that were fetched after `cursor`, or all of them without one. A downgraded user still gets theirs. */
export const listChangedMetricsRoute = {
  method: 'GET',
  path: '/v1/metrics',
  access: 'signedIn',
  query: changeListQuerySchema,
  response: changePageSchema.extend({
    postMetrics: z.array(
      watchDataSchema.extend({
        postId: z.uuid(),
        fetchedAt: instantSchema,
        /** All of the post's snapshots, oldest first: the last one of each UTC day. */
        viewSnapshots: z.array(viewSnapshotSchema),
      }),
    ),
  }),
} as const satisfies ApiRoute;
