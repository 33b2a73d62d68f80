import { buildScript, buildScriptVersion } from '../../../../dev/fakes/records/buildScript.ts';
import { buildTake } from '../../../../dev/fakes/records/buildTake.ts';
import { findScriptVersion } from './script.ts';
import {
  applyEdit,
  applyRewrite,
  listScriptVersions,
  MAX_UNFILMED_VERSION_COUNT,
  setCurrentVersion,
} from './scriptVersions.ts';

const listOrigins = (script) => listScriptVersions(script).map((version) => version.origin);

function editFirstBeat(script, spokenText, takes = []) {
  const [firstBeat, ...otherBeats] = script.currentVersion.beats;
  const beats = [{ ...firstBeat, spokenText }, ...otherBeats];
  return applyEdit(script, { id: crypto.randomUUID(), createdAt: '2027-01-21T00:00:00.000Z', beats }, takes);
}

function rebuildRepeatedly(originalScript, rebuildCount, takes = []) {
  let script = originalScript;
  for (let index = 0; index < rebuildCount; index += 1) {
    const version = buildScriptVersion({ origin: 'rebuild', createdAt: new Date(2027, 5, index).toISOString() });
    script = applyRewrite(script, { version, baseBeats: script.currentVersion.beats }, takes);
  }
  return script;
}

it('keeps consecutive edits in one version beside the generated one', () => {
  const script = editFirstBeat(buildScript(), 'One.');
  expect(listOrigins(editFirstBeat(script, 'Two.'))).toEqual(['generated', 'edited']);
});

it('never changes a version that a take references', () => {
  const script = editFirstBeat(buildScript(), 'Filmed.');
  const take = buildTake(script);
  const editedScript = editFirstBeat(script, 'Edited later.', [take]);
  expect(findScriptVersion(editedScript, take.scriptVersionId).beats[0].spokenText).toBe('Filmed.');
});

it('drops the edited version when the edit is reverted', () => {
  const script = editFirstBeat(buildScript(), 'One.');
  expect(listOrigins(editFirstBeat(script, 'Stop stretching before you lift.'))).toEqual(['generated']);
});

it('keeps a filmed version when its edit is reverted', () => {
  const script = editFirstBeat(buildScript(), 'Filmed.');
  const revertedScript = editFirstBeat(script, 'Stop stretching before you lift.', [buildTake(script)]);
  expect(listOrigins(revertedScript)).toEqual(['generated', 'edited']);
});

it('keeps the newer version when an earlier one is restored', () => {
  const script = rebuildRepeatedly(buildScript(), 1);
  expect(setCurrentVersion(script, script.previousVersions[0].id)).toMatchObject({
    currentVersion: { origin: 'generated' },
    previousVersions: [{ origin: 'rebuild' }],
  });
});

it('limits the number of stored versions', () => {
  const script = rebuildRepeatedly(buildScript(), MAX_UNFILMED_VERSION_COUNT + 5);
  expect(script.previousVersions).toHaveLength(MAX_UNFILMED_VERSION_COUNT);
});

it('exempts a filmed version from the limit', () => {
  const script = buildScript();
  const take = buildTake(script);
  const rebuiltScript = rebuildRepeatedly(script, MAX_UNFILMED_VERSION_COUNT + 5, [take]);
  expect(rebuiltScript.previousVersions[0].id).toBe(take.scriptVersionId);
});
