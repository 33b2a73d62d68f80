import { generateScriptRoute } from '@creator/contracts/generationApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildScriptedIdea, SAMPLE_BEATS } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { EXHAUSTED_USAGE, GENERATED_BEAT, stubGeneration } from '../../../test/stubGeneration.ts';

async function openEditor(accountOverrides) {
  const { idea, script } = buildScriptedIdea();
  const context = createTestRuntime({ seed: { ideas: [idea], account: buildAccount(accountOverrides) } });
  stubGeneration(context.api);
  await renderApp(context.runtime, 'ScriptEditor', { ideaId: idea.id, scriptId: script.id });
  return context;
}

async function upgradeFromLimitSheet({ runtime, store }) {
  await pressButton('See plans');
  store.saveValue('account', buildAccount({ tier: 'pro', generationUsage: EXHAUSTED_USAGE }));
  runtime.navigation.goBack();
}

it('updates the running time while a beat is typed', async () => {
  await openEditor();
  await fireEvent.changeText(screen.getByLabelText('Beat 1 text'), 'lift '.repeat(35));
  expect(screen.getByText('2s over')).toBeOnTheScreen();
});

it('re-renders only the beat that is typed in', async () => {
  await openEditor();
  // Each render of a beat creates a new change handler.
  const listChangeHandlers = () => screen.getAllByLabelText(/^Beat \d text$/).map((field) => field.props.onChangeText);
  const previousHandlers = listChangeHandlers();
  await fireEvent.changeText(screen.getByLabelText('Beat 2 text'), 'Relax later.');
  const renderFlags = listChangeHandlers().map((handler, index) => handler !== previousHandlers[index]);
  expect(renderFlags).toEqual([false, true, false, false, false]);
});

it.each(['cue', 'text', 'on-screen text'])('gives the %s of a beat a 44-point touch area', async (fieldName) => {
  await openEditor();
  expect(screen.getByLabelText(`Beat 1 ${fieldName}`).parent.parent).toHaveStyle({ minHeight: 44 });
});

it('says that a script with no request was cancelled', async () => {
  const idea = buildIdea();
  const { runtime } = createTestRuntime({ seed: { ideas: [idea] } });
  await renderApp(runtime, 'ScriptEditor', { ideaId: idea.id, scriptId: crypto.randomUUID() });
  expect(await screen.findByText('This script was cancelled')).toBeOnTheScreen();
});

it('renders only part of a long version history', async () => {
  const { idea, script } = buildScriptedIdea();
  const previousVersions = Array.from({ length: 100 }, () => ({ ...script.currentVersion, id: crypto.randomUUID() }));
  const { runtime } = createTestRuntime({ seed: { ideas: [{ ...idea, scripts: [{ ...script, previousVersions }] }] } });
  await renderApp(runtime, 'ScriptHistory', { ideaId: idea.id, scriptId: script.id });
  expect((await screen.findAllByRole('radio')).length).toBeLessThan(30);
});

it('moves a beat with an accessibility action', async () => {
  await openEditor();
  await fireEvent(screen.getByLabelText('Reorder beat 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  expect(screen.getByLabelText('Beat 2 text')).toHaveDisplayValue(SAMPLE_BEATS[0].spokenText);
});

it('selects a placeholder when its beat is tapped', async () => {
  await openEditor();
  await fireEvent.changeText(screen.getByLabelText('Beat 1 text'), 'Do [your number] reps.');
  await pressButton(/^Beat 1 text/);
  expect(screen.getByLabelText('Beat 1 text')).toHaveProp('selection', { start: 3, end: 16 });
});

it('blocks filming a script that is over the word limit', async () => {
  await openEditor();
  await fireEvent.changeText(screen.getByLabelText('Beat 1 text'), 'lift '.repeat(1000));
  expect(screen.getByRole('button', { name: 'Film it' })).toBeDisabled();
});

it('revoices in the chosen tone', async () => {
  await openEditor();
  await pressButton('Revoice');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Hype' }));
  await pressButton('Revoice as Hype');
  expect(await screen.findByRole('button', { name: 'Tone: Hype' })).toBeOnTheScreen();
});

it('reshapes to the chosen length', async () => {
  await openEditor();
  await pressButton('Reshape');
  await fireEvent.press(await screen.findByRole('radio', { name: '60 seconds' }));
  await pressButton('Reshape to 60 seconds');
  expect(await screen.findByText('Target 1:00')).toBeOnTheScreen();
});

it('restores an earlier version from the history', async () => {
  await openEditor();
  await pressButton('Rebuild');
  await screen.findByDisplayValue(GENERATED_BEAT.spokenText);
  await pressButton(/Version history/);
  await fireEvent.press(await screen.findByRole('radio', { name: /First draft/ }));
  await pressButton('Restore this version');
  expect(await screen.findByDisplayValue(SAMPLE_BEATS[0].spokenText)).toBeOnTheScreen();
});

it('only offers a rewrite that arrives during filming', async () => {
  const { runtime, store, device } = await openEditor();
  device.system.isOnline.setValue(false);
  await pressButton('Rebuild');
  await pressButton('Film it');
  device.system.isOnline.setValue(true);
  await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));
  runtime.navigation.goBack();
  expect(await screen.findByText('Rewrite is ready')).toBeOnTheScreen();
});

it('shows the usage meter when the free generations are used', async () => {
  await openEditor({ generationUsage: EXHAUSTED_USAGE });
  await pressButton('Rebuild');
  expect(await screen.findByText('10/10')).toBeOnTheScreen();
});

it('sends nothing when the limit sheet is declined', async () => {
  const { api } = await openEditor({ generationUsage: EXHAUSTED_USAGE });
  await pressButton('Rebuild');
  await pressButton('Not now');
  await screen.findByRole('button', { name: 'Rebuild', disabled: false });
  expect(api.listRequests(generateScriptRoute)).toEqual([]);
});

it('continues a blocked rewrite after an upgrade', async () => {
  const context = await openEditor({ generationUsage: EXHAUSTED_USAGE });
  await pressButton('Rebuild');
  await upgradeFromLimitSheet(context);
  expect(await screen.findByDisplayValue(GENERATED_BEAT.spokenText)).toBeOnTheScreen();
});

it('resends a rewrite that the server refused for quota after an upgrade', async () => {
  const context = await openEditor();
  context.api.stubError(generateScriptRoute, 'quotaExceeded', { remainingCount: 0 });
  await pressButton('Rebuild');
  await screen.findByText('10/10');
  stubGeneration(context.api);
  await upgradeFromLimitSheet(context);
  expect(await screen.findByDisplayValue(GENERATED_BEAT.spokenText)).toBeOnTheScreen();
});
