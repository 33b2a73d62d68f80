import type { Cut, CutReference } from '../../domain/cut.ts';
import type { Idea } from '../../domain/idea.ts';
import type { Take } from '../../domain/take.ts';
import type { AppState } from '../../store/storeSchema.ts';

export type IdeaCut = { idea: Idea; cut: Cut };

export function findCut({ ideas }: AppState, { ideaId, cutId }: CutReference): IdeaCut | null {
  const idea = ideas.get(ideaId);
  const cut = idea?.cuts.find(({ id }) => id === cutId);
  return idea && cut ? { idea, cut } : null;
}

export function findCutOfTake(idea: Idea, takeId: string): Cut | undefined {
  return idea.cuts.find((cut) => [...cut.clips, ...cut.replacedClips].some((clip) => clip.takeId === takeId));
}

/** The take that the cut was made from, as opposed to its reshoots. */
export function getOriginalTakeId({ idea, cut }: IdeaCut): string {
  const { id, reshootTarget } = getTake(idea, cut.clips[0]?.takeId ?? '');
  return reshootTarget?.originalTakeId ?? id;
}

/** A take is never deleted while a cut uses it, so a missing one is a defect. */
export function getTake(idea: Idea, takeId: string): Take {
  const take = idea.takes.find(({ id }) => id === takeId);
  if (!take) throw new RangeError(`takeId (${takeId}) is not a take of idea ${idea.id}`);
  return take;
}

/** Each take once, in the order of its first clip. */
export function listCutTakes({ idea, cut }: IdeaCut): Take[] {
  return [...new Set(cut.clips.map(({ takeId }) => takeId))].map((takeId) => getTake(idea, takeId));
}
