import { generateScriptRoute } from '@creator/contracts/generationApi';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildScriptedIdea } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { GENERATED_BEAT, stubGeneration } from '../../../test/stubGeneration.ts';

async function openSetup() {
  const { idea, videoHook } = buildScriptedIdea({ scripts: [] });
  const context = createTestRuntime({ seed: { ideas: [idea], account: buildAccount() } });
  stubGeneration(context.api);
  await renderApp(context.runtime, 'ScriptSetup', { ideaId: idea.id, videoHookId: videoHook.id });
  return context;
}

async function typeOwnScript(text) {
  await pressButton('Use my own');
  await fireEvent.changeText(await screen.findByLabelText('Script'), text);
}

it('generates a script with the chosen tone and length', async () => {
  const { api } = await openSetup();
  await fireEvent.press(screen.getByRole('radio', { name: 'Teacher' }));
  await fireEvent.press(screen.getByRole('radio', { name: '15 seconds' }));
  await pressButton('Write my script');
  await screen.findByDisplayValue(GENERATED_BEAT.spokenText);
  expect(api.listRequests(generateScriptRoute)).toMatchObject([{ body: { tone: 'teacher', lengthSeconds: 15 } }]);
});

it('opens a pasted script in the editor, one beat a line', async () => {
  await openSetup();
  await typeOwnScript('Lift.\r\nRest.');
  await pressButton('Save script');
  expect(await screen.findByLabelText('Beat 2 text')).toHaveDisplayValue('Rest.');
});

it('gives a pasted script the nearest target length', async () => {
  await openSetup();
  await typeOwnScript('Load the bar. '.repeat(45));
  await pressButton('Save script');
  expect(await screen.findByText('Target 1:00')).toBeOnTheScreen();
});

it('keeps an unsaved script when discarding is declined', async () => {
  const { device } = await openSetup();
  device.system.dialogAnswers.isConfirmed = false;
  await typeOwnScript('Lift.');
  await pressButton('Close');
  expect(screen.getByLabelText('Script')).toHaveDisplayValue('Lift.');
});
