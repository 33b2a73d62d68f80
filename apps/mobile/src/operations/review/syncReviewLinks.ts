import { listChangedReviewLinksRoute } from '@creator/contracts/reviewApi';
import type { AppRuntime } from '../AppRuntime.ts';
import { applyServerReviewLink } from './applyServerReviewLink.ts';

export async function syncReviewLinks(runtime: AppRuntime): Promise<void> {
  const { api, store } = runtime;
  const query = { cursor: store.getState().account?.syncCursors.reviewLinks };
  const result = await api.sendRequest(listChangedReviewLinksRoute, { query });
  if (result.status !== 'succeeded') return;
  const { reviewLinks, cursor, hasMore } = result.data;
  for (const reviewLink of reviewLinks) applyServerReviewLink(runtime, reviewLink);
  store.updateValue('account', (account) => {
    account.syncCursors.reviewLinks = cursor;
  });
  if (hasMore) await syncReviewLinks(runtime);
}
