import type { RouteInput, RouteResponse } from '@creator/contracts/apiRoute';
import type {
  generatePostDraftsRoute,
  generateScriptRoute,
  generateVideoHooksRoute,
} from '@creator/contracts/generationApi';

export type VideoHooksRequest = RouteInput<typeof generateVideoHooksRoute>['body'];
export type ScriptRequest = RouteInput<typeof generateScriptRoute>['body'];
export type PostDraftsRequest = RouteInput<typeof generatePostDraftsRoute>['body'];

export type VideoHooksReply = Pick<RouteResponse<typeof generateVideoHooksRoute>, 'videoHooks' | 'title'>;
export type ScriptReply = Pick<RouteResponse<typeof generateScriptRoute>, 'beats'>;
export type PostDraftsReply = Pick<RouteResponse<typeof generatePostDraftsRoute>, 'postDrafts'>;

export type GenerationAttempt = {
  signal: AbortSignal;
  /** On the retry after an invalid reply, what was wrong with it. */
  previousDefect: string | null;
};

/** `reason` is safe to log: it never contains the prompt or the reply. */
export type GenerationResult<Reply> = { status: 'succeeded'; reply: Reply } | { status: 'failed'; reason: string };

/** Each function makes one model call, without retrying. */
export type GenerationProvider = {
  generateVideoHooks: (
    request: VideoHooksRequest,
    attempt: GenerationAttempt,
  ) => Promise<GenerationResult<VideoHooksReply>>;
  generateScript: (request: ScriptRequest, attempt: GenerationAttempt) => Promise<GenerationResult<ScriptReply>>;
  generatePostDrafts: (
    request: PostDraftsRequest,
    attempt: GenerationAttempt,
  ) => Promise<GenerationResult<PostDraftsReply>>;
};
