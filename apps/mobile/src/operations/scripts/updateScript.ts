import { replaceById } from '../../domain/replaceById.ts';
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
  transformScript: (script: Script, takes: readonly Take[]) => Script,
): void {
  const idea = store.getState().ideas.get(ideaId);
  const script = idea?.scripts.find(({ id }) => id === scriptId);
  if (!idea || !script) return;
  const updatedScript = transformScript(script, idea.takes);
  if (updatedScript !== script)
    store.saveRecord('ideas', { ...idea, scripts: replaceById(idea.scripts, updatedScript) });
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
  updateScript(runtime, reference, (script) => ({ ...script, offeredVersionId: null }));
}
