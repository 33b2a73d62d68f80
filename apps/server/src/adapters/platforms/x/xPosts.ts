import { z } from 'zod';
import { remoteIdSchema } from '../platformHttp.ts';
import { callX, type XConnection } from './xApi.ts';

/** Resolves to the id of the new post. */
export async function createPost(connection: XConnection, text: string, mediaId: string): Promise<string> {
  const { data } = await callX(
    connection,
    {
      method: 'POST',
      path: '/2/tweets',
      // Each post has its own upload, so every resend has the same key.
      headers: { 'Idempotency-Key': `media-${mediaId}` },
      json: { text, media: { media_ids: [mediaId] } },
    },
    z.object({ data: z.object({ id: remoteIdSchema }) }),
  );
  return data.id;
}

const timelinePostSchema = z.object({
  id: remoteIdSchema,
  attachments: z.object({ media_keys: z.array(z.string()).optional() }).optional(),
});
/** Requiring `meta` keeps a response that has status 200 and only `errors` from being read as an empty timeline. */
const timelineSchema = z.object({
  data: z.array(timelinePostSchema).default([]),
  meta: z.object({ result_count: z.int() }),
});

/** Searches the user's timeline by `mediaKey`, because X rewrites the links in a post's text. */
export async function findPostId(
  connection: XConnection,
  userId: string,
  mediaKey: string,
  earliestTime: Date,
): Promise<string | undefined> {
  const query = {
    // X takes whole seconds.
    start_time: earliestTime.toISOString().replace(/\.\d+Z$/, 'Z'),
    expansions: 'attachments.media_keys',
    max_results: '100',
  };
  const { data } = await callX(connection, { method: 'GET', path: `/2/users/${userId}/tweets`, query }, timelineSchema);
  return data.find((post) => post.attachments?.media_keys?.includes(mediaKey))?.id;
}
