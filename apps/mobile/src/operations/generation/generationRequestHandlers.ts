import type { GenerationRequest } from '../../domain/generationRequest.ts';
import type { RequestHandlers } from '../request-queue/RequestHandlers.ts';
import { sendScriptRequest } from './sendScriptRequest.ts';
import { sendVideoHooksRequest } from './sendVideoHooksRequest.ts';

export const generationRequestHandlers: RequestHandlers<GenerationRequest['type']> = {
  generateVideoHooks: sendVideoHooksRequest,
  generateScript: sendScriptRequest,
  rewriteScript: sendScriptRequest,
};
