import type { Platform } from '@creator/contracts/platforms';
import type { PostText } from '@creator/contracts/postsApi';
import { buildPostSource, type ExportedVideo } from '../../domain/exportedVideo.ts';
import { comparePlatformOrder, createPostDraft, type Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { selectIsEditableDraft } from './selectPostStatus.ts';

/** The posts of every export of the cut, in platform order. */
export function selectCutPosts({ posts }: AppState, cutId: string): Post[] {
  return [...posts.values()].filter((post) => post.source?.cutId === cutId).sort(comparePlatformOrder);
}

export function selectEditableDrafts(state: AppState, cutId: string): Post[] {
  return selectCutPosts(state, cutId).filter((post) => selectIsEditableDraft(state, post));
}

/** Saves a draft without text. */
export function addPostDraft({ store, services }: AppRuntime, video: ExportedVideo, platform: Platform): Post {
  const post = createPostDraft({
    id: services.generateUuid(),
    brandId: video.idea.brandId,
    createdAt: services.clock.getCurrentTime().toISOString(),
    source: buildPostSource(video),
    platform,
  });
  store.saveRecord('posts', post);
  return post;
}

/** Does nothing once the post is confirmed. */
export function editPostDraft({ store }: AppRuntime, postId: string, changes: Partial<PostText>): void {
  store.updateRecord('posts', postId, (post) => {
    if (selectIsEditableDraft(store.getState(), post)) Object.assign(post, changes);
  });
}

/** Points every draft of the cut at this export. Confirmed posts keep theirs. */
export function moveDraftsToExport({ store }: AppRuntime, video: ExportedVideo): void {
  for (const draft of selectEditableDrafts(store.getState(), video.cut.id))
    store.saveRecord('posts', { ...draft, source: buildPostSource(video) });
}
