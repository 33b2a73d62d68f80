import { useMemo } from 'react';
import type { Post } from '../../domain/post.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The active brand's published posts, in no particular order. A store change outside `posts` does not scan them. */
export function usePublishedPosts(): Post[] {
  const posts = useAppState((state) => state.posts);
  const activeBrandId = useAppState((state) => state.profile?.activeBrandId);
  return useMemo(
    () => [...posts.values()].filter(({ brandId, state }) => brandId === activeBrandId && state === 'published'),
    [posts, activeBrandId],
  );
}
