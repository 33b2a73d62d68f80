import type { Idea } from './idea.ts';
import type { Post } from './post.ts';

/** In pipeline order. */
export const IDEA_STATUSES = ['captured', 'hooked', 'scripted', 'filmed', 'cut', 'scheduled', 'posted'] as const;
export type IdeaStatus = (typeof IDEA_STATUSES)[number];

export const IDEA_STATUS_LABELS: Record<IdeaStatus, string> = {
  captured: 'Captured',
  hooked: 'Hooked',
  scripted: 'Scripted',
  filmed: 'Filmed',
  cut: 'Cut',
  scheduled: 'Scheduled',
  posted: 'Posted',
};

/** The furthest stage that the idea has reached. `posts` are the posts of that idea. */
export function getIdeaStatus(idea: Idea, posts: readonly Pick<Post, 'state'>[]): IdeaStatus {
  if (posts.some(({ state }) => state === 'published')) return 'posted';
  if (posts.some(({ state }) => state === 'scheduled' || state === 'publishing')) return 'scheduled';
  if (idea.cuts.length > 0) return 'cut';
  if (idea.takes.length > 0) return 'filmed';
  if (idea.scripts.length > 0) return 'scripted';
  return idea.videoHooks.length > 0 ? 'hooked' : 'captured';
}
