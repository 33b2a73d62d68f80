import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FakeResponse } from '../createStepResponder.ts';
import { createVideoReceiver } from '../createVideoReceiver.ts';
import type { ProtocolStep } from '../platformFaults.ts';
import type { ReceivedPost } from '../ReceivedPost.ts';
import { createNameListSchema } from '../requestSchemas.ts';
import { selectFields } from '../selectFields.ts';
import type { FakeTikTokState } from './FakeTikTokState.ts';
import { UPLOAD_PATH } from './registerUploadRoute.ts';
import { buildApiError, buildApiResponse } from './tikTokResponses.ts';

const UPLOAD_URL_LIFETIME_MS = 3_600_000;
const MIN_CHUNK_BYTE_COUNT = 5 * 1024 * 1024;

const jsonHeadersSchema = z.object({ 'content-type': z.literal('application/json; charset=UTF-8') });

const initRequestSchema = z.strictObject({
  post_info: z
    .strictObject({
      title: z.string().refine((title) => title.length <= 2200),
      privacy_level: z.string(),
      disable_comment: z.boolean(),
      disable_duet: z.boolean(),
      disable_stitch: z.boolean(),
      brand_content_toggle: z.boolean(),
      brand_organic_toggle: z.boolean(),
      video_cover_timestamp_ms: z.int32().nonnegative(),
    })
    .refine(
      (info) => !info.brand_content_toggle || info.privacy_level !== 'SELF_ONLY',
      'Branded content cannot be private',
    ),
  source_info: z
    .strictObject({
      source: z.literal('FILE_UPLOAD'),
      video_size: z.int().positive().max(4_000_000_000),
      chunk_size: z.int().positive().max(64_000_000),
      total_chunk_count: z.int().min(1).max(1000),
    })
    .refine((info) => info.chunk_size >= Math.min(info.video_size, MIN_CHUNK_BYTE_COUNT), 'chunk_size is too small')
    .refine(
      (info) => info.total_chunk_count === Math.floor(info.video_size / info.chunk_size),
      'total_chunk_count is wrong',
    ),
});

const videoQuerySchema = z.object({
  query: z.object({ fields: createNameListSchema(',', ['id', 'view_count', 'share_url']) }),
  body: z.strictObject({ filters: z.strictObject({ video_ids: z.array(z.string().regex(/^\d+$/)).max(20) }) }),
});

export function registerApiRoutes(server: FastifyInstance, state: FakeTikTokState): void {
  const { clock, getSettings, uploadsByPublishId } = state;

  function registerRoute(
    path: string,
    step: ProtocolStep,
    handleRequest: (request: FastifyRequest, username: string) => FakeResponse,
  ): void {
    server.post(`/tiktok/api${path}`, (request, reply) => {
      jsonHeadersSchema.parse(request.headers);
      return state.respondToBearer(reply, {
        step,
        requiredScope: step === 'metrics' ? 'video.list' : 'video.publish',
        handleRequest: ({ username }) => handleRequest(request, username),
      });
    });
  }

  function listPrivacyLevels(username: string): string[] {
    const widestLevel = getSettings(username).isPrivate ? 'FOLLOWER_OF_CREATOR' : 'PUBLIC_TO_EVERYONE';
    return [widestLevel, 'MUTUAL_FOLLOW_FRIENDS', 'SELF_ONLY'];
  }

  function listPublicPosts(username: string): ReceivedPost[] {
    return state.listVisiblePosts(username).filter((post) => post.settings.privacy_level === 'PUBLIC_TO_EVERYONE');
  }

  registerRoute('/v2/post/publish/creator_info/query/', 'identity', (_request, username) => {
    const {
      postingBlockCode,
      isPrivate = false,
      isCommentDisabled = false,
      maxDurationSeconds = 600,
    } = getSettings(username);
    if (postingBlockCode) return buildApiError(200, postingBlockCode, '');
    return buildApiResponse({
      creator_nickname: username,
      creator_username: username,
      creator_avatar_url: 'https://avatars.example/creator.jpg',
      privacy_level_options: listPrivacyLevels(username),
      comment_disabled: isCommentDisabled,
      duet_disabled: isPrivate,
      stitch_disabled: isPrivate,
      max_video_post_duration_sec: maxDurationSeconds,
    });
  });

  registerRoute('/v2/post/publish/video/init/', 'start', (request, username) => {
    const { post_info: postInfo, source_info: sourceInfo } = initRequestSchema.parse(request.body);
    const { postingBlockCode } = getSettings(username);
    if (postingBlockCode) return buildApiError(403, postingBlockCode, '');
    if (!listPrivacyLevels(username).includes(postInfo.privacy_level)) {
      return buildApiError(403, 'privacy_level_option_mismatch', 'privacy_level is not among the options.');
    }
    const publishId = `v_pub_file~v2.${randomUUID()}`;
    const expiresAtMs = clock.getCurrentTime().getTime() + UPLOAD_URL_LIFETIME_MS;
    const receiver = createVideoReceiver();
    uploadsByPublishId.set(publishId, { username, postInfo, sourceInfo, receiver, expiresAtMs, result: null });
    return buildApiResponse({
      publish_id: publishId,
      upload_url: `http://${request.host}${UPLOAD_PATH}?upload_id=${publishId}`,
    });
  });

  registerRoute('/v2/post/publish/status/fetch/', 'status', (request, username) => {
    const upload = uploadsByPublishId.get(z.strictObject({ publish_id: z.string() }).parse(request.body).publish_id);
    if (upload?.username !== username) return buildApiError(400, 'invalid_publish_id', 'The upload does not exist.');
    const { result, receiver } = upload;
    if (!result || result.processedAtMs > clock.getCurrentTime().getTime()) {
      return buildApiResponse({ status: 'PROCESSING_UPLOAD', uploaded_bytes: receiver.getByteCount() });
    }
    if (result.failReason) return buildApiResponse({ status: 'FAILED', fail_reason: result.failReason });
    const postIds = listPublicPosts(username)
      .filter((post) => post.remotePostId === result.postId)
      .map((post) => BigInt(post.remotePostId));
    return buildApiResponse({ status: 'PUBLISH_COMPLETE', publicaly_available_post_id: postIds });
  });

  registerRoute('/v2/video/query/', 'metrics', (request, username) => {
    const { query, body } = videoQuerySchema.parse(request);
    const videos = listPublicPosts(username)
      .filter((post) => body.filters.video_ids.includes(post.remotePostId))
      .map((post) => ({
        id: post.remotePostId,
        view_count: state.readMetrics(post).viewCount ?? undefined,
        share_url: `https://www.tiktok.com/@${username}/video/${post.remotePostId}`,
      }));
    return buildApiResponse({ videos: videos.map((video) => selectFields(video, query.fields)) });
  });
}
