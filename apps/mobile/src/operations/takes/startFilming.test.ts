import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { startFilming } from './startFilming.ts';

async function filmScript(spokenText, { isConfirmed = true } = {}) {
  const { idea, script } = buildScriptedIdea();
  script.currentVersion.beats[1].spokenText = spokenText;
  const { runtime, device } = createTestRuntime({ seed: { ideas: [idea] } });
  device.system.dialogAnswers.isConfirmed = isConfirmed;
  const navigate = jest.fn();
  await startFilming({ ...runtime, navigation: { navigate } }, idea.id, script.id);
  return { screenName: navigate.mock.lastCall[0], dialogs: device.system.shownDialogs };
}

it('opens the teleprompter at once for a complete script', async () => {
  expect(await filmScript('I added ten pounds.')).toEqual({ screenName: 'Teleprompter', dialogs: [] });
});

it('names an unfilled placeholder before filming', async () => {
  const { dialogs } = await filmScript('I added [your number] pounds.');
  expect(dialogs[0].message).toContain('[your number]');
});

it('opens the editor when the creator chooses to fill in the placeholder', async () => {
  const { screenName } = await filmScript('I added [your number] pounds.', { isConfirmed: false });
  expect(screenName).toBe('ScriptEditor');
});
