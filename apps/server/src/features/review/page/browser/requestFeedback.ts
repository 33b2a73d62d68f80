import type { ApiErrorBody } from '@creator/contracts/apiError';
import type { CommentInput, DecisionInput } from '../../feedbackInput.ts';
import { showFeedback } from './commentList.ts';

const TIMEOUT_MS = 15_000;

export type FeedbackResult =
  { status: 'succeeded' } | { status: 'linkInactive' } | { status: 'failed'; userMessage: string };

/** Calls a route below the page's URL, with POST when `body` is given, and shows the feedback that it returns. */
export async function requestFeedback(routePath: string, body?: CommentInput | DecisionInput): Promise<FeedbackResult> {
  try {
    const response = await fetch(`${location.pathname}/${routePath}`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
      ...(body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (response.status === 200) showFeedback(await response.text());
    if (response.ok) return { status: 'succeeded' };
    if (response.status === 404 || response.status === 410) return { status: 'linkInactive' };
    if (response.status === 429)
      return { status: 'failed', userMessage: 'That’s a lot at once. Try again in a minute.' };
    const { userMessage = 'That didn’t send. Try again.' } = (await response.json()) as ApiErrorBody;
    return { status: 'failed', userMessage };
  } catch {
    // A network error, a timeout, or the page of a proxy or captive portal.
    return { status: 'failed', userMessage: 'That didn’t send. Check your connection and try again.' };
  }
}
