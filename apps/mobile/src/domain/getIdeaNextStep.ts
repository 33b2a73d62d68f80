import type { Cut } from './cut.ts';
import type { Idea } from './idea.ts';
import type { Post } from './post.ts';

export type IdeaNextStep =
  | { kind: 'buildVideoHooks' }
  | { kind: 'reviewVideoHooks' }
  | { kind: 'chooseVideoHook' }
  | { kind: 'writeScript'; videoHookId: string }
  | { kind: 'film'; scriptId: string }
  | { kind: 'createCut'; takeId: string }
  | { kind: 'exportCut'; cut: Cut }
  | { kind: 'publish'; cut: Cut }
  | { kind: 'viewOutbox' };

function getScriptingStep({ videoHooks }: Idea): IdeaNextStep {
  const [keptVideoHook, ...otherKeptVideoHooks] = videoHooks.filter(({ state }) => state === 'kept');
  if (otherKeptVideoHooks.length > 0) return { kind: 'chooseVideoHook' };
  if (keptVideoHook) return { kind: 'writeScript', videoHookId: keptVideoHook.id };
  return { kind: videoHooks.some(({ state }) => state === 'new') ? 'reviewVideoHooks' : 'buildVideoHooks' };
}

/** The step after the furthest one that the idea has completed; null once it is published. `posts` are its own. */
export function getIdeaNextStep(idea: Idea, posts: readonly Pick<Post, 'state'>[]): IdeaNextStep | null {
  if (posts.some(({ state }) => state !== 'draft' && state !== 'published')) return { kind: 'viewOutbox' };
  if (posts.some(({ state }) => state === 'published')) return null;

  const cut = idea.cuts.at(-1);
  if (cut) return { kind: cut.exports.length > 0 ? 'publish' : 'exportCut', cut };

  const take = idea.takes.findLast(({ reshootTarget }) => !reshootTarget);
  if (take) {
    const selectedTakeId = idea.scripts.find(({ id }) => id === take.scriptId)?.selectedTakeId;
    return { kind: 'createCut', takeId: selectedTakeId ?? take.id };
  }

  const script = idea.scripts.at(-1);
  return script ? { kind: 'film', scriptId: script.id } : getScriptingStep(idea);
}
