import { PLATFORM_RULES } from '@creator/contracts/platformRules';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createLargeId } from '../largeIds.ts';
import { describeProcessing, findMedia, toMediaKey } from './fakeMedia.ts';
import type { FakeXState } from './FakeXState.ts';
import { buildInvalidRequest, buildProblem } from './xResponses.ts';

const postRequestSchema = z.object({
  headers: z.object({
    'x-api-minor-version': z.literal('175'),
    'idempotency-key': z
      .string()
      .regex(/^[!-~]{1,255}$/)
      .optional(),
  }),
  body: z.strictObject({ text: z.string(), media: z.strictObject({ media_ids: z.tuple([z.string()]) }) }),
});
type PostRequest = z.infer<typeof postRequestSchema>;

export function registerCreatePostRoute(server: FastifyInstance, state: FakeXState): void {
  const responsesByIdempotencyKey = new Map<string, FakeResponse>();

  function isDuplicate(username: string, text: string): boolean {
    return state.receivedPosts.some(
      (post) => post.platform === 'x' && post.username === username && post.caption === text,
    );
  }

  function createPost(username: string, body: PostRequest['body']): FakeResponse {
    const { text } = body;
    const media = findMedia(state, username, body.media.media_ids[0]);
    if (!media || describeProcessing(state, media)?.state !== 'succeeded')
      return buildInvalidRequest('The media id is invalid.');
    if (PLATFORM_RULES.x.measureCaption(text) > 280) return buildInvalidRequest('The text is too long.');
    if (state.getSettings(username).refusesDuplicateText && isDuplicate(username, text)) {
      return buildProblem(403, 'forbidden', 'You have already posted this text.');
    }
    const id = createLargeId();
    const settings = { media_key: toMediaKey(media.id) };
    state.createPost({
      ...media.receiver.describeVideo(),
      remotePostId: id,
      username,
      title: null,
      caption: text,
      settings,
    });
    return { statusCode: 201, body: { data: { id, text } } };
  }

  function createOrReplayPost(username: string, { headers, body }: PostRequest): FakeResponse {
    const key = headers['idempotency-key'];
    if (!key || !state.getSettings(username).isIdempotencyEnabled) return createPost(username, body);
    const storedResponse = responsesByIdempotencyKey.get(key);
    if (storedResponse) return { ...storedResponse, headers: { 'idempotency-replayed': 'true' } };
    const response = createPost(username, body);
    responsesByIdempotencyKey.set(key, response);
    return response;
  }

  server.post('/x/api/2/tweets', (request, reply) =>
    state.respondToBearer(reply, {
      step: 'publish',
      requiredScope: 'tweet.write',
      handleRequest: ({ username }) => createOrReplayPost(username, postRequestSchema.parse(request)),
    }),
  );
}
