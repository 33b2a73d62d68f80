import type { GenerationUsage } from '@creator/contracts/usageApi';
import type {
  GenerationAttempt,
  GenerationProvider,
  GenerationResult,
} from '../../adapters/generation/GenerationProvider.ts';
import type { CoreDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/ApiError.ts';
import { runWithinQuota, type UsageDependencies } from '../usage/usageService.ts';

const ATTEMPT_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

export type GenerationDependencies = UsageDependencies &
  Pick<CoreDependencies, 'logger'> & { generationProvider: GenerationProvider };

type GenerationTask<Request, Reply> = {
  kind: 'videoHooks' | 'script' | 'postDrafts';
  userId: string;
  request: Request;
  callProvider: (request: Request, attempt: GenerationAttempt) => Promise<GenerationResult<Reply>>;
  findDefect: (reply: Reply, request: Request) => string | null;
};

async function generateValidReply<Request, Reply>(
  { logger }: GenerationDependencies,
  task: GenerationTask<Request, Reply>,
): Promise<Reply> {
  let previousDefect: string | null = null;
  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    const result = await task.callProvider(task.request, {
      signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
      previousDefect,
    });
    if (result.status === 'succeeded') {
      previousDefect = task.findDefect(result.reply, task.request);
      if (previousDefect === null) return result.reply;
    }
    logger.warn(
      { kind: task.kind, attemptNumber, reason: result.status === 'failed' ? result.reason : previousDefect },
      'Generation attempt failed',
    );
  }
  throw new ApiError(
    'generationFailed',
    `The model gave no valid "${task.kind}" reply in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

export function runGeneration<Request extends { idempotencyKey: string }, Reply extends object>(
  dependencies: GenerationDependencies,
  task: GenerationTask<Request, Reply>,
): Promise<Reply & { generationUsage: GenerationUsage }> {
  // The kind is part of the key, so a key that is reused on another route cannot return a reply of another shape.
  const idempotencyKey = `${task.kind}:${task.request.idempotencyKey}`;
  return runWithinQuota(dependencies, { userId: task.userId, idempotencyKey }, () =>
    generateValidReply(dependencies, task),
  );
}
