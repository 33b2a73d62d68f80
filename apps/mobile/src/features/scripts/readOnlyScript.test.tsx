import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildScriptedIdea, buildScriptVersion } from '../../../../../dev/fakes/records/buildScript.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { expectBrandPaywall, moveToReadOnlyBrand } from '../../../test/moveToReadOnlyBrand.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';

async function openReadOnlyScript() {
  const { idea, script } = buildScriptedIdea();
  script.previousVersions = [buildScriptVersion({ origin: 'written' })];
  const { runtime, store } = createTestRuntime({ seed: { ideas: [idea] } });
  moveToReadOnlyBrand(store, idea.id);
  await renderApp(runtime, 'ScriptEditor', { ideaId: idea.id, scriptId: script.id });
  await screen.findByText('Read-only on Pro');
  return { script, readScript: () => store.getState().ideas.get(idea.id).scripts[0] };
}

it.each(['Beat 1 cue', 'Beat 1 text', 'Beat 1 on-screen text'])('does not accept typing in %s', async (label) => {
  const { script, readScript } = await openReadOnlyScript();
  await fireEvent.changeText(screen.getByLabelText(label), 'Lift less.');
  expect(readScript()).toEqual(script);
});

it.each(['Add beat', 'Rebuild', 'Film it'])('does not offer %s', async (name) => {
  await openReadOnlyScript();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('has no drag handles', async () => {
  await openReadOnlyScript();
  expect(screen.queryByLabelText('Reorder beat 1')).toBeNull();
});

it('shows the paywall for changing the tone', async () => {
  await openReadOnlyScript();
  await pressButton(/^Tone/);
  await expectBrandPaywall();
});

it('shows the paywall instead of restoring a version', async () => {
  const { script, readScript } = await openReadOnlyScript();
  await pressButton(/^Version history/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Written by you/ }));
  await pressButton('Restore this version');
  await expectBrandPaywall();
  expect(readScript()).toEqual(script);
});

it('shows the paywall for saving a script that was started before the downgrade', async () => {
  const { idea } = buildScriptedIdea();
  const { runtime, store } = createTestRuntime({ seed: { ideas: [idea] } });
  await renderApp(runtime, 'WriteScript', { ideaId: idea.id, videoHookId: null });
  await fireEvent.changeText(screen.getByLabelText('Script'), 'Lift less.');
  await act(async () => moveToReadOnlyBrand(store, idea.id));
  await pressButton('Save script');
  await expectBrandPaywall();
});
