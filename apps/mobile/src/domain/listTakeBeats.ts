import type { Idea } from './idea.ts';
import { findScriptVersion, type Beat, type Script, type ScriptVersion } from './script.ts';
import type { Take } from './take.ts';

/** The beats of the script version that a take was filmed with. */
export function listTakeBeats(idea: Idea, takeId: string): Beat[] {
  const take = idea.takes.find(({ id }) => id === takeId);
  const script = idea.scripts.find(({ id }) => id === take?.scriptId);
  if (!take || !script) return [];
  return findScriptVersion(script, take.scriptVersionId)?.beats ?? [];
}

/** What the take is meant to say. For a reshoot the other beats are empty, so that every beat keeps its index. */
export function listFilmedBeats(idea: Idea, { id, reshootTarget }: Take): Pick<Beat, 'spokenText'>[] {
  return listTakeBeats(idea, id).map((beat, index) =>
    !reshootTarget || index === reshootTarget.beatIndex ? beat : { spokenText: '' },
  );
}

/** A reshoot uses the script's current wording, unless beats were added, removed or moved since `originalTake`. */
export function selectReshootVersion(script: Script, originalTake: Take): ScriptVersion {
  const { currentVersion } = script;
  const filmedVersion = findScriptVersion(script, originalTake.scriptVersionId) ?? currentVersion;
  const joinBeatIds = ({ beats }: ScriptVersion): string => beats.map(({ id }) => id).join();
  return joinBeatIds(currentVersion) === joinBeatIds(filmedVersion) ? currentVersion : filmedVersion;
}
