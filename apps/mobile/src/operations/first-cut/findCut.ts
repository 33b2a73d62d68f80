import type { Cut, CutReference } from '../../domain/cut.ts';
import type { Idea } from '../../domain/idea.ts';
import type { AppState } from '../../store/storeSchema.ts';

export type IdeaCut = { idea: Idea; cut: Cut };

export function findCut({ ideas }: AppState, { ideaId, cutId }: CutReference): IdeaCut | null {
  const idea = ideas.get(ideaId);
  const cut = idea?.cuts.find(({ id }) => id === cutId);
  return idea && cut ? { idea, cut } : null;
}

export function findCutOfTake(idea: Idea, takeId: string): Cut | undefined {
  return idea.cuts.find((cut) => cut.clips.some((clip) => clip.takeId === takeId));
}
