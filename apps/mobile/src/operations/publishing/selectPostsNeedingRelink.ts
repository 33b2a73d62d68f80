import { listPostsNeedingRelink } from '../../domain/linkedAccount.ts';
import type { Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { selectUnpublishedUserPosts } from './selectUserPosts.ts';

export function selectPostsNeedingRelink(state: AppState): Post[] {
  return listPostsNeedingRelink(state.account, selectUnpublishedUserPosts(state));
}
