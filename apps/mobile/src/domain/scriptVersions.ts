// The functions that take a `script` and return nothing mutate it. Call them on a draft.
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

export function setCurrentVersion(script: Script, versionId: string): void {
  const version = findScriptVersion(script, versionId);
  if (!version) return;
  script.previousVersions = listScriptVersions(script).filter(({ id }) => id !== versionId);
  script.currentVersion = version;
  if (script.offeredVersionId === versionId) script.offeredVersionId = null;
}

/** Also drops the oldest versions beyond the limit, except those that a take references. */
function appendToHistory(script: Script, version: ScriptVersion, takes: readonly Take[]): void {
  const versions = [...script.previousVersions, version];
  const expiredVersions = versions
    .filter((candidate) => !isFilmed(candidate, takes))
    .slice(0, -MAX_UNFILMED_VERSION_COUNT);
  script.previousVersions = versions.filter((candidate) => !expiredVersions.includes(candidate));
}

/** Adds `version` to the history and offers it to the creator. Repeating it has no effect. */
export function offerRewrite(script: Script, version: ScriptVersion, takes: readonly Take[]): void {
  if (findScriptVersion(script, version.id)) return;
  appendToHistory(script, version, takes);
  script.offeredVersionId = version.id;
}

/** Makes `version` current, or only offers it when the script no longer has `baseBeats`. */
export function applyRewrite(
  script: Script,
  { version, baseBeats }: { version: ScriptVersion; baseBeats: readonly Beat[] },
  takes: readonly Take[],
): void {
  offerRewrite(script, version, takes);
  if (areBeatsEqual(script.currentVersion.beats, baseBeats)) setCurrentVersion(script, version.id);
}

/**
 * Consecutive edits share one `edited` version until it is filmed. `edit.id` and `edit.createdAt` apply
 * only when a new version starts. An edited version that equals another version again is dropped.
 */
export function applyEdit(
  script: Script,
  edit: Pick<ScriptVersion, 'id' | 'createdAt' | 'beats'>,
  takes: readonly Take[],
): void {
  const { currentVersion, previousVersions } = script;
  if (areBeatsEqual(currentVersion.beats, edit.beats)) return;
  const isMutable = currentVersion.origin === 'edited' && !isFilmed(currentVersion, takes);
  const equalVersion = previousVersions.findLast(({ beats }) => areBeatsEqual(beats, edit.beats));

  if (equalVersion) {
    setCurrentVersion(script, equalVersion.id);
    if (isMutable) script.previousVersions = script.previousVersions.filter(({ id }) => id !== currentVersion.id);
  } else if (isMutable) {
    currentVersion.beats = edit.beats;
  } else {
    appendToHistory(script, { ...currentVersion, ...edit, origin: 'edited' }, takes);
    setCurrentVersion(script, edit.id);
  }
}
