import memoizeOne from 'memoize-one';
import type { Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';

const listUserPosts = memoizeOne((posts: AppState['posts'], accountUserId?: string) =>
  [...posts.values()].filter(({ userId }) => !accountUserId || userId === null || userId === accountUserId),
);

/** The posts of every brand, except those that another user of this phone confirmed. */
export function selectUserPosts({ posts, account }: AppState): readonly Post[] {
  return listUserPosts(posts, account?.userId);
}

const excludePublishedPosts = memoizeOne((posts: readonly Post[]) =>
  posts.filter(({ state }) => state !== 'published'),
);

export function selectUnpublishedUserPosts(state: AppState): readonly Post[] {
  return excludePublishedPosts(selectUserPosts(state));
}
