import type { Idea } from '../../../domain/idea.ts';
import { selectReshootVersion } from '../../../domain/listTakeBeats.ts';
import type { ScriptVersion } from '../../../domain/script.ts';
import type { Take } from '../../../domain/take.ts';
import { useAppState } from '../../../store/useAppState.ts';

export type OriginalTakeParams = { ideaId: string; originalTakeId: string };

/** `version` is the one that a reshoot of `take` is filmed with. */
type OriginalTake = { idea: Idea; take: Take; version: ScriptVersion };

/** Null when the idea or the take has been deleted. */
export function useOriginalTake({ ideaId, originalTakeId }: OriginalTakeParams): OriginalTake | null {
  const idea = useAppState((state) => state.ideas.get(ideaId));
  const take = idea?.takes.find(({ id }) => id === originalTakeId);
  const script = idea?.scripts.find(({ id }) => id === take?.scriptId);
  return idea && take && script ? { idea, take, version: selectReshootVersion(script, take) } : null;
}
