import { buildScriptVersion } from '../../../../dev/fakes/records/buildScript.ts';
import { buildFilmedIdea } from '../../../../dev/fakes/records/buildTake.ts';
import { selectReshootVersion } from './listTakeBeats.ts';

function editAfterFilming(editBeats) {
  const { script, take } = buildFilmedIdea();
  const filmedVersion = script.currentVersion;
  const currentVersion = buildScriptVersion({ beats: editBeats(filmedVersion.beats) });
  const reshootVersion = selectReshootVersion({ ...script, currentVersion, previousVersions: [filmedVersion] }, take);
  return { filmedVersion, currentVersion, reshootVersion };
}

it('reshoots with the new wording of an edited script', () => {
  const versions = editAfterFilming((beats) => beats.map((beat) => ({ ...beat, spokenText: 'New words.' })));
  expect(versions.reshootVersion).toBe(versions.currentVersion);
});

it('reshoots with the filmed version after a beat was removed', () => {
  const versions = editAfterFilming((beats) => beats.slice(1));
  expect(versions.reshootVersion).toBe(versions.filmedVersion);
});
