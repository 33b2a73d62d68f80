import type { Beat, Script, ScriptReference } from '../../domain/script.ts';
import { applyEdit, setCurrentVersion } from '../../domain/scriptVersions.ts';
import type { Take } from '../../domain/take.ts';
import type { AppRuntime } from '../AppRuntime.ts';

export function addScript({ store }: AppRuntime, ideaId: string, script: Script): void {
  store.updateRecord('ideas', ideaId, (idea) => {
    idea.scripts.push(script);
  });
}

/** Does nothing when the idea or the script is missing. */
export function updateScript(
  { store }: AppRuntime,
  { ideaId, scriptId }: ScriptReference,
  recipe: (draft: Script, takes: readonly Take[]) => void,
): void {
  store.updateRecord('ideas', ideaId, (idea) => {
    const script = idea.scripts.find(({ id }) => id === scriptId);
    if (script) recipe(script, idea.takes);
  });
}

export function saveBeats(runtime: AppRuntime, reference: ScriptReference, beats: Beat[]): void {
  const { generateUuid, clock } = runtime.services;
  const edit = { id: generateUuid(), createdAt: clock.getCurrentTime().toISOString(), beats };
  updateScript(runtime, reference, (script, takes) => applyEdit(script, edit, takes));
}

export function restoreScriptVersion(runtime: AppRuntime, reference: ScriptReference, versionId: string): void {
  updateScript(runtime, reference, (script) => setCurrentVersion(script, versionId));
}

/** The version stays in the history. */
export function declineOfferedVersion(runtime: AppRuntime, reference: ScriptReference): void {
  updateScript(runtime, reference, (script) => {
    script.offeredVersionId = null;
  });
}
