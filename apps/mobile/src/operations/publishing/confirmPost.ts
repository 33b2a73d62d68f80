import type { LinkedAccount } from '@creator/contracts/linkedAccountsApi';
import type { PostOptions } from '@creator/contracts/postOptions';
import type { PostText } from '@creator/contracts/postsApi';
import { findExportedVideo } from '../../domain/exportedVideo.ts';
import { getPostText, isUnconfirmed, type Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { removePostRequests, selectPendingRequest } from './postRequests.ts';

export type PostChoices = {
  text: PostText;
  options: PostOptions;
  linkedAccount: LinkedAccount;
  scheduledAt: string;
};

/** False while a request about the post is pending, and once the post is or may be on the platform. */
export function selectCanConfirm(state: AppState, post: Post): boolean {
  const mayBePublished = post.state === 'publishing' || post.state === 'published' || isUnconfirmed(post);
  const hasVideo = findExportedVideo(state.ideas, post.source) !== null;
  return hasVideo && !mayBePublished && !selectPendingRequest(state, post.id);
}

/** Queues what the user confirmed, for a draft or as a change to a confirmed post. Returns whether it was queued. */
export function confirmPost(runtime: AppRuntime, postId: string, choices: PostChoices): boolean {
  const { store, requestQueue } = runtime;
  const state = store.getState();
  const post = state.posts.get(postId);
  const video = findExportedVideo(state.ideas, post?.source ?? null);
  if (!post || !video || !state.account || !selectCanConfirm(state, post)) return false;

  const { text, options, linkedAccount, scheduledAt } = choices;
  const confirmation = {
    ...getPostText(text),
    brandId: post.brandId,
    linkedAccountId: linkedAccount.id,
    options,
    scheduledAt,
  };
  // A post that the server holds changes only when the server says so.
  if (post.revision === 0) {
    store.saveRecord('posts', {
      ...post,
      ...confirmation,
      userId: state.account.userId,
      handle: linkedAccount.handle,
      state: 'draft',
      failure: null,
      cancelledAt: null,
    });
  }
  removePostRequests(runtime, postId);
  // Posts of one export are sent in sequence, so the first uploads the video and the others find it stored.
  requestQueue.enqueueRequest(video.cutExport.id, {
    type: 'confirmPost',
    postId,
    expectedRevision: post.revision,
    video: { path: video.cutExport.videoPath },
    confirmation,
  });
  return true;
}
