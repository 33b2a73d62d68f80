import { useMemo } from 'react';
import { rankBrandVideoHookTypes, type VideoHookRanking } from '../../domain/insights/rankBrandVideoHookTypes.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { usePublishedPosts } from './usePublishedPosts.ts';

/** Of the active brand. */
export function useVideoHookRanking(): VideoHookRanking {
  const brand = useAppState(selectActiveBrand);
  const posts = usePublishedPosts();
  return useMemo(() => rankBrandVideoHookTypes(brand, posts), [brand, posts]);
}
