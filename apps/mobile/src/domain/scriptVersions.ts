import { compareInstants } from './compareInstants.ts';
import { findScriptVersion, type Beat, type Script, type ScriptVersion } from './script.ts';
import type { Take } from './take.ts';

export const MAX_UNFILMED_VERSION_COUNT = 30;

function areBeatsEqual(left: readonly Beat[], right: readonly Beat[]): boolean {
  const fields = ['id', 'cueText', 'spokenText', 'overlayText'] as const;
  return (
    left.length === right.length &&
    left.every((beat, index) => fields.every((field) => beat[field] === right[index]?.[field]))
  );
}

function isFilmed(version: ScriptVersion, takes: readonly Take[]): boolean {
  return takes.some((take) => take.scriptVersionId === version.id);
}

/** Oldest first, including the current version. */
export function listScriptVersions(script: Script): ScriptVersion[] {
  return [...script.previousVersions, script.currentVersion].sort((left, right) =>
    compareInstants(left.createdAt, right.createdAt),
  );
}

export function setCurrentVersion(script: Script, versionId: string): Script {
  const currentVersion = findScriptVersion(script, versionId);
  if (!currentVersion) return script;
  return {
    ...script,
    currentVersion,
    previousVersions: listScriptVersions(script).filter(({ id }) => id !== versionId),
    offeredVersionId: script.offeredVersionId === versionId ? null : script.offeredVersionId,
  };
}

/** Also drops the oldest versions beyond the limit, except those that a take references. */
function appendToHistory(script: Script, version: ScriptVersion, takes: readonly Take[]): Script {
  const versions = [...script.previousVersions, version];
  const expiredVersions = versions
    .filter((candidate) => !isFilmed(candidate, takes))
    .slice(0, -MAX_UNFILMED_VERSION_COUNT);
  return { ...script, previousVersions: versions.filter((candidate) => !expiredVersions.includes(candidate)) };
}

function removeFromHistory(script: Script, versionId: string): Script {
  return { ...script, previousVersions: script.previousVersions.filter(({ id }) => id !== versionId) };
}

/** Adds `version` to the history and offers it to the creator. Repeating it has no effect. */
export function offerRewrite(script: Script, version: ScriptVersion, takes: readonly Take[]): Script {
  if (findScriptVersion(script, version.id)) return script;
  return { ...appendToHistory(script, version, takes), offeredVersionId: version.id };
}

/** Makes `version` current, or only offers it when the script no longer has `baseBeats`. */
export function applyRewrite(
  script: Script,
  { version, baseBeats }: { version: ScriptVersion; baseBeats: readonly Beat[] },
  takes: readonly Take[],
): Script {
  const updatedScript = offerRewrite(script, version, takes);
  const hasBaseBeats = areBeatsEqual(script.currentVersion.beats, baseBeats);
  return hasBaseBeats ? setCurrentVersion(updatedScript, version.id) : updatedScript;
}

/**
 * Consecutive edits share one `edited` version until it is filmed. `edit.id` and `edit.createdAt` apply
 * only when a new version starts. An edited version that equals another version again is dropped.
 */
export function applyEdit(
  script: Script,
  edit: Pick<ScriptVersion, 'id' | 'createdAt' | 'beats'>,
  takes: readonly Take[],
): Script {
  const { currentVersion, previousVersions } = script;
  if (areBeatsEqual(currentVersion.beats, edit.beats)) return script;
  const isMutable = currentVersion.origin === 'edited' && !isFilmed(currentVersion, takes);
  const equalVersion = previousVersions.findLast(({ beats }) => areBeatsEqual(beats, edit.beats));

  if (equalVersion) {
    const revertedScript = setCurrentVersion(script, equalVersion.id);
    return isMutable ? removeFromHistory(revertedScript, currentVersion.id) : revertedScript;
  }
  if (isMutable) return { ...script, currentVersion: { ...currentVersion, beats: edit.beats } };
  return setCurrentVersion(appendToHistory(script, { ...currentVersion, ...edit, origin: 'edited' }, takes), edit.id);
}
