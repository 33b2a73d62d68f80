import type { Idea } from '../../domain/idea.ts';
import type { Script } from '../../domain/script.ts';
import type { Take } from '../../domain/take.ts';
import { useAppState } from '../../store/useAppState.ts';

export type ScriptParams = { ideaId: string; scriptId: string };

/** `takes` are those of `script`, oldest first. */
export type ScriptTakes = { idea: Idea; script: Script; takes: Take[] };

/** Null when the idea or the script has been deleted. */
export function useScriptTakes({ ideaId, scriptId }: ScriptParams): ScriptTakes | null {
  const idea = useAppState((state) => state.ideas.get(ideaId));
  const script = idea?.scripts.find(({ id }) => id === scriptId);
  if (!idea || !script) return null;
  return { idea, script, takes: idea.takes.filter((take) => take.scriptId === scriptId) };
}
