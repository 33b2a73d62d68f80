import type { Idea } from './idea.ts';
import type { VideoHook } from './videoHook.ts';

/** The video hook that represents an idea: that of its newest script, else the first kept one. */
export function findLeadingVideoHook(idea: Idea): VideoHook | undefined {
  const videoHookId = idea.scripts.at(-1)?.videoHookId;
  return idea.videoHooks.find(({ id }) => id === videoHookId) ?? idea.videoHooks.find(({ state }) => state === 'kept');
}
