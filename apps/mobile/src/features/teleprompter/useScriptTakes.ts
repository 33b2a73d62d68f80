import type { Idea } from '../../domain/idea.ts';
import type { Script } from '../../domain/script.ts';
import { listScriptTakes, type Take } from '../../domain/take.ts';
import type { TakeSubject } from '../../operations/takes/saveTake.ts';
import { useAppState } from '../../store/useAppState.ts';

export type ScriptParams = { ideaId: string; scriptId: string };

/** `takes` are those of `script`, oldest first. `subject` describes its next take. */
export type ScriptTakes = { idea: Idea; script: Script; takes: Take[]; subject: TakeSubject };

/** Null when the idea or the script has been deleted. */
export function useScriptTakes({ ideaId, scriptId }: ScriptParams): ScriptTakes | null {
  const idea = useAppState((state) => state.ideas.get(ideaId));
  const script = idea?.scripts.find(({ id }) => id === scriptId);
  if (!idea || !script) return null;
  const subject = { ideaId, scriptId, scriptVersionId: script.currentVersion.id, reshootTarget: null };
  return { idea, script, takes: listScriptTakes(idea.takes, scriptId), subject };
}
