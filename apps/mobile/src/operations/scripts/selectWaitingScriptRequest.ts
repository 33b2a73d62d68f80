import type { GenerationRequest } from '../../domain/generationRequest.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { selectUserRequests } from '../request-queue/useRequestStatus.ts';

type ScriptRequest = Extract<GenerationRequest, { type: 'generateScript' }>;

/** The request for the video hook's script that is queued or being sent. */
export function selectWaitingScriptRequest(state: AppState, videoHookId: string): ScriptRequest | undefined {
  return selectUserRequests(state)
    .filter((request) => request.failure === null)
    .map((request) => request.payload)
    .filter((payload) => payload.type === 'generateScript')
    .find((payload) => payload.videoHookId === videoHookId);
}
