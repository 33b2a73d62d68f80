import type { AppRuntime } from '../AppRuntime.ts';
import { syncPublishing } from './syncPublishing.ts';

const POLLING_INTERVAL_MS = 2000;

/** Syncs posts while one is due or publishing, until the returned function is called. */
export function startPostPolling(runtime: AppRuntime): () => void {
  const { store, services } = runtime;
  const timer = setInterval(() => {
    const isPublishing = [...store.getState().posts.values()].some((post) => post.state === 'publishing');
    if (isPublishing) syncPublishing(runtime).catch(services.errorReporter.reportError);
  }, POLLING_INTERVAL_MS);
  return () => {
    clearInterval(timer);
  };
}
