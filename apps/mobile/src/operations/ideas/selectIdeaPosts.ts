import type { Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';

export function selectIdeaPosts({ posts }: AppState, ideaId: string): Post[] {
  return [...posts.values()].filter(({ source }) => source?.ideaId === ideaId);
}
