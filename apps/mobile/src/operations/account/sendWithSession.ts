import type { ApiResult } from '../../api/createApiClient.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireSession } from './requireSession.ts';

export type SessionResult<Data> = ApiResult<Data> | { status: 'cancelled' };

/**
 * Signs in when needed and calls `sendRequest`, once more if the server says that the session has expired. Signing
 * in to a different account cancels it, because the user chose the action for the account that they were in.
 */
export async function sendWithSession<Data>(
  runtime: AppRuntime,
  sendRequest: () => Promise<ApiResult<Data>>,
): Promise<SessionResult<Data>> {
  const getUserId = (): string | undefined => runtime.store.getState().account?.userId;
  const expectedUserId = getUserId();

  async function attemptRequest(): Promise<SessionResult<Data>> {
    if (!(await requireSession(runtime))) return { status: 'cancelled' };
    return expectedUserId === undefined || expectedUserId === getUserId() ? sendRequest() : { status: 'cancelled' };
  }

  const result = await attemptRequest();
  return result.status === 'failed' && result.error.code === 'unauthorized' ? attemptRequest() : result;
}
