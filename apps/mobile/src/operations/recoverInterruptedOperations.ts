import type { AppRuntime } from './AppRuntime.ts';
import { recoverMemoRecording } from './capture/recoverMemoRecording.ts';
import { finishDraftSave } from './capture/saveDraftAsIdea.ts';
import { deletePost } from './publishing/postRequests.ts';

/** The idea was written, and its draft was not yet deleted. */
function recoverDraftSave(runtime: AppRuntime): void {
  const { store } = runtime;
  const { captureDraft, ideas } = store.getState();
  if (!captureDraft || !ideas.has(captureDraft.ideaId)) return;
  store.updateValue('lifetimeCounts', (counts) => {
    counts.ideaCount = Math.max(counts.ideaCount, ideas.size);
  });
  finishDraftSave(runtime, captureDraft);
}

/** A cancelled post was copied to a draft and not yet deleted, or a draft changed its brand and its idea did not. */
function recoverDraftPosts(runtime: AppRuntime): void {
  const { store } = runtime;
  const { posts, ideas } = store.getState();
  for (const post of posts.values()) {
    if (post.state !== 'draft') continue;
    if (post.cancelledPostId && posts.has(post.cancelledPostId)) deletePost(runtime, post.cancelledPostId);
    const idea = post.source && ideas.get(post.source.ideaId);
    if (idea && idea.brandId !== post.brandId) store.saveRecord('posts', { ...post, brandId: idea.brandId });
  }
}

/** For launch. Most operations leave a valid library after each of their writes; this repairs those that cannot. */
export function recoverInterruptedOperations(runtime: AppRuntime): void {
  try {
    recoverDraftSave(runtime);
    recoverDraftPosts(runtime);
  } catch (error) {
    // A full disk must not prevent the launch.
    runtime.services.errorReporter.reportError(error);
  }
  recoverMemoRecording(runtime).catch(runtime.services.errorReporter.reportError);
}
