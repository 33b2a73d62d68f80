import type { Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** The posts of every brand, except those that another user of this phone confirmed. */
export function selectUserPosts({ posts, account }: AppState): Post[] {
  return [...posts.values()].filter(({ userId }) => !account || userId === null || userId === account.userId);
}
