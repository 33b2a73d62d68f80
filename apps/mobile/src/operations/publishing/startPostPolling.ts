import { hasActiveSession } from '../../domain/account.ts';
import { isPostDue } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { selectUnpublishedUserPosts } from './selectUserPosts.ts';
import { syncLinkedAccounts, syncPosts } from './syncPublishing.ts';

const POLLING_INTERVAL_MS = 2000;
/** A platform can process or defer a post for hours, so polling slows down after `FAST_POLL_COUNT` polls in a row. */
const SLOW_POLLING_INTERVAL_MS = 15_000;
const FAST_POLL_COUNT = 60;

function shouldPoll({ store, services }: AppRuntime): boolean {
  const state = store.getState();
  const { account, isOnline } = state;
  if (!isOnline || !hasActiveSession(account) || !services.appState.isInForeground()) return false;
  const now = services.clock.getCurrentTime();
  return selectUnpublishedUserPosts(state).some((post) => post.userId === account?.userId && isPostDue(post, now));
}

async function pollPosts(runtime: AppRuntime): Promise<void> {
  await syncPosts(runtime);
  // Publishing is when the server finds that a link has expired.
  if (!shouldPoll(runtime)) await syncLinkedAccounts(runtime);
}

/** Syncs posts while one is due or publishing, one request at a time, until the returned function is called. */
export function startPostPolling(runtime: AppRuntime): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let isStopped = false;
  let pollCount = 0;

  async function runCheck(): Promise<void> {
    pollCount = shouldPoll(runtime) ? pollCount + 1 : 0;
    if (pollCount > 0) await pollPosts(runtime).catch(runtime.services.errorReporter.reportError);
    if (!isStopped) scheduleCheck();
  }

  function scheduleCheck(): void {
    const delayMs = pollCount < FAST_POLL_COUNT ? POLLING_INTERVAL_MS : SLOW_POLLING_INTERVAL_MS;
    timer = setTimeout(() => void runCheck(), delayMs);
  }

  scheduleCheck();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
